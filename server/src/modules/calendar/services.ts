import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { getOnlyRow } from '../../db/queries.ts';
import { services, specialistServices, type Service } from '../../db/schema/booking.ts';
import { getCalendarIdForInsert, getCalendarIdForUpdate } from './booking-integration.ts';
import { commitCalendarChange, type CalendarDependencies } from './calendar-change.ts';
import { getCatalogEntry, loadCatalog, type Catalog } from './catalog.ts';
import { createCatalogLimitError } from './errors.ts';
import {
  MAX_SERVICE_COUNT,
  type CreateServiceRequest,
  type ServiceView,
  type UpdateServiceRequest,
} from './schemas.ts';

export function toServiceView({ id, name, durationMinutes, price }: Service): ServiceView {
  return { id, name, durationMinutes, price };
}

async function replaceSpecialists(
  transaction: Database,
  catalog: Catalog,
  serviceId: string,
  specialistIds: string[],
): Promise<void> {
  const rows = specialistIds.map((id) => ({
    serviceId,
    specialistId: getCatalogEntry(catalog.specialists, id).id,
  }));
  await transaction.delete(specialistServices).where(eq(specialistServices.serviceId, serviceId));
  if (rows.length > 0) {
    await transaction.insert(specialistServices).values(rows).onConflictDoNothing();
  }
}

export function createService(
  dependencies: CalendarDependencies,
  businessId: string,
  { specialistIds, ...fields }: CreateServiceRequest,
): Promise<ServiceView> {
  return commitCalendarChange(dependencies, businessId, async (transaction) => {
    const integrationId = await getCalendarIdForInsert(transaction, businessId);
    const catalog = await loadCatalog(transaction, integrationId);
    if (catalog.services.length >= MAX_SERVICE_COUNT) {
      throw createCatalogLimitError(MAX_SERVICE_COUNT);
    }

    const service = getOnlyRow(
      await transaction
        .insert(services)
        .values({ ...fields, integrationId })
        .returning(),
    );
    await replaceSpecialists(
      transaction,
      catalog,
      service.id,
      specialistIds ?? catalog.specialists.map(({ id }) => id),
    );
    return toServiceView(service);
  });
}

export function updateService(
  dependencies: CalendarDependencies,
  businessId: string,
  serviceId: string,
  { specialistIds, ...changes }: UpdateServiceRequest,
): Promise<ServiceView> {
  return commitCalendarChange(dependencies, businessId, async (transaction) => {
    const catalog = await loadCatalog(
      transaction,
      await getCalendarIdForUpdate(transaction, businessId),
    );
    const { id, ...fields } = toServiceView({
      ...getCatalogEntry(catalog.services, serviceId),
      ...changes,
    });

    await transaction.update(services).set(fields).where(eq(services.id, id));
    if (specialistIds) await replaceSpecialists(transaction, catalog, id, specialistIds);
    return { id, ...fields };
  });
}

/** The service can no longer be booked. Its visits stay. */
export function archiveService(
  dependencies: CalendarDependencies,
  businessId: string,
  serviceId: string,
): Promise<void> {
  return commitCalendarChange(dependencies, businessId, async (transaction) => {
    const catalog = await loadCatalog(
      transaction,
      await getCalendarIdForUpdate(transaction, businessId),
    );
    const { id } = getCatalogEntry(catalog.services, serviceId);
    await transaction.update(services).set({ isArchived: true }).where(eq(services.id, id));
  });
}
