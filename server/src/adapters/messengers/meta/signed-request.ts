import { createHmac } from 'node:crypto';
import { fromUnixTime } from 'date-fns/fromUnixTime';
import { z } from 'zod';
import { isSameSecret } from '../credentials.ts';
import { idSchema, parseJson, toLenientSchema } from '../payload.ts';

const payloadSchema = z.object({
  user_id: idSchema,
  issued_at: toLenientSchema(z.number().transform((seconds) => fromUnixTime(seconds))),
});

export interface SignedRequest {
  userId: string;
  /** In whole seconds. Undefined if the payload has no numeric `issued_at`. */
  issuedAt: Date | undefined;
}

/**
 * signedRequest is "<signature>.<payload>", both in base64url. Returns undefined if it is
 * malformed or was signed with none of appSecrets.
 */
export function readSignedRequest(
  signedRequest: string,
  appSecrets: string[],
): SignedRequest | undefined {
  const [signature = '', payload = ''] = signedRequest.split('.');
  const isSigned = appSecrets.some((appSecret) =>
    isSameSecret(
      signature.replaceAll('=', ''),
      createHmac('sha256', appSecret).update(payload).digest('base64url'),
    ),
  );
  if (!isSigned) return undefined;

  const json = parseJson(Buffer.from(payload, 'base64url').toString());
  const fields = payloadSchema.safeParse(json).data;
  return fields && { userId: fields.user_id, issuedAt: fields.issued_at };
}
