import { and, eq, gte, isNotNull, lt, notExists, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type {
  ExternalAppointment,
  ExternalBookingProvider,
} from '../../../adapters/booking/booking-provider.ts';
import { splitIntoBatches } from '../../../batches.ts';
import type { Database } from '../../../db/database.ts';
import { visits, type Visit } from '../../../db/schema/booking.ts';
import type { Integration } from '../../../db/schema/integrations.ts';
import type { BookingDependencies } from '../booking-connection.ts';
import { commitVisitChange } from '../commit-visit-change.ts';
import { hasActiveStatus, updateVisit } from '../visit-rows.ts';
import { getVisitChanges, toAppointmentFields, type SyncReferences } from './visit-changes.ts';

interface VisitSnapshot {
  integration: Integration;
  provider: ExternalBookingProvider;
  /** Read before `appointments`, so that a later change in Foyer shows as a newer revision. */
  knownVisits: Visit[];
  appointments: ExternalAppointment[];
  references: SyncReferences;
  from: Date;
}

export function listKnownVisits(
  database: Database,
  { id, businessId }: Integration,
  from: Date,
): Promise<Visit[]> {
  return database
    .select()
    .from(visits)
    .where(
      and(
        eq(visits.businessId, businessId),
        gte(visits.startsAt, from),
        eq(visits.integrationId, id),
        isNotNull(visits.externalId),
      ),
    );
}

/** Leaves a visit alone that has changed since it was read, or that is being moved. */
async function applyChanges(
  dependencies: BookingDependencies,
  visit: Visit,
  changes: Partial<Visit>,
): Promise<void> {
  if (Object.keys(changes).length === 0) return;
  await commitVisitChange(dependencies, (transaction, updatedAt) => {
    const pendingMove = alias(visits, 'pending_move');
    const isNotBeingMoved = notExists(
      transaction
        .select({ id: pendingMove.id })
        .from(pendingMove)
        .where(eq(pendingMove.movedVisitId, visit.id)),
    );
    return updateVisit(
      transaction,
      and(eq(visits.id, visit.id), eq(visits.revision, visit.revision), isNotBeingMoved),
      { ...changes, updatedAt },
    );
  });
}

async function updateKnownVisits(
  dependencies: BookingDependencies,
  { provider, appointments, references }: VisitSnapshot,
  knownVisits: Visit[],
): Promise<void> {
  const appointmentsById = new Map<string | null, ExternalAppointment>(
    appointments.map((appointment) => [appointment.externalId, appointment]),
  );
  for (const visit of knownVisits) {
    let appointment = appointmentsById.get(visit.externalId) ?? null;
    if (!appointment && visit.externalId !== null && hasActiveStatus(visit)) {
      // It may have been moved into the past, or have shifted between two pages of the list.
      appointment = await provider.getAppointment(visit.externalId);
      if (!appointment) await applyChanges(dependencies, visit, { status: 'cancelled' });
    }
    const fields = appointment && toAppointmentFields(appointment, references);
    if (fields) await applyChanges(dependencies, visit, getVisitChanges(visit, fields));
  }
}

/** An appointment that Foyer wrote is imported only if it has outlived its pending visit. */
async function isImportable(
  database: Database,
  provider: ExternalBookingProvider,
  { visitId, externalId }: ExternalAppointment,
): Promise<boolean> {
  if (visitId === null) return true;
  return (
    (await database.$count(visits, eq(visits.id, visitId))) === 0 &&
    (await provider.getAppointment(externalId)) !== null
  );
}

async function importAppointments(
  dependencies: BookingDependencies,
  { integration, provider, references }: VisitSnapshot,
  appointments: ExternalAppointment[],
): Promise<void> {
  const { database, clock } = dependencies;
  const now = clock.now();
  const historyRows: (typeof visits.$inferInsert)[] = [];
  for (const appointment of appointments) {
    const fields = toAppointmentFields(appointment, references);
    if (!fields || !(await isImportable(database, provider, appointment))) continue;

    const row: typeof visits.$inferInsert = {
      ...fields,
      businessId: integration.businessId,
      integrationId: integration.id,
      bookedBy: 'provider',
      createdAt: now,
      updatedAt: now,
    };
    if (fields.endsAt <= now) {
      historyRows.push({
        ...row,
        status: fields.status === 'cancelled' ? 'cancelled' : 'completed',
        isImportedHistory: true,
      });
    } else {
      await commitVisitChange(dependencies, async (transaction) =>
        (await transaction.insert(visits).values(row).onConflictDoNothing().returning()).at(0),
      );
    }
  }
  // History has no follow-ups and is not announced, so it is inserted in bulk.
  for (const batch of splitIntoBatches(historyRows)) {
    await database.insert(visits).values(batch).onConflictDoNothing();
    dependencies.events.publish({
      type: 'resource.changed',
      businessId: integration.businessId,
      resource: 'visits',
    });
  }
}

export async function syncVisits(
  dependencies: BookingDependencies,
  snapshot: VisitSnapshot,
): Promise<void> {
  const knownExternalIds = new Set(snapshot.knownVisits.map(({ externalId }) => externalId));
  const unknownAppointments = snapshot.appointments.filter(
    ({ externalId }) => !knownExternalIds.has(externalId),
  );
  const rescheduledPastVisits = await dependencies.database
    .select()
    .from(visits)
    .where(
      and(
        eq(visits.integrationId, snapshot.integration.id),
        lt(visits.startsAt, snapshot.from),
        sql`${visits.externalId} = any(${sql.param(unknownAppointments.map(({ externalId }) => externalId))})`,
      ),
    );

  await updateKnownVisits(dependencies, snapshot, [
    ...snapshot.knownVisits,
    ...rescheduledPastVisits,
  ]);
  await importAppointments(dependencies, snapshot, unknownAppointments);
}
