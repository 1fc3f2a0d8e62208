import { getStringAsync } from 'expo-clipboard';
import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { MAX_FONT_SCALE, useTheme } from '../../theme';
import { mergeClassNames } from '../../utils/mergeClassNames';
import { Button } from './Button';
import { FieldMessage, type FieldMessageTone } from './FieldMessage';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface BaseTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A frameless TextInput in the theme's font and colors. */
export function BaseTextInput({ className, ...inputProps }: BaseTextInputProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  return (
    <TextInput
      cursorColor={colors.accent}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      // iOS derives the caret from it. Android would draw an opaque highlight in it.
      selectionColor={Platform.select({ ios: colors.accent })}
      selectionHandleColor={colors.accent}
      // A line height would shift single-line text off center on iOS.
      className={mergeClassNames('min-w-0 flex-1 font-light text-[16px] text-text', className)}
      {...inputProps}
    />
  );
}

export interface TextFieldProps extends BaseTextInputProps {
  label?: string;
  error?: string;
  hint?: string;
  hintTone?: FieldMessageTone;
  /** Shows a counter. Longer text is not cut off, so that a paste loses nothing. */
  characterLimit?: number;
  /** Masks the text and adds a button that reveals it. */
  isPassword?: boolean;
  /** Adds a button that replaces the value with the trimmed clipboard text. */
  hasPasteButton?: boolean;
}

export function TextField({
  label,
  error,
  hint,
  hintTone = 'muted',
  characterLimit,
  isPassword = false,
  hasPasteButton = false,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation('ui');
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const message = error ?? hint;
  const isVerbatim = isPassword || hasPasteButton;

  async function pasteClipboardText(): Promise<void> {
    const clipboardText = (await getStringAsync()).trim();
    if (clipboardText !== '') inputProps.onChangeText?.(clipboardText);
  }

  return (
    <View className={mergeClassNames('gap-2', className)}>
      {label !== undefined && <Text variant="label">{label}</Text>}
      <View
        className={mergeClassNames(
          'min-h-12 flex-row items-center rounded-xl bg-elevated',
          isFocused ? 'border-2 border-accent' : 'border border-border p-px',
          error !== undefined && 'border-danger',
          inputProps.editable === false && 'bg-surface',
        )}
      >
        <BaseTextInput
          accessibilityLabel={label}
          autoCapitalize={isVerbatim ? 'none' : 'sentences'}
          autoCorrect={!isVerbatim}
          secureTextEntry={isPassword && !isRevealed}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={mergeClassNames(
            'min-h-11 px-3.5 py-2',
            inputProps.multiline && 'max-h-64 min-h-32 py-3 leading-[22px]',
          )}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            iconSize={20}
            tone="muted"
            accessibilityLabel={isRevealed ? t('hideText') : t('showText')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {hasPasteButton && (
          <Button
            variant="link"
            size="small"
            label={t('paste')}
            onPress={pasteClipboardText}
            className="min-h-11 pr-3.5"
          />
        )}
      </View>
      {(message !== undefined || characterLimit !== undefined) && (
        <View className="flex-row gap-3">
          {message !== undefined && (
            <FieldMessage message={message} tone={error === undefined ? hintTone : 'danger'} />
          )}
          {characterLimit !== undefined && (
            <CharacterCounter
              characterCount={inputProps.value?.length ?? 0}
              limit={characterLimit}
            />
          )}
        </View>
      )}
    </View>
  );
}

interface CharacterCounterProps {
  characterCount: number;
  limit: number;
}

function CharacterCounter({ characterCount, limit }: CharacterCounterProps): ReactElement {
  const { formatNumber } = useFormatters();
  return (
    <Text
      variant="caption"
      tone={characterCount > limit ? 'danger' : 'muted'}
      className="ml-auto shrink-0"
    >
      {`${formatNumber(characterCount)} / ${formatNumber(limit)}`}
    </Text>
  );
}
