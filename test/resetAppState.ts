import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, notifyManager, onlineManager } from '@tanstack/react-query';
import { act, cleanupAsync, configure } from '@testing-library/react-native';
import { toast } from 'sonner-native';

import { httpClient, setServerUrl } from '../src/api/client';
import { queryClient } from '../src/api/queryClient';
import { i18n } from '../src/i18n';
import { useDraftsStore } from '../src/stores/draftsStore';
import { useOutboxStore } from '../src/stores/outboxStore';
import { setPendingInvitationCode } from '../src/stores/pendingInvitationStore';
import { usePreferencesStore } from '../src/stores/preferencesStore';
import { endSession } from '../src/stores/sessionStore';
import { clearAppLog } from '../src/utils/appLog';
import { fakeServer, handleRequest, TEST_SERVER_URL } from './fakeServer';

/** React's global flag. The testing library clears it while it waits. */
declare const IS_REACT_ACT_ENVIRONMENT: boolean;

configure({ asyncUtilTimeout: 15_000 });

httpClient.defaults.adapter = handleRequest;
setServerUrl(TEST_SERVER_URL);

// A finite gcTime starts a timer that keeps Jest from exiting.
queryClient.setDefaultOptions({
  queries: { ...queryClient.getDefaultOptions().queries, gcTime: Infinity },
  mutations: { ...queryClient.getDefaultOptions().mutations, gcTime: Infinity },
});

// TanStack Query notifies components from a timer, which fires during waitFor() or an async act().
// In the second case another act() would end the open scope early, and later updates would warn.
notifyManager.setNotifyFunction((notify) => (IS_REACT_ACT_ENVIRONMENT ? notify() : act(notify)));

afterEach(async () => {
  await cleanupAsync();
  jest.useRealTimers();
  // Toasts are global state, so the next test's Toaster would show them.
  toast.dismiss();
  endSession();
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  useDraftsStore.setState(useDraftsStore.getInitialState());
  useOutboxStore.setState(useOutboxStore.getInitialState());
  setPendingInvitationCode(null);
  queryClient.clear();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  fakeServer.reset();
  clearAppLog();
  await i18n.changeLanguage('en');
  await AsyncStorage.clear();
});
