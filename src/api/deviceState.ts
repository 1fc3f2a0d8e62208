import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Feeds the phone's connectivity and foreground state to TanStack Query. */
export function trackDeviceState(): void {
  // NetInfo's reachability check polls a Google host. Only `isConnected` is used here.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) => setOnline(state.isConnected !== false)),
  );

  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (status) => {
      setFocused(status !== 'background');
      // iOS does not report a change of network that happened while the app was in the background.
      if (status === 'active') void NetInfo.refresh();
    });
    return () => subscription.remove();
  });
}
