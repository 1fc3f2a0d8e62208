import { and, eq, inArray, lte, ne } from 'drizzle-orm';
import { visits } from '../../db/schema/booking.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import type { BookingDependencies } from './booking-connection.ts';
import { bookVisit, cancelVisit, moveVisit } from './change-visit.ts';
import { commitVisitChange, type ChangedVisit, type VisitActor } from './commit-visit-change.ts';
import { createVisitClosedError, rethrowAsApiError } from './errors.ts';
import type {
  CancelVisitRequest,
  ChangedVisitView,
  CreateVisitRequest,
  MoveVisitRequest,
  UpdateVisitRequest,
  VisitView,
} from './schemas.ts';
import { getVisit, isActiveVisit, updateVisit } from './visit-rows.ts';
import { getVisitView } from './visit-views.ts';

function createStaffActor(notifiesCustomer: boolean): VisitActor {
  return { source: 'staff', notifiesCustomer };
}

async function loadChangedVisitView(
  dependencies: BookingDependencies,
  change: Promise<ChangedVisit>,
): Promise<ChangedVisitView> {
  const { visit, customerNotice } = await change.catch(rethrowAsApiError);
  return { ...(await getVisitView(dependencies, visit.businessId, visit.id)), customerNotice };
}

export function bookVisitAsStaff(
  dependencies: BookingDependencies,
  businessId: string,
  { notifyCustomer, ...request }: CreateVisitRequest,
): Promise<ChangedVisitView> {
  return loadChangedVisitView(
    dependencies,
    bookVisit(dependencies, { ...request, businessId, actor: createStaffActor(notifyCustomer) }),
  );
}

export function moveVisitAsStaff(
  dependencies: BookingDependencies,
  businessId: string,
  visitId: string,
  { notifyCustomer, ...request }: MoveVisitRequest,
): Promise<ChangedVisitView> {
  return loadChangedVisitView(
    dependencies,
    moveVisit(dependencies, {
      ...request,
      businessId,
      visitId,
      actor: createStaffActor(notifyCustomer),
    }),
  );
}

export function cancelVisitAsStaff(
  dependencies: BookingDependencies,
  businessId: string,
  visitId: string,
  { notifyCustomer }: CancelVisitRequest,
): Promise<ChangedVisitView> {
  return loadChangedVisitView(
    dependencies,
    cancelVisit(dependencies, { businessId, visitId, actor: createStaffActor(notifyCustomer) }),
  );
}

/** These statuses exist only in Foyer, and any of them can replace another. */
export async function setVisitStatus(
  dependencies: BookingDependencies,
  businessId: string,
  visitId: string,
  { status }: UpdateVisitRequest,
): Promise<VisitView> {
  const { id } = await getVisit(dependencies.database, businessId, visitId);
  const condition = and(eq(visits.id, id), ne(visits.status, 'cancelled'));
  const changedVisit = await commitVisitChange(dependencies, (transaction, updatedAt) =>
    updateVisit(transaction, condition, { status, updatedAt }),
  );
  if (!changedVisit) throw createVisitClosedError();
  return getVisitView(dependencies, businessId, id);
}

/** Skips a visit that has not ended, or that someone has marked in the meantime. */
export async function completeEndedVisits(
  dependencies: BookingDependencies,
  businessId: string,
  visitIds: string[],
): Promise<void> {
  const rows = await dependencies.database
    .select({ id: visits.id })
    .from(visits)
    .where(and(eq(visits.businessId, businessId), inArray(visits.id, visitIds)));
  if (rows.length < new Set(visitIds).size) throw createNotFoundError();

  for (const { id } of rows) {
    await commitVisitChange(dependencies, (transaction, now) => {
      const condition = and(eq(visits.id, id), isActiveVisit, lte(visits.endsAt, now));
      return updateVisit(transaction, condition, { status: 'completed', updatedAt: now });
    });
  }
}
