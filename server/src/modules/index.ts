import { accountModule } from './account/index.ts';
import { assistantModule } from './assistant/index.ts';
import { authModule } from './auth/index.ts';
import { bookingModule } from './booking/index.ts';
import { businessesModule } from './businesses/index.ts';
import { calendarModule } from './calendar/index.ts';
import { channelsModule } from './channels/index.ts';
import { chatsModule } from './chats/index.ts';
import { crmModule } from './crm/index.ts';
import { customersModule } from './customers/index.ts';
import { deliveryModule } from './delivery/index.ts';
import { filesModule } from './files/index.ts';
import { followUpDispatchModule } from './follow-up-dispatch/index.ts';
import { followUpsModule } from './follow-ups/index.ts';
import { handoffsModule } from './handoffs/index.ts';
import { healthModule } from './health/index.ts';
import { inboundModule } from './inbound/index.ts';
import { integrationsModule } from './integrations/index.ts';
import { issuesModule } from './issues/index.ts';
import { messagesModule } from './messages/index.ts';
import type { Module } from './module.ts';
import { notificationsModule } from './notifications/index.ts';
import { passwordsModule } from './passwords/index.ts';
import { repliesModule } from './replies/index.ts';
import { statisticsModule } from './statistics/index.ts';
import { teamModule } from './team/index.ts';
import { webhooksModule } from './webhooks/index.ts';

export const modules: Module[] = [
  accountModule,
  assistantModule,
  authModule,
  bookingModule,
  businessesModule,
  calendarModule,
  channelsModule,
  chatsModule,
  crmModule,
  customersModule,
  deliveryModule,
  filesModule,
  followUpDispatchModule,
  followUpsModule,
  handoffsModule,
  healthModule,
  inboundModule,
  integrationsModule,
  issuesModule,
  messagesModule,
  notificationsModule,
  passwordsModule,
  repliesModule,
  statisticsModule,
  teamModule,
  webhooksModule,
];

export const routes = modules.flatMap((module) => module.routes ?? []);
export const jobs = modules.flatMap((module) => module.jobs ?? []);
export const periodicTasks = modules.flatMap((module) => module.periodicTasks ?? []);
