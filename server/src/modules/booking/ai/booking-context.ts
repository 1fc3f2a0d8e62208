import { setTimeout } from 'node:timers/promises';
import { and, desc, eq, gt, sql } from 'drizzle-orm';
import { BookingProviderError } from '../../../adapters/booking/booking-provider.ts';
import { definePreparedQuery } from '../../../db/queries.ts';
import { visits } from '../../../db/schema/booking.ts';
import { customers } from '../../../db/schema/customers.ts';
import type { BookingOffer } from '../../../db/schema/messages.ts';
import { loadCatalog, type Catalog } from '../../calendar/catalog.ts';
import {
  findBookingConnection,
  type BookingConnection,
  type BookingReadDependencies,
} from '../booking-connection.ts';
import { getLookaheadDayCount } from '../slots.ts';
import { isActiveVisit, isVisibleVisit } from '../visit-rows.ts';
import type { BookingBusiness, BookingContext, ServiceSlot } from './booking-types.ts';
import { findOfferableSlots, OFFERED_SLOT_COUNT } from './find-slots.ts';
import { findStoredOffer, toOpenOffer } from './open-offer.ts';

const MAX_UPCOMING_VISIT_COUNT = 10;
/** A slow provider must not delay a reply that has nothing to do with booking. */
const NEAREST_SLOTS_TIMEOUT_MS = 1000;

interface BookingContextRequest {
  business: BookingBusiness;
  /** Null in the Test sandbox. */
  customerId: string | null;
  /** The sandbox stores no messages, so it supplies the offer of its last reply. */
  sandboxOffer?: BookingOffer;
}

const getCustomerQuery = definePreparedQuery((database) => {
  const lastVisit = database
    .select({ serviceId: visits.serviceId })
    .from(visits)
    .where(and(eq(visits.customerId, customers.id), isVisibleVisit))
    .orderBy(desc(visits.startsAt))
    .limit(1)
    .as('last_visit');
  return database
    .select({ phone: customers.phone, lastServiceId: lastVisit.serviceId })
    .from(customers)
    .leftJoinLateral(lastVisit, sql`true`)
    .where(eq(customers.id, sql.placeholder('customerId')))
    .prepare('get_booking_customer');
});

const getUpcomingVisitsQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(visits)
    .where(
      and(
        eq(visits.customerId, sql.placeholder('customerId')),
        isActiveVisit,
        gt(visits.endsAt, sql.placeholder('now')),
      ),
    )
    .orderBy(visits.startsAt)
    .limit(MAX_UPCOMING_VISIT_COUNT)
    .prepare('list_upcoming_visits'),
);

/** The slots of the customer's last service, or else of the first. Empty if the provider is slow or down. */
async function findNearestSlots(
  dependencies: BookingReadDependencies,
  connection: BookingConnection,
  catalog: Catalog,
  lastServiceId: string | null | undefined,
): Promise<ServiceSlot[]> {
  const service = catalog.services.find(({ id }) => id === lastServiceId) ?? catalog.services[0];
  if (!service || connection.integration.status !== 'connected') return [];

  const search = { service, specialistId: null, from: dependencies.clock.now() };
  try {
    const slots = findOfferableSlots(
      dependencies,
      connection,
      catalog,
      search,
      getLookaheadDayCount(connection),
    );
    const timeout = setTimeout<ServiceSlot[]>(NEAREST_SLOTS_TIMEOUT_MS, [], { ref: false });
    return (await Promise.race([slots, timeout])).slice(0, OFFERED_SLOT_COUNT);
  } catch (error) {
    // callProvider has reported the failure.
    if (error instanceof BookingProviderError) return [];
    throw error;
  }
}

/** Returns null without a booking provider. A provider's failure never makes it throw. */
export async function loadBookingContext(
  dependencies: BookingReadDependencies,
  { business, customerId, sandboxOffer }: BookingContextRequest,
): Promise<BookingContext | null> {
  const { database, clock } = dependencies;
  const connection = await findBookingConnection(dependencies, business.id);
  if (!connection) return null;

  const now = clock.now();
  const [catalog, [customer], upcomingVisits, storedOffer] = await Promise.all([
    loadCatalog(database, connection.integration.id),
    getCustomerQuery(database).execute({ customerId }),
    getUpcomingVisitsQuery(database).execute({ customerId, now }),
    customerId === null
      ? sandboxOffer && { id: 'sandbox', ...sandboxOffer }
      : findStoredOffer(database, customerId),
  ]);

  const isFirstBooking = !customer?.lastServiceId;
  return {
    ...catalog,
    business,
    now,
    policy: connection.policy,
    upcomingVisits,
    nearestSlots: await findNearestSlots(
      dependencies,
      connection,
      catalog,
      customer?.lastServiceId,
    ),
    offer: storedOffer ? toOpenOffer(storedOffer, catalog, now) : null,
    requiredDetails: { name: isFirstBooking, phone: isFirstBooking && !customer?.phone },
    isProviderAvailable: connection.integration.status === 'connected',
    findSlots: (search) => findOfferableSlots(dependencies, connection, catalog, search),
  };
}
