import { eq } from 'drizzle-orm';
import { isPossiblePhoneNumber } from 'libphonenumber-js';
import type { CrmContact, CrmCredentials, CrmProvider } from '../../adapters/crm/crm-provider.ts';
import { crmContactSyncs, type CrmContactSync } from '../../db/schema/crm.ts';
import { customers, type Customer } from '../../db/schema/customers.ts';
import type { Dependencies } from '../../dependencies.ts';

function toCrmContact({ name, phone }: Customer): CrmContact {
  return { name, phone: phone !== null && isPossiblePhoneNumber(phone) ? phone : null };
}

/** A typed number or a name may be somebody else's, so only a verified phone identifies a contact. */
async function findOrCreateContact(
  crm: CrmProvider,
  credentials: CrmCredentials,
  customer: Customer,
): Promise<string> {
  const contact = toCrmContact(customer);
  if (customer.isPhoneVerified && contact.phone !== null) {
    const [contactId, ...otherContactIds] = await crm.findContactIdsByPhone(
      credentials,
      contact.phone,
    );
    if (contactId !== undefined && otherContactIds.length === 0) return contactId;
  }
  return crm.createContact(credentials, customer.id, contact);
}

async function writeContact(
  crm: CrmProvider,
  credentials: CrmCredentials,
  customer: Customer,
  sync: CrmContactSync,
): Promise<string> {
  if (customer.crmId === null || !(await crm.hasContact(credentials, customer.crmId))) {
    return findOrCreateContact(crm, credentials, customer);
  }
  const { name, phone } = toCrmContact(customer);
  const changes: Partial<CrmContact> = {};
  if (name !== sync.syncedName) changes.name = name;
  if (phone !== null && phone !== sync.syncedPhone) changes.phone = phone;
  if (Object.keys(changes).length > 0) {
    await crm.updateContact(credentials, customer.crmId, changes);
  }
  return customer.crmId;
}

/** Creates or updates the customer's contact, and returns its id. */
export async function syncContact(
  { database, crm }: Pick<Dependencies, 'database' | 'crm'>,
  credentials: CrmCredentials,
  customer: Customer,
  sync: CrmContactSync,
): Promise<string> {
  const contactId = await writeContact(crm, credentials, customer, sync);
  await database.transaction(async (transaction) => {
    await transaction
      .update(customers)
      .set({ crmId: contactId })
      .where(eq(customers.id, customer.id));
    await transaction
      .update(crmContactSyncs)
      .set({ syncedName: customer.name, syncedPhone: customer.phone })
      .where(eq(crmContactSyncs.customerId, customer.id));
  });
  return contactId;
}
