import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  getBookingSettings,
  listServices,
  listServiceSuggestions,
  listSpecialists,
  listTimeOff,
  type BookingSettings,
  type ServiceSuggestion,
  type Specialist,
  type TimeOff,
} from '../../api/generated';
import { getInterfaceLanguage } from '../../i18n';
import type { Catalog } from '../../utils/catalog';
import { getOpenWeekdays, WEEKDAYS } from '../../utils/weeklyHours';
import { useCurrentUser } from '../useCurrentUser';

export const bookingSettingsQueryOptions = queryOptions({
  queryKey: ['integrations', 'bookingSettings'],
  queryFn: async ({ signal }) => (await getBookingSettings({ signal })).data,
});

export function useBookingSettings(): UseQueryResult<BookingSettings> {
  return useQuery(bookingSettingsQueryOptions);
}

export async function fetchCatalog(signal?: AbortSignal): Promise<Catalog> {
  const [services, specialists] = await Promise.all([
    listServices({ signal }),
    listSpecialists({ signal }),
  ]);
  return { services: services.data.items, specialists: specialists.data.items };
}

export function useCatalog(): UseQueryResult<Catalog> {
  return useQuery({
    queryKey: ['calendar', 'catalog'],
    queryFn: ({ signal }) => fetchCatalog(signal),
  });
}

export function useServiceSuggestions(): UseQueryResult<ServiceSuggestion[]> {
  const { business } = useCurrentUser();
  return useQuery({
    queryKey: ['calendar', 'suggestions', business.type, getInterfaceLanguage()],
    queryFn: async ({ signal }) => (await listServiceSuggestions({ signal })).data.items,
  });
}

/** Returns the time off on `date`, or all that has not ended. */
export function useTimeOff(date?: string): UseQueryResult<TimeOff[]> {
  return useQuery({
    queryKey: ['calendar', 'timeOff', date],
    queryFn: async ({ signal }) => (await listTimeOff({ query: { date }, signal })).data.items,
  });
}

/** An external provider keeps the working hours to itself, so the opening hours substitute. */
export function useWorkingWeekdays(specialists: Specialist[]): number[] {
  const { openingHours } = useCurrentUser().business;
  const hours = specialists.flatMap(({ workingHours }) => workingHours ?? openingHours ?? []);
  return hours.length === 0 ? WEEKDAYS : getOpenWeekdays(hours);
}
