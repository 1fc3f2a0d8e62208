import {
  SlotUnavailableError,
  type AppointmentTime,
  type BookingProvider,
} from '../../adapters/booking/booking-provider.ts';
import { compareStarts, extendPeriod, type Period } from '../../adapters/booking/period.ts';
import type { Database } from '../../db/database.ts';
import type { Specialist } from '../../db/schema/booking.ts';
import type { Integration } from '../../db/schema/integrations.ts';
import { generateStartTimes, isPeriodFree, type Schedule } from './generate-slots.ts';
import { listOccupiedPeriods } from './occupied-periods.ts';
import { listOverlappingTimeOff } from './time-off.ts';

/** The visit row is the appointment, so a write only checks the working hours and time off. */
export function createBuiltInCalendar(
  database: Database,
  integration: Integration,
  timezone: string,
): BookingProvider {
  function toSchedule(
    specialist: Specialist,
    busyPeriods: (Period & { specialistId: string | null })[],
  ): Schedule {
    return {
      workingHours: specialist.workingHours ?? [],
      timezone,
      busyPeriods: busyPeriods.filter(
        ({ specialistId }) => specialistId === null || specialistId === specialist.id,
      ),
    };
  }

  // The exclusion constraint has already compared the pending visit with the other visits.
  async function assertWorkingTime(time: AppointmentTime): Promise<void> {
    const timeOff = await listOverlappingTimeOff(database, integration.id, time);
    if (!isPeriodFree(toSchedule(time.specialist, timeOff), time)) {
      throw new SlotUnavailableError(time);
    }
  }

  return {
    async listSlots({ service: { durationMinutes }, specialists, period, movedVisit }) {
      const coveredPeriod = extendPeriod(period, durationMinutes);
      const [occupiedPeriods, timeOff] = await Promise.all([
        listOccupiedPeriods(database, integration.businessId, coveredPeriod, movedVisit?.id),
        listOverlappingTimeOff(database, integration.id, coveredPeriod),
      ]);
      const slots = specialists.flatMap((specialist) => {
        const schedule = toSchedule(specialist, [...occupiedPeriods, ...timeOff]);
        return generateStartTimes(schedule, period, durationMinutes).map((startsAt) => ({
          specialist,
          startsAt,
        }));
      });
      return slots.sort(compareStarts);
    },

    async createAppointment(_visitId, time) {
      await assertWorkingTime(time);
      return { externalId: null, externalClientId: null };
    },

    moveAppointment: (_visit, time) => assertWorkingTime(time),

    cancelAppointment: () => Promise.resolve(),
  };
}
