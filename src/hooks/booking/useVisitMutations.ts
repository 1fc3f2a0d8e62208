import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import {
  cancelVisit,
  completeVisits,
  createVisit,
  moveVisit,
  updateVisit,
  type CancelVisitRequest,
  type ChangedVisit,
  type CreateVisitRequest,
} from '../../api/generated';
import { queryClient } from '../../api/queryClient';
import type { SettableVisitStatus } from '../../utils/visitRules';

/** Runs after a failure too: a refusal means stale data, and a timeout may hide a success. */
function refreshVisits(): void {
  void queryClient.invalidateQueries({ queryKey: ['visits'] });
}

/** Books a new visit, or moves the visit with `movedVisitId`. */
export function useSaveVisit(
  movedVisitId?: string,
): UseMutationResult<ChangedVisit, Error, CreateVisitRequest> {
  return useMutation({
    mutationFn: async (body) => {
      if (movedVisitId === undefined) return (await createVisit({ body })).data;
      const { specialistId, startsAt, notifyCustomer } = body;
      return (
        await moveVisit({
          path: { id: movedVisitId },
          body: { specialistId, startsAt, notifyCustomer },
        })
      ).data;
    },
    onSettled: refreshVisits,
  });
}

export function useCancelVisit(
  visitId: string,
): UseMutationResult<ChangedVisit, Error, CancelVisitRequest> {
  return useMutation({
    mutationFn: async (body) => (await cancelVisit({ path: { id: visitId }, body })).data,
    onSettled: refreshVisits,
  });
}

export function useSetVisitStatus(
  visitId: string,
): UseMutationResult<unknown, Error, SettableVisitStatus> {
  return useMutation({
    mutationFn: (status) => updateVisit({ path: { id: visitId }, body: { status } }),
    onSettled: refreshVisits,
  });
}

export function useCompleteVisits(): UseMutationResult<unknown, Error, string[]> {
  return useMutation({
    mutationFn: (visitIds) => completeVisits({ body: { visitIds } }),
    onSettled: refreshVisits,
  });
}
