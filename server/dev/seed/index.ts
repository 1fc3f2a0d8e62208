import type { DevContext } from '../context.ts';
import { seedAssistant } from './assistant.ts';
import { seedBooking } from './booking.ts';
import { seedChannels } from './channels.ts';
import { seedChats } from './chats.ts';
import { seedCrm } from './crm.ts';
import { seedFollowUps } from './follow-ups.ts';
import { seedSalon } from './salon.ts';
import { seedTeam } from './team.ts';
import { seedThread } from './thread.ts';

/** Each step reads the rows of the steps before it. All times are relative to the clock. */
export async function seedDatabase(devContext: DevContext): Promise<void> {
  const context = await seedSalon(devContext);
  await seedChannels(context);
  await seedAssistant(context);
  await seedChats(context);
  await seedThread(context);
  await seedBooking(context);
  await seedCrm(context);
  await seedFollowUps(context);
  await seedTeam(context);
}
