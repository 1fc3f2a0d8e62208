import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import {
  useContext,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHardwareBack } from '../../hooks/useHardwareBack';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '../../theme';
import { mergeClassNames } from '../../utils/mergeClassNames';
import { useRegisterOpenSheet } from './SheetProvider';
import { Text } from './Text';

/** The part of the backdrop that stays visible above the tallest sheet. */
const MIN_BACKDROP_HEIGHT = 48;
const HANDLE_HEIGHT = 24;

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation('ui');
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.45}
      accessibilityLabel={t('close')}
      accessibilityHint={t('closeSheetHint')}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={style} className="rounded-t-3xl bg-elevated" />;
}

function SheetHandle(): ReactElement {
  return (
    <View className="items-center justify-center" style={{ height: HANDLE_HEIGHT }}>
      <View className="h-1 w-9 rounded-full bg-border" />
    </View>
  );
}

interface OpenSheetProps extends PropsWithChildren {
  /** Called when the user dismisses the sheet. It must set `isOpen` to false. */
  onClose: () => void;
  title?: string;
  description?: string;
  /** Names a sheet that has no `title`. */
  accessibilityLabel?: string;
  /** Stays at the bottom while the content scrolls. */
  footer?: ReactNode;
  className?: string;
}

function OpenSheet({
  onClose,
  title,
  description,
  accessibilityLabel = title,
  footer,
  className,
  children,
}: OpenSheetProps): ReactElement {
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const navigation = useContext(NavigationContext);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const maxSheetHeight = height - insets.top - MIN_BACKDROP_HEIGHT;
  const isScrollable = HANDLE_HEIGHT + contentHeight > maxSheetHeight;

  useHardwareBack(onClose);
  useRegisterOpenSheet();

  // A sheet is drawn above the navigator, so it would cover a screen that a notification opens.
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);

  useEffect(() => {
    isMountedRef.current = true;
    Keyboard.dismiss();
    modalRef.current?.present();
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  // An unmounted BottomSheetModal animates out and then calls onDismiss, by which time the
  // parent may have opened another sheet.
  function handleDismiss(): void {
    if (isMountedRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // The default groups the whole sheet into one element, which hides its controls from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      maxDynamicContentSize={maxSheetHeight}
      onDismiss={handleDismiss}
      stackBehavior="push"
      style={{ marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }}
    >
      <View
        role="dialog"
        // React Native's View does not map aria-modal to this prop.
        accessibilityViewIsModal
        aria-label={accessibilityLabel}
        onAccessibilityEscape={onClose}
        className="flex-1"
      >
        <BottomSheetScrollView
          onContentSizeChange={(_width, newHeight) => setContentHeight(newHeight)}
        >
          <View className={mergeClassNames('gap-3 px-5 pb-4 pt-1.5', className)}>
            {title !== undefined && (
              <View className="gap-1">
                <Text accessibilityRole="header" variant="subheading">
                  {title}
                </Text>
                {description !== undefined && (
                  <Text variant="secondary" tone="muted">
                    {description}
                  </Text>
                )}
              </View>
            )}
            {children}
          </View>
          <View style={{ height: footer ? footerHeight : insets.bottom }} />
        </BottomSheetScrollView>
        {footer ? (
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            className={mergeClassNames(
              'absolute bottom-0 w-full gap-2.5 border-t bg-elevated px-5 pt-2.5',
              isScrollable ? 'border-border' : 'border-transparent',
            )}
            style={{ paddingBottom: insets.bottom + SCREEN_MARGIN }}
          >
            {footer}
          </View>
        ) : null}
      </View>
    </BottomSheetModal>
  );
}

interface SheetProps extends OpenSheetProps {
  isOpen: boolean;
}

/** A bottom sheet as tall as its content, which scrolls when it exceeds the screen. */
export function Sheet({ isOpen, ...sheetProps }: SheetProps): ReactElement | null {
  return isOpen ? <OpenSheet {...sheetProps} /> : null;
}
