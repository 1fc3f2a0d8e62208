import { TurboModuleRegistry } from 'react-native';

import { readAppLog } from '../utils/appLog';
import { createCrashlyticsReporter } from './crashlyticsReporter';

const mockRecordError = jest.fn();

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => 'crashlytics-instance',
  recordError: mockRecordError,
}));

it('records an error when Firebase is linked', () => {
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValueOnce({});
  const error = new Error('render failed');

  createCrashlyticsReporter().reportError(error);

  expect(mockRecordError).toHaveBeenCalledWith('crashlytics-instance', error);
});

it('drops the report when Firebase is not linked', () => {
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValueOnce(null);

  createCrashlyticsReporter().reportError(new Error('render failed'));

  expect(readAppLog()).toContain('Crash report dropped');
});
