import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH } from '../../theme';
import { mergeClassNames } from '../../utils/mergeClassNames';

/** Returns the distance from a Screen's content to the window's bottom edge, for keyboard offsets. */
export function useScreenBottomOffset(): number {
  const insets = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) ?? insets.bottom;
}

export interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  className?: string;
  testID?: string;
}

/** The root of every screen: background, safe areas and the maximum content width. */
export function Screen({ header, className, testID, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <View
      testID={testID}
      className="flex-1 items-center bg-background"
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: hasTabBar ? 0 : insets.bottom,
      }}
    >
      <View className="w-full flex-1" style={{ maxWidth: MAX_CONTENT_WIDTH }}>
        {header}
        <View className={mergeClassNames('flex-1', className)}>{children}</View>
      </View>
    </View>
  );
}
