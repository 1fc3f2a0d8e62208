import { usePushNavigation } from '../../hooks/notifications/usePushNavigation';
import { usePushRegistration } from '../../hooks/notifications/usePushRegistration';

/** Belongs in the Main screen, which exists only after onboarding and until sign-out. */
export function PushManager(): null {
  usePushRegistration();
  usePushNavigation();
  return null;
}
