import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { definePreparedQuery } from '../../db/queries.ts';
import {
  services,
  specialists,
  specialistServices,
  type Service,
  type Specialist,
} from '../../db/schema/booking.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { findBookingIntegration } from './booking-integration.ts';

export interface CatalogSpecialist extends Specialist {
  serviceIds: string[];
}

/** What can be booked. Archived rows are left out. */
export interface Catalog {
  services: Service[];
  specialists: CatalogSpecialist[];
}

const getServicesQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(services)
    .where(
      and(
        eq(services.integrationId, sql.placeholder('integrationId')),
        eq(services.isArchived, false),
      ),
    )
    .orderBy(services.sortOrder)
    .prepare('list_catalog_services'),
);

const getSpecialistsQuery = definePreparedQuery((database) =>
  database
    .select({
      ...getTableColumns(specialists),
      // The driver parses JSON several times faster than an array.
      serviceIds: sql<
        string[]
      >`to_json(array_remove(array_agg(${services.id} order by ${services.sortOrder}), null))`,
    })
    .from(specialists)
    .leftJoin(specialistServices, eq(specialistServices.specialistId, specialists.id))
    .leftJoin(
      services,
      and(eq(services.id, specialistServices.serviceId), eq(services.isArchived, false)),
    )
    .where(
      and(
        eq(specialists.integrationId, sql.placeholder('integrationId')),
        eq(specialists.isArchived, false),
      ),
    )
    .groupBy(specialists.id)
    .orderBy(specialists.sortOrder)
    .prepare('list_catalog_specialists'),
);

export async function loadCatalog(database: Database, integrationId: string): Promise<Catalog> {
  return {
    services: await getServicesQuery(database).execute({ integrationId }),
    specialists: await getSpecialistsQuery(database).execute({ integrationId }),
  };
}

/** The catalog is empty while no booking provider is connected. */
export async function loadBusinessCatalog(
  database: Database,
  businessId: string,
): Promise<Catalog> {
  const integration = await findBookingIntegration(database, businessId);
  return integration ? loadCatalog(database, integration.id) : { services: [], specialists: [] };
}

export function getCatalogEntry<Entry extends { id: string }>(entries: Entry[], id: string): Entry {
  const entry = entries.find((candidate) => candidate.id === id);
  if (!entry) throw createNotFoundError();
  return entry;
}

/** Returns those who offer the service, narrowed to specialistId unless that is null. */
export function listServiceSpecialists(
  catalog: Catalog,
  serviceId: string,
  specialistId: string | null,
): CatalogSpecialist[] {
  return catalog.specialists.filter(
    ({ id, serviceIds }) =>
      serviceIds.includes(serviceId) && (specialistId === null || id === specialistId),
  );
}
