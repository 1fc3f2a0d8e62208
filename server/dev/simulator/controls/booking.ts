import { and, eq, isNotNull } from 'drizzle-orm';
import { z } from 'zod';
import { integrations } from '../../../src/db/schema/integrations.ts';
import { syncBookingTask } from '../../../src/modules/booking/sync/sync-booking.ts';
import {
  FAKE_EASY_APPOINTMENTS_API_KEY,
  FAKE_SITE_MODES,
  type FakeSite,
} from '../../fakes/easy-appointments/site.ts';
import { SEEDED_SITE_NAME } from '../../seed/booking.ts';
import type { ControlContext, SimulatorControl } from '../control.ts';

function getSeededSite({ fakes }: ControlContext): FakeSite {
  return fakes.easyAppointments.getSite(SEEDED_SITE_NAME);
}

export const bookingControls: SimulatorControl[] = [
  {
    id: 'booking-system',
    label: 'Easy!Appointments',
    options: [
      { value: 'normal', label: 'Works' },
      { value: 'down', label: 'Down' },
      { value: 'hangs', label: 'Never answers' },
      { value: 'refuses_key', label: 'Refuses the key' },
    ],
    getValue: (context) => getSeededSite(context).mode,
    applyOption(context, value) {
      getSeededSite(context).mode = z.enum(FAKE_SITE_MODES).parse(value);
    },
    getLines: (context) => [
      `Address: ${getSeededSite(context).baseUrl}`,
      `API key: ${FAKE_EASY_APPOINTMENTS_API_KEY}`,
    ],
  },
  {
    id: 'booking-slot',
    label: 'The next slot that is booked',
    options: [
      { value: 'free', label: 'Is free' },
      { value: 'taken', label: 'Is taken first' },
    ],
    getValue: (context) =>
      getSeededSite(context).nextWriteFault === 'slot_taken' ? 'taken' : 'free',
    applyOption(context, value) {
      getSeededSite(context).nextWriteFault = value === 'taken' ? 'slot_taken' : null;
    },
  },
  {
    id: 'booking-sync',
    label: 'Booking sync',
    options: [{ value: 'run', label: 'Run now' }],
    async applyOption({ dependencies, clock }) {
      await dependencies.database
        .update(integrations)
        .set({ nextSyncAt: clock.now() })
        .where(and(eq(integrations.kind, 'booking'), isNotNull(integrations.nextSyncAt)));
      await syncBookingTask.run(dependencies);
    },
  },
];
