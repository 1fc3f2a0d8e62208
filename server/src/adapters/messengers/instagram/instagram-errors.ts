import { MessengerError } from '../messenger.ts';
import { isPermissionErrorCode, type GraphError } from '../meta/graph-api.ts';

const WINDOW_CLOSED_SUBCODES = [2534022, 2018278];
const RECIPIENT_UNREACHABLE_SUBCODES = [2018108, 1545041];
const TRANSIENT_CODES = [2, 4, 17, 613];

export function classifyInstagramError({
  code,
  error_subcode: subcode = 0,
  message = '',
}: GraphError): MessengerError | null {
  const description = `Instagram error code ${code}, subcode ${subcode}: ${message}`;
  // Subcodes come first, because errors of one chat share their codes with permission errors.
  if (WINDOW_CLOSED_SUBCODES.includes(subcode)) {
    return new MessengerError('window_closed', description);
  }
  if (code === 551 || RECIPIENT_UNREACHABLE_SUBCODES.includes(subcode)) {
    return new MessengerError('recipient_unreachable', description);
  }
  if (code === 190) {
    return new MessengerError('channel_error', description, { channelErrorCode: 'token_revoked' });
  }
  if (isPermissionErrorCode(code)) {
    return new MessengerError('channel_error', description, {
      channelErrorCode: 'permission_missing',
    });
  }
  return TRANSIENT_CODES.includes(code) ? new MessengerError('transient', description) : null;
}
