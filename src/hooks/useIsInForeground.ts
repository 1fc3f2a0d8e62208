import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

function subscribeToFocusState(listener: () => void): () => void {
  return focusManager.subscribe(listener);
}

export function useIsInForeground(): boolean {
  return useSyncExternalStore(subscribeToFocusState, () => focusManager.isFocused());
}
