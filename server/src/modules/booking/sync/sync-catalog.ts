import { and, eq, inArray, notInArray } from 'drizzle-orm';
import type { ExternalCatalog } from '../../../adapters/booking/booking-provider.ts';
import type { Database } from '../../../db/database.ts';
import { getOnlyRow } from '../../../db/queries.ts';
import {
  services,
  specialists,
  specialistServices,
  type Service,
  type Specialist,
} from '../../../db/schema/booking.ts';

/** Keyed by the provider's ids. Private entries are included, since visits refer to them. */
export interface SyncedCatalog {
  services: Map<string, Service>;
  specialists: Map<string, Specialist>;
}

async function saveServices(
  transaction: Database,
  integrationId: string,
  catalog: ExternalCatalog,
): Promise<Map<string, Service>> {
  const savedServices = new Map<string, Service>();
  for (const { isPrivate, ...fields } of catalog.services) {
    const values = {
      ...fields,
      integrationId,
      isArchived: isPrivate || fields.durationMinutes <= 0,
    };
    const rows = await transaction
      .insert(services)
      .values(values)
      .onConflictDoUpdate({ target: [services.integrationId, services.externalId], set: values })
      .returning();
    savedServices.set(fields.externalId, getOnlyRow(rows));
  }
  const savedIds = [...savedServices.values()].map(({ id }) => id);
  await transaction
    .update(services)
    .set({ isArchived: true })
    .where(and(eq(services.integrationId, integrationId), notInArray(services.id, savedIds)));
  return savedServices;
}

async function saveSpecialists(
  transaction: Database,
  integrationId: string,
  catalog: ExternalCatalog,
  savedServices: Map<string, Service>,
): Promise<Map<string, Specialist>> {
  const savedSpecialists = new Map<string, Specialist>();
  const offeredServices: (typeof specialistServices.$inferInsert)[] = [];
  for (const { isPrivate, externalServiceIds, ...fields } of catalog.specialists) {
    const values = { ...fields, integrationId, isArchived: isPrivate };
    const rows = await transaction
      .insert(specialists)
      .values(values)
      .onConflictDoUpdate({
        target: [specialists.integrationId, specialists.externalId],
        set: values,
      })
      .returning();
    const specialist = getOnlyRow(rows);
    savedSpecialists.set(fields.externalId, specialist);
    const serviceIds = externalServiceIds.flatMap(
      (externalId) => savedServices.get(externalId)?.id ?? [],
    );
    offeredServices.push(
      ...serviceIds.map((serviceId) => ({ specialistId: specialist.id, serviceId })),
    );
  }
  const savedIds = [...savedSpecialists.values()].map(({ id }) => id);
  await transaction
    .update(specialists)
    .set({ isArchived: true })
    .where(and(eq(specialists.integrationId, integrationId), notInArray(specialists.id, savedIds)));
  await transaction
    .delete(specialistServices)
    .where(inArray(specialistServices.specialistId, savedIds));
  if (offeredServices.length > 0) {
    await transaction.insert(specialistServices).values(offeredServices).onConflictDoNothing();
  }
  return savedSpecialists;
}

export function listTimezones(catalog: ExternalCatalog): string[] {
  return [...new Set(catalog.specialists.map(({ timezone }) => timezone))];
}

/** Copies the provider's catalog. Private and deleted entries are archived. */
export async function saveCatalog(
  transaction: Database,
  integrationId: string,
  catalog: ExternalCatalog,
): Promise<SyncedCatalog> {
  const savedServices = await saveServices(transaction, integrationId, catalog);
  return {
    services: savedServices,
    specialists: await saveSpecialists(transaction, integrationId, catalog, savedServices),
  };
}
