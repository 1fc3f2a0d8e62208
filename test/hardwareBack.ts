import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

interface HardwareBack {
  /** Calls the newest listener first, until one returns true. Resolves to whether one did. */
  pressBack: () => Promise<boolean>;
}

/** Replaces Android's back button. Call it before rendering. */
export function stubHardwareBack(): HardwareBack {
  const listeners = new Set<BackListener>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return {
    pressBack: () =>
      act(() =>
        Promise.resolve(
          [...listeners]
            .toReversed()
            .some((listener) => listener({ type: 'hardwareBackPress', timeStamp: 0 })),
        ),
      ),
  };
}
