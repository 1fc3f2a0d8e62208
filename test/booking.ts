import type { BookingSettings, Service, Specialist, Visit } from '../src/api/generated';
import { addCalendarDays } from '../src/utils/calendarDates';
import { fakeServer } from './fakeServer';

export const HAIRCUT: Service = {
  id: '6f1c1f0e-0000-4000-8000-000000000001',
  name: 'Haircut',
  durationMinutes: 45,
  price: 55,
};
export const NORA: Specialist = {
  id: '6f1c1f0e-0000-4000-8000-000000000002',
  name: 'Nora',
  serviceIds: [HAIRCUT.id],
  workingHours: null,
};

export function createVisit(overrides: Partial<Visit> = {}): Visit {
  return {
    id: 'visit-1',
    customer: { id: 'customer-1', name: 'Sofia Alvarez', phone: '+14155550123' },
    chatId: 'chat-1',
    serviceId: HAIRCUT.id,
    serviceName: HAIRCUT.name,
    specialistId: NORA.id,
    specialistName: NORA.name,
    price: HAIRCUT.price,
    startsAt: '2099-01-15T10:00:00.000Z',
    endsAt: '2099-01-15T10:45:00.000Z',
    status: 'booked',
    bookedBy: 'staff',
    isEditable: true,
    isReminderUndeliverable: false,
    ...overrides,
  };
}

/** Returns the calendar date `dayCount` days after the current UTC date. */
export function getFutureDate(dayCount: number): string {
  return addCalendarDays(new Date().toISOString().slice(0, 10), dayCount);
}

export function stubList(path: `/${string}`, items: unknown[]): void {
  fakeServer.stubResponse(`GET ${path}`, { items, nextCursor: null });
}

/** The built-in calendar, in which Nora offers a haircut and nothing is booked. */
export function stubCalendar(overrides: Partial<BookingSettings> = {}): void {
  const settings: BookingSettings = {
    provider: 'built_in_calendar',
    status: 'connected',
    minimumNoticeMinutes: 60,
    cancellationCutoffMinutes: 120,
    defaultWorkingHours: [{ weekday: 1, startTime: '09:00', endTime: '18:00' }],
    ...overrides,
  };
  fakeServer.stubResponse('GET /booking/settings', settings);
  stubList('/integrations', []);
  stubList('/services', [HAIRCUT]);
  stubList('/specialists', [NORA]);
  stubList('/time-off', []);
  stubList('/visits', []);
  stubList('/visits/unmarked', []);
}
