import { openURL } from 'expo-linking';

import { i18n } from '../../i18n';
import { formatPhone } from '../../utils/formatPhone';
import { showErrorToast } from '../ui';

/** Opens the dialer. A tablet without one shows the number instead. */
export async function startCall(phone: string): Promise<void> {
  try {
    await openURL(`tel:${phone}`);
  } catch {
    showErrorToast(i18n.t('booking:visit.callFailed', { phone: formatPhone(phone) }));
  }
}
