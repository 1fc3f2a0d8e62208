import type { SimulatorControl } from '../control.ts';
import { assistantControls } from './assistant.ts';
import { bookingControls } from './booking.ts';
import { channelsControls } from './channels.ts';
import { clockControls } from './clock.ts';
import { crmControls } from './crm.ts';
import { mailControls } from './mail.ts';
import { notificationsControls } from './notifications.ts';

export const controls: SimulatorControl[] = [
  ...assistantControls,
  ...bookingControls,
  ...channelsControls,
  ...clockControls,
  ...crmControls,
  ...mailControls,
  ...notificationsControls,
];
