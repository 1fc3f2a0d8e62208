import type { Dependencies } from '../../dependencies.ts';
import { consumeRateLimit, type RateLimit } from '../auth/rate-limits.ts';

/** Per business, for Test and drafts together, which share the model with customers' replies. */
export const MEMBER_REQUEST_LIMIT: RateLimit = {
  name: 'member_model_request',
  maxAttempts: 200,
  windowMinutes: 10,
};

/** Counts a member's request against the rate limit, and returns the deadline of a real reply. */
export async function startMemberModelRequest(
  dependencies: Pick<Dependencies, 'pool' | 'settings'>,
  businessId: string,
): Promise<AbortSignal> {
  await consumeRateLimit(dependencies, MEMBER_REQUEST_LIMIT, businessId);
  const { replyDeadlineMs, sendReserveMs } = dependencies.settings.timing;
  return AbortSignal.timeout(replyDeadlineMs - sendReserveMs);
}
