import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { getOnlyRow } from '../../db/queries.ts';
import { specialists, specialistServices } from '../../db/schema/booking.ts';
import { getBusiness } from '../businesses/businesses.ts';
import { getCalendarIdForInsert, getCalendarIdForUpdate } from './booking-integration.ts';
import { commitCalendarChange, type CalendarDependencies } from './calendar-change.ts';
import { getCatalogEntry, loadCatalog, type Catalog, type CatalogSpecialist } from './catalog.ts';
import { getDefaultWorkingHours } from './defaults.ts';
import { createCatalogLimitError } from './errors.ts';
import {
  MAX_SPECIALIST_COUNT,
  type CreateSpecialistRequest,
  type SpecialistView,
  type UpdateSpecialistRequest,
} from './schemas.ts';

export function toSpecialistView({
  id,
  name,
  serviceIds,
  workingHours,
}: CatalogSpecialist): SpecialistView {
  return { id, name, serviceIds, workingHours };
}

async function replaceServices(
  transaction: Database,
  catalog: Catalog,
  specialistId: string,
  serviceIds: string[],
): Promise<void> {
  const rows = serviceIds.map((id) => ({
    specialistId,
    serviceId: getCatalogEntry(catalog.services, id).id,
  }));
  await transaction
    .delete(specialistServices)
    .where(eq(specialistServices.specialistId, specialistId));
  if (rows.length > 0) {
    await transaction.insert(specialistServices).values(rows).onConflictDoNothing();
  }
}

export function createSpecialist(
  dependencies: CalendarDependencies,
  businessId: string,
  request: CreateSpecialistRequest,
): Promise<SpecialistView> {
  return commitCalendarChange(dependencies, businessId, async (transaction) => {
    const integrationId = await getCalendarIdForInsert(transaction, businessId);
    const catalog = await loadCatalog(transaction, integrationId);
    if (catalog.specialists.length >= MAX_SPECIALIST_COUNT) {
      throw createCatalogLimitError(MAX_SPECIALIST_COUNT);
    }

    const business = await getBusiness(transaction, businessId);
    const { name, serviceIds, workingHours = getDefaultWorkingHours(business) } = request;
    const specialist = getOnlyRow(
      await transaction
        .insert(specialists)
        .values({ integrationId, name, workingHours })
        .returning(),
    );
    await replaceServices(transaction, catalog, specialist.id, serviceIds);
    return toSpecialistView({ ...specialist, serviceIds });
  });
}

export function updateSpecialist(
  dependencies: CalendarDependencies,
  businessId: string,
  specialistId: string,
  changes: UpdateSpecialistRequest,
): Promise<SpecialistView> {
  return commitCalendarChange(dependencies, businessId, async (transaction) => {
    const catalog = await loadCatalog(
      transaction,
      await getCalendarIdForUpdate(transaction, businessId),
    );
    const specialist = { ...getCatalogEntry(catalog.specialists, specialistId), ...changes };

    await transaction
      .update(specialists)
      .set({ name: specialist.name, workingHours: specialist.workingHours })
      .where(eq(specialists.id, specialist.id));
    if (changes.serviceIds) {
      await replaceServices(transaction, catalog, specialist.id, changes.serviceIds);
    }
    return toSpecialistView(specialist);
  });
}

/** The specialist can no longer be booked. Her visits stay, so that staff can move them. */
export function archiveSpecialist(
  dependencies: CalendarDependencies,
  businessId: string,
  specialistId: string,
): Promise<void> {
  return commitCalendarChange(dependencies, businessId, async (transaction) => {
    const catalog = await loadCatalog(
      transaction,
      await getCalendarIdForUpdate(transaction, businessId),
    );
    const { id } = getCatalogEntry(catalog.specialists, specialistId);
    await transaction.update(specialists).set({ isArchived: true }).where(eq(specialists.id, id));
  });
}
