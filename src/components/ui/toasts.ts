import { AccessibilityInfo } from 'react-native';
import { toast } from 'sonner-native';

import { getErrorMessage } from '../../api/errors';
import { triggerHaptic } from '../../utils/haptics';

const SUCCESS_DURATION_MS = 2500;
const ERROR_DURATION_MS = 6000;

export function showToast(message: string): void {
  toast.success(message, { duration: SUCCESS_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Shows a string as it is, and any thrown value through `getErrorMessage`. */
export function showErrorToast(error: unknown): void {
  const message = typeof error === 'string' ? error : getErrorMessage(error);
  toast.error(message, { duration: ERROR_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(message);
  triggerHaptic('error');
}
