import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { users, type Role } from '../../db/schema/auth.ts';
import { invitations } from '../../db/schema/invitations.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { deleteSessions, publishEndedSessions } from '../auth/sessions.ts';
import { lockBusiness } from '../businesses/businesses.ts';
import { createLastOwnerError } from './errors.ts';
import type { Member } from './schemas.ts';

const MEMBER_COLUMNS = { id: users.id, name: users.name, email: users.email, role: users.role };

type MemberDependencies = Pick<Dependencies, 'clock' | 'database' | 'events'>;

export function listMembers(database: Database, businessId: string): Promise<Member[]> {
  return database
    .select(MEMBER_COLUMNS)
    .from(users)
    .where(eq(users.businessId, businessId))
    .orderBy(users.createdAt, users.role);
}

/** Locks the business first, so that two owners cannot demote or remove each other concurrently. */
async function getMemberForUpdate(
  transaction: Database,
  businessId: string,
  userId: string,
): Promise<Member> {
  await lockBusiness(transaction, businessId);
  const [member] = await transaction
    .select(MEMBER_COLUMNS)
    .from(users)
    .where(and(eq(users.businessId, businessId), eq(users.id, userId)));
  if (!member) throw createNotFoundError();
  return member;
}

/** Refuses for the last owner. Expires open invitations, since every owner can read their codes. */
async function prepareOwnerRemoval(
  transaction: Database,
  businessId: string,
  now: Date,
): Promise<void> {
  const ownerCount = await transaction.$count(
    users,
    and(eq(users.businessId, businessId), eq(users.role, 'owner')),
  );
  if (ownerCount === 1) throw createLastOwnerError();
  await transaction
    .update(invitations)
    .set({ expiresAt: now })
    .where(eq(invitations.businessId, businessId));
}

export async function changeMemberRole(
  { clock, database, events }: MemberDependencies,
  businessId: string,
  userId: string,
  role: Role,
): Promise<Member> {
  const updatedMember = await database.transaction(async (transaction) => {
    const member = await getMemberForUpdate(transaction, businessId, userId);
    if (member.role === 'owner' && role !== 'owner') {
      await prepareOwnerRemoval(transaction, businessId, clock.now());
    }
    await transaction.update(users).set({ role }).where(eq(users.id, userId));
    return { ...member, role };
  });
  events.publish({ type: 'resource.changed', businessId, resource: 'team' });
  return updatedMember;
}

export async function removeMember(
  { clock, database, events }: MemberDependencies,
  businessId: string,
  userId: string,
): Promise<void> {
  const endedSessionIds = await database.transaction(async (transaction) => {
    const member = await getMemberForUpdate(transaction, businessId, userId);
    if (member.role === 'owner') await prepareOwnerRemoval(transaction, businessId, clock.now());
    // The cascade would delete these too, but closing their sockets requires their ids.
    const sessionIds = await deleteSessions(transaction, { businessId, userId });
    await transaction.delete(users).where(eq(users.id, userId));
    return sessionIds;
  });
  publishEndedSessions({ events }, businessId, endedSessionIds);
  events.publish({ type: 'resource.changed', businessId, resource: 'team' });
}
