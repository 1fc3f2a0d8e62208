import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '../../utils/mergeClassNames';
import { BaseTextInput, FieldMessage, type BaseTextInputProps } from '../ui';
import { TemplateText } from './TemplateText';

interface TemplateFieldProps extends Omit<BaseTextInputProps, 'onFocus' | 'onBlur'> {
  value: string;
  error: string | undefined;
}

/** A highlighted copy of the text sets the field's height, and covers the input until it has focus. */
export function TemplateField({ error, ...inputProps }: TemplateFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <>
      <View
        className={mergeClassNames(
          'overflow-hidden rounded-xl bg-elevated',
          isFocused ? 'border-2 border-accent' : 'border border-border p-px',
          error !== undefined && 'border-danger',
        )}
      >
        <BaseTextInput
          multiline
          textAlignVertical="top"
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className="absolute bottom-0 left-0 right-0 top-0 px-3.5 py-3 leading-[22px]"
          {...inputProps}
        />
        <View
          aria-hidden
          className="min-h-[68px] bg-elevated px-3.5 py-3"
          style={{ pointerEvents: 'none', opacity: isFocused ? 0 : 1 }}
        >
          {/* The space gives a trailing line break its own line. */}
          <TemplateText template={`${inputProps.value} `} />
        </View>
      </View>
      {error !== undefined && <FieldMessage tone="danger" message={error} />}
    </>
  );
}
