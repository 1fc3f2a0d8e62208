import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { businesses, type Business } from '../../db/schema/businesses.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import type { UpdateBusinessRequest } from './schemas.ts';

export async function getBusiness(database: Database, businessId: string): Promise<Business> {
  const [business] = await database.select().from(businesses).where(eq(businesses.id, businessId));
  if (!business) throw createNotFoundError();
  return business;
}

/** Other transactions that lock this business wait until `transaction` ends. */
export async function lockBusiness(transaction: Database, businessId: string): Promise<void> {
  await transaction
    .select({ id: businesses.id })
    .from(businesses)
    .where(eq(businesses.id, businessId))
    .for('no key update');
}

export async function updateBusiness(
  { database, events }: Pick<Dependencies, 'database' | 'events'>,
  businessId: string,
  changes: UpdateBusinessRequest,
): Promise<Business> {
  if (Object.keys(changes).length > 0) {
    const address = changes.address === '' ? null : changes.address;
    await database
      .update(businesses)
      .set({ ...changes, address })
      .where(eq(businesses.id, businessId));
    events.publish({ type: 'resource.changed', businessId, resource: 'business' });
  }
  return getBusiness(database, businessId);
}
