import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { mergeClassNames } from '../../utils/mergeClassNames';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { BaseTextInput, type BaseTextInputProps } from './TextField';

interface SearchFieldProps extends BaseTextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
}

export function SearchField({ className, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation('ui');
  return (
    <View
      className={mergeClassNames('flex-row items-center rounded-full bg-surface pl-4', className)}
    >
      <Icon name="search-outline" size={18} tone="muted" />
      <BaseTextInput
        accessibilityLabel={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-11 px-2 py-2 font-normal text-[15px]"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          iconSize={18}
          tone="muted"
          accessibilityLabel={t('clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
