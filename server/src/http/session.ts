import type { Role } from '../db/schema/auth.ts';

export interface Session {
  id: string;
  userId: string;
  userName: string;
  businessId: string;
  role: Role;
}

/** Resolves an Authorization header to its session, or to undefined. */
export type FindSession = (authorizationHeader: string | undefined) => Promise<Session | undefined>;
