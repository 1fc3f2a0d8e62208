import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

const useOpenSheetCount = create(() => 0);

/** Hides the screens from screen readers while the calling sheet is mounted. */
export function useRegisterOpenSheet(): void {
  useEffect(() => {
    useOpenSheetCount.setState((count) => count + 1);
    return () => useOpenSheetCount.setState((count) => count - 1);
  }, []);
}

/** Sheets share the app's window, so TalkBack would otherwise reach the screen under them. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const hasOpenSheet = useOpenSheetCount() > 0;
  return (
    <BottomSheetModalProvider>
      <View
        accessibilityElementsHidden={hasOpenSheet}
        importantForAccessibility={hasOpenSheet ? 'no-hide-descendants' : 'auto'}
        // A flattened view would be created on each opening, which reattaches every native screen.
        collapsable={false}
        className="flex-1"
      >
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}
