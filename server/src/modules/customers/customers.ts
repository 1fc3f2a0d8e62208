import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { getOnlyRow } from '../../db/queries.ts';
import { customers, type Customer } from '../../db/schema/customers.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { normalizePhone } from '../../phone.ts';
import { mergeCustomers } from '../booking/merge-customers.ts';
import { getBusiness } from '../businesses/businesses.ts';
import { enqueueCrmSync } from '../crm/enqueue-crm-sync.ts';
import { setFollowUpsEnabled } from '../follow-ups/opt-out.ts';
import { getCustomerView } from './customer-view.ts';
import { createInvalidPhoneError, createSelfLinkError } from './errors.ts';
import type { CustomerChanges, CustomerView, NewCustomer } from './schemas.ts';

type CustomerDependencies = Pick<Dependencies, 'database' | 'clock' | 'events'>;

/** Publishes the changed customer and her chats, whose rows show her name and photo. */
export async function announceCustomer(
  dependencies: CustomerDependencies,
  businessId: string,
  customerId: string,
): Promise<CustomerView> {
  const customer = await getCustomerView(dependencies, businessId, customerId);
  dependencies.events.publish({ type: 'resource.changed', businessId, resource: 'customers' });
  for (const { id } of customer.chats) {
    dependencies.events.publish({ type: 'chat.updated', businessId, id });
  }
  return customer;
}

async function lockCustomer(
  transaction: Database,
  businessId: string,
  customerId: string,
): Promise<Customer> {
  const [customer] = await transaction
    .select()
    .from(customers)
    .where(and(eq(customers.id, customerId), eq(customers.businessId, businessId)))
    .for('no key update');
  if (!customer) throw createNotFoundError();
  return customer;
}

async function parseTypedPhone(
  database: Database,
  businessId: string,
  text: string | null | undefined,
): Promise<string | null> {
  if (!text) return null;
  const { timezone } = await getBusiness(database, businessId);
  const phone = normalizePhone(text, timezone);
  if (!phone) throw createInvalidPhoneError();
  return phone;
}

/** Keeps the first spelling of tags that differ only in case. */
function deduplicateTags(tags: string[]): string[] {
  const lowerCaseTags = tags.map((tag) => tag.toLowerCase());
  return tags.filter((tag, index) => lowerCaseTags.indexOf(tag.toLowerCase()) === index);
}

export async function createCustomer(
  dependencies: CustomerDependencies,
  businessId: string,
  newCustomer: NewCustomer,
): Promise<CustomerView> {
  const phone = await parseTypedPhone(dependencies.database, businessId, newCustomer.phone);
  const customerId = await dependencies.database.transaction(async (transaction) => {
    const { id } = getOnlyRow(
      await transaction
        .insert(customers)
        .values({ businessId, name: newCustomer.name, phone })
        .returning({ id: customers.id }),
    );
    await enqueueCrmSync(transaction, { businessId, customerId: id });
    return id;
  });
  return announceCustomer(dependencies, businessId, customerId);
}

export async function updateCustomer(
  dependencies: CustomerDependencies,
  businessId: string,
  customerId: string,
  changes: CustomerChanges,
): Promise<CustomerView> {
  const { database, clock, events } = dependencies;
  const { name, notes, tags, areFollowUpsEnabled } = changes;
  const hasContactChange = name !== undefined || changes.phone !== undefined;

  await database.transaction(async (transaction) => {
    const customer = await lockCustomer(transaction, businessId, customerId);
    const phone =
      changes.phone === undefined
        ? customer.phone
        : await parseTypedPhone(transaction, businessId, changes.phone);
    await transaction
      .update(customers)
      .set({
        name,
        notes,
        tags: tags && deduplicateTags(tags),
        phone,
        isPhoneVerified: customer.isPhoneVerified && phone === customer.phone,
      })
      .where(eq(customers.id, customerId));
    if (areFollowUpsEnabled !== undefined) {
      await setFollowUpsEnabled(transaction, {
        customerId,
        isEnabled: areFollowUpsEnabled,
        now: clock.now(),
      });
    }
    if (hasContactChange) await enqueueCrmSync(transaction, { businessId, customerId });
  });

  // A visit shows its customer's name and phone, and whether its reminder will be sent.
  if (hasContactChange || areFollowUpsEnabled !== undefined) {
    events.publish({ type: 'resource.changed', businessId, resource: 'visits' });
  }
  return announceCustomer(dependencies, businessId, customerId);
}

/** Merges the customer sourceId into targetId, and returns the merged customer. */
export async function linkCustomer(
  dependencies: CustomerDependencies,
  businessId: string,
  sourceId: string,
  targetId: string,
): Promise<CustomerView> {
  const { database, clock, events } = dependencies;
  if (sourceId.toLowerCase() === targetId.toLowerCase()) throw createSelfLinkError();

  await database.transaction(async (transaction) => {
    // A fixed lock order keeps two links in opposite directions from deadlocking.
    for (const customerId of [sourceId, targetId].sort()) {
      await lockCustomer(transaction, businessId, customerId);
    }
    await mergeCustomers(transaction, { targetId, sourceId, now: clock.now() });
  });

  events.publish({ type: 'resource.changed', businessId, resource: 'visits' });
  return announceCustomer(dependencies, businessId, targetId);
}
