import { createHmac } from 'node:crypto';
import { z } from 'zod';
import { isSameSecret } from '../credentials.ts';
import { idSchema, parseJson } from '../payload.ts';

const payloadSchema = z.object({ user_id: idSchema });

/**
 * signedRequest is "<signature>.<payload>", both in base64url. Returns the payload's user id, or
 * undefined if it is malformed or was signed with none of appSecrets.
 */
export function readSignedUserId(signedRequest: string, appSecrets: string[]): string | undefined {
  const [signature = '', payload = ''] = signedRequest.split('.');
  const isSigned = appSecrets.some((appSecret) =>
    isSameSecret(
      signature.replaceAll('=', ''),
      createHmac('sha256', appSecret).update(payload).digest('base64url'),
    ),
  );
  if (!isSigned) return undefined;

  const json = parseJson(Buffer.from(payload, 'base64url').toString());
  return payloadSchema.safeParse(json).data?.user_id;
}
