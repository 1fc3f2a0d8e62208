import {
  createContext,
  useCallback,
  useContext,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, ScrollView, View } from 'react-native';

import { ThemeScope } from '../../theme';
import { Button } from './Button';
import { Text } from './Text';

interface ConfirmOptions {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type RequestConfirmation = (options: ConfirmOptions) => Promise<boolean>;

interface ConfirmDialogProps extends ConfirmOptions {
  onResult: (isConfirmed: boolean) => void;
}

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onResult,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => onResult(false)}
    >
      <ThemeScope>
        <ScrollView
          className="bg-black/50"
          contentContainerClassName="grow items-center justify-center p-6"
          bounces={false}
        >
          <View
            testID="confirm-dialog"
            onAccessibilityEscape={() => onResult(false)}
            className="w-full max-w-sm gap-2 rounded-3xl bg-elevated p-6"
          >
            <Text accessibilityRole="header" variant="subheading">
              {title}
            </Text>
            <Text variant="bubble" tone="muted" className="mb-3">
              {message}
            </Text>
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => onResult(true)}
            />
            <Button
              variant="secondary"
              label={cancelLabel ?? t('actions.cancel')}
              onPress={() => onResult(false)}
            />
          </View>
        </ScrollView>
      </ThemeScope>
    </Modal>
  );
}

const ConfirmContext = createContext<RequestConfirmation | null>(null);

export function ConfirmProvider({ children }: PropsWithChildren): ReactElement {
  const [dialogProps, setDialogProps] = useState<ConfirmDialogProps | null>(null);

  const requestConfirmation = useCallback<RequestConfirmation>(
    (options) =>
      new Promise((resolve) => {
        // The keyboard would cover the dialog's buttons.
        Keyboard.dismiss();
        setDialogProps({
          ...options,
          onResult: (isConfirmed) => {
            setDialogProps(null);
            resolve(isConfirmed);
          },
        });
      }),
    [],
  );

  return (
    <ConfirmContext.Provider value={requestConfirmation}>
      {children}
      {dialogProps && <ConfirmDialog {...dialogProps} />}
    </ConfirmContext.Provider>
  );
}

/** Returns a function that shows a dialog and resolves to whether the user confirmed. */
export function useConfirm(): RequestConfirmation {
  const requestConfirmation = useContext(ConfirmContext);
  if (!requestConfirmation) throw new Error('useConfirm requires an OverlayProvider ancestor');
  return requestConfirmation;
}
