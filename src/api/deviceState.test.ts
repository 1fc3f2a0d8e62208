import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { AppState, type AppStateStatus } from 'react-native';

import { trackDeviceState } from './deviceState';

const addAppStateListener = jest.spyOn(AppState, 'addEventListener');

function emitAppState(status: AppStateStatus): void {
  addAppStateListener.mock.lastCall?.[1](status);
}

beforeEach(() => {
  jest.mocked(NetInfo.refresh).mockClear();
  trackDeviceState();
});

it('loses focus in the background', () => {
  emitAppState('background');

  expect(focusManager.isFocused()).toBe(false);
});

it('keeps focus under an iOS system prompt', () => {
  emitAppState('inactive');

  expect(focusManager.isFocused()).toBe(true);
});

it('reads the connectivity again on a return to the foreground', () => {
  emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
