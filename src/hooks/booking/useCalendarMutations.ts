import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import {
  createService,
  createSpecialist,
  createTimeOff,
  deleteService,
  deleteSpecialist,
  deleteTimeOff,
  updateBookingSettings,
  updateService,
  updateSpecialist,
  type BookingSettings,
  type CreateServiceRequest,
  type CreateSpecialistRequest,
  type CreateTimeOffRequest,
  type UpdateBookingSettingsRequest,
} from '../../api/generated';
import { queryClient } from '../../api/queryClient';
import { bookingSettingsQueryOptions } from './useCalendar';

export type CalendarMutation<Variables> = UseMutationResult<unknown, Error, Variables>;

function useCalendarMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<unknown>,
): CalendarMutation<Variables> {
  return useMutation({
    mutationFn,
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ['calendar'] }),
  });
}

/** Creates a service, or updates the one with `id`. */
export function useSaveService(id?: string): CalendarMutation<CreateServiceRequest> {
  return useCalendarMutation((body) =>
    id === undefined ? createService({ body }) : updateService({ path: { id }, body }),
  );
}

export function useDeleteService(): CalendarMutation<string> {
  return useCalendarMutation((id) => deleteService({ path: { id } }));
}

/** Creates a specialist, or updates the one with `id`. */
export function useSaveSpecialist(id?: string): CalendarMutation<CreateSpecialistRequest> {
  return useCalendarMutation((body) =>
    id === undefined ? createSpecialist({ body }) : updateSpecialist({ path: { id }, body }),
  );
}

export function useDeleteSpecialist(): CalendarMutation<string> {
  return useCalendarMutation((id) => deleteSpecialist({ path: { id } }));
}

export function useCreateTimeOff(): CalendarMutation<CreateTimeOffRequest> {
  return useCalendarMutation((body) => createTimeOff({ body }));
}

export function useDeleteTimeOff(): CalendarMutation<string> {
  return useCalendarMutation((id) => deleteTimeOff({ path: { id } }));
}

export function useUpdateBookingSettings(): UseMutationResult<
  BookingSettings,
  Error,
  UpdateBookingSettingsRequest
> {
  return useMutation({
    mutationFn: async (body) => (await updateBookingSettings({ body })).data,
    onSuccess: (settings) =>
      queryClient.setQueryData(bookingSettingsQueryOptions.queryKey, settings),
  });
}
