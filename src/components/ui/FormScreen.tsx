import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';

import { mergeClassNames } from '../../utils/mergeClassNames';
import { Screen, useScreenBottomOffset, type ScreenProps } from './Screen';

/** Space kept under the caret, so that three lines of the field's error message stay visible. */
const CARET_MARGIN = 72;

interface FormBodyProps extends PropsWithChildren {
  /** Stays at the bottom of the screen, and above the keyboard while that is open. */
  footer?: ReactNode;
  /** Classes of the scrolling content, which has the screen margin and a 20-point gap. */
  className?: string;
}

/** Scrolling content that keeps the focused field above the keyboard and the footer. */
export function FormBody({ footer, className, children }: FormBodyProps): ReactElement {
  const bottomOffset = useScreenBottomOffset();
  const [footerHeight, setFooterHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isScrollable = isKeyboardVisible || Math.round(contentHeight - viewportHeight) > 0;
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={(footer ? footerHeight : 0) + CARET_MARGIN}
        keyboardShouldPersistTaps="handled"
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        style={{ flex: 1 }}
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View className={mergeClassNames('grow gap-5 p-4', className)}>{children}</View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomOffset }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            className={mergeClassNames(
              'gap-2.5 border-t bg-background px-4 py-3',
              isScrollable ? 'border-border' : 'border-transparent',
            )}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

export function FormScreen({
  header,
  testID,
  ...bodyProps
}: ScreenProps & FormBodyProps): ReactElement {
  return (
    <Screen header={header} testID={testID}>
      <FormBody {...bodyProps} />
    </Screen>
  );
}
