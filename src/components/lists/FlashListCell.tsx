import { useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

interface FlashListCellProps extends Pick<ViewProps, 'style' | 'onLayout' | 'children'> {
  ref?: Ref<View>;
}

/**
 * The CellRendererComponent of a FlashList whose data can shrink. FlashList 2 throws if a layout
 * event reaches the handler of an index that no longer exists, so a late event goes to the cell's
 * current handler, or nowhere after unmounting: https://github.com/Shopify/flash-list/issues/2291
 */
export function FlashListCell({
  ref,
  style,
  onLayout,
  children,
}: FlashListCellProps): ReactElement {
  const layoutHandlerRef = useRef(onLayout);
  useLayoutEffect(() => {
    layoutHandlerRef.current = onLayout;
    return () => {
      layoutHandlerRef.current = undefined;
    };
  }, [onLayout]);

  return (
    <View ref={ref} style={style} onLayout={(event) => layoutHandlerRef.current?.(event)}>
      {children}
    </View>
  );
}
