import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { it } from '../fixtures.ts';
import type { ApiClient } from '../members.ts';
import { operations, type Operation } from './operations.ts';

/** Returns the operations that do not answer with expectedStatus, each with its actual status. */
async function findUnexpectedStatuses(
  api: ApiClient,
  selectedOperations: Operation[],
  expectedStatus: number,
): Promise<string[]> {
  const mismatches: string[] = [];
  for (const { method, path, operationId } of selectedOperations) {
    const { status } = await api[method](path.replace('{id}', randomUUID()));
    if (status !== expectedStatus) mismatches.push(`${operationId}: ${status}`);
  }
  return mismatches;
}

const OWNER_PATH_PATTERN = /^\/(account|business|integrations|invitations|members|team)\b/;
const OWNER_WRITE_PATH_PATTERN =
  /^\/(assistant$|booking|channels|faq|follow-up-rules|quiet-hours|services|specialists)/;

describe('the roles in openapi.json', () => {
  it('are public only for signing in, invitations and health checks', () => {
    const publicPaths = operations
      .filter(({ requiredRole }) => requiredRole === 'public')
      .map(({ path }) => path);

    expect(publicPaths.sort()).toEqual([
      '/auth/invitation/accept',
      '/auth/invitation/preview',
      '/auth/reset-code',
      '/auth/reset-password',
      '/auth/signin',
      '/auth/signup',
      '/health/live',
      '/health/ready',
      '/join',
    ]);
  });

  it('reserve the team, integrations and changes of configuration for owners', () => {
    const roles = operations
      .filter(
        ({ method, path }) =>
          OWNER_PATH_PATTERN.test(path) ||
          (method !== 'get' && OWNER_WRITE_PATH_PATTERN.test(path)),
      )
      .map(({ requiredRole }) => requiredRole);

    expect(new Set(roles)).toEqual(new Set(['owner']));
  });
});

describe('access by role', () => {
  it('answers 401 without a session on every route that is not public', async ({ api }) => {
    const protectedOperations = operations.filter(({ requiredRole }) => requiredRole !== 'public');

    expect(await findUnexpectedStatuses(api, protectedOperations, 401)).toEqual([]);
  });

  it('answers 403 to staff on every owner route', async ({ staff }) => {
    const ownerOperations = operations.filter(({ requiredRole }) => requiredRole === 'owner');

    expect(await findUnexpectedStatuses(staff.api, ownerOperations, 403)).toEqual([]);
  });
});
