import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { triggerHaptic } from '../../utils/haptics';
import { mergeClassNames } from '../../utils/mergeClassNames';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { BaseTextInput, type BaseTextInputProps } from './TextField';

interface ComposerProps extends BaseTextInputProps {
  value: string;
  placeholder: string;
  onSend: () => unknown;
  /** Defaults to whether `value` has text. */
  canSend?: boolean;
  /** IconButtons between the text and the send button. */
  actions?: ReactNode;
}

/** The pill-shaped message input with its round send button. It grows to five lines. */
export function Composer({
  value,
  onSend,
  canSend = value.trim() !== '',
  actions,
  className,
  ...inputProps
}: ComposerProps): ReactElement {
  const { t } = useTranslation('ui');
  const [isFocused, setIsFocused] = useState(false);

  function sendMessage(): void {
    triggerHaptic('light');
    onSend();
  }

  return (
    <View
      className={mergeClassNames(
        'flex-row items-end rounded-[26px] border-2 bg-background py-0.5 pl-[18px] pr-0.5',
        isFocused ? 'border-accent' : 'border-border',
        className,
      )}
    >
      <View className="max-h-[132px] flex-1 overflow-hidden">
        {/* This invisible copy sets the height, which then also follows a value set from code. */}
        <Text
          aria-hidden
          numberOfLines={5}
          // On Android this is TextInput's default, but not Text's.
          textBreakStrategy="simple"
          className="py-[11px] opacity-0"
        >{`${value}\u200B`}</Text>
        <BaseTextInput
          multiline
          value={value}
          accessibilityLabel={inputProps.placeholder}
          textAlignVertical="top"
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className="absolute h-full w-full px-0 py-[11px] leading-[22px]"
          {...inputProps}
        />
      </View>
      {actions}
      <IconButton
        icon="arrow-up"
        variant={canSend ? 'inverse' : 'surface'}
        tone={canSend ? 'onInverse' : 'muted'}
        accessibilityLabel={t('send')}
        disabled={!canSend}
        onPress={sendMessage}
        className="opacity-100"
      />
    </View>
  );
}
