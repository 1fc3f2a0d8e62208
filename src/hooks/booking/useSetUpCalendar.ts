import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import {
  connectIntegration,
  createService,
  createSpecialist,
  type ServiceSuggestion,
  type WeeklyHours,
} from '../../api/generated';
import { fetchCatalog } from './useCalendar';
import { refreshBookingQueries } from './useIntegrations';

interface CalendarSetup {
  services: ServiceSuggestion[];
  specialist: { name: string; workingHours: WeeklyHours };
}

/** Creates only what is missing, so a second attempt after a failure adds no duplicate. */
async function setUpCalendar({ services, specialist }: CalendarSetup): Promise<void> {
  await connectIntegration({ body: { provider: 'built_in_calendar' } });
  const catalog = await fetchCatalog();
  const serviceIds = catalog.services.map(({ id }) => id);
  const missingServices = services.filter(
    (service) => !catalog.services.some(({ name }) => name === service.name),
  );
  for (const body of missingServices) {
    serviceIds.push((await createService({ body })).data.id);
  }
  if (catalog.specialists.length === 0) {
    await createSpecialist({ body: { ...specialist, serviceIds } });
  }
}

export function useSetUpCalendar(): UseMutationResult<void, Error, CalendarSetup> {
  return useMutation({ mutationFn: setUpCalendar, onSuccess: refreshBookingQueries });
}
