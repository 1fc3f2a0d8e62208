import type * as Crashlytics from '@react-native-firebase/crashlytics';
import { TurboModuleRegistry } from 'react-native';

import { writeAppLog } from '../utils/appLog';
import type { CrashReporter } from './crashReporter';

export function createCrashlyticsReporter(): CrashReporter {
  // A build without the google-services files does not link Firebase.
  if (!TurboModuleRegistry.get('NativeRNFBTurboApp')) {
    return {
      reportError: () => writeAppLog('warn', 'Crash report dropped: Firebase is not linked'),
    };
  }

  // eslint-disable-next-line @typescript-eslint/no-require-imports, @typescript-eslint/no-unsafe-assignment -- A static import throws when Firebase is not linked.
  const firebase: typeof Crashlytics = require('@react-native-firebase/crashlytics');
  // This also installs the handler for fatal JavaScript errors.
  const crashlytics = firebase.getCrashlytics();

  return {
    reportError: (error) =>
      firebase.recordError(crashlytics, error instanceof Error ? error : new Error(String(error))),
  };
}
