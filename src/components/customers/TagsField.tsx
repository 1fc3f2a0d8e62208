import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Chip, ChipRow, FormTextField } from '../ui';
import { appendTag, MAX_TAG_COUNT, MAX_TAG_LENGTH, type CustomerFormValues } from './customerForm';

/** Edits `tags` of the enclosing form. The text not yet added is its `newTag`. */
export function TagsField(): ReactElement {
  const { t } = useTranslation('customers');
  const { control, setValue } = useFormContext<CustomerFormValues>();
  const [tags, newTag] = useWatch({ control, name: ['tags', 'newTag'] });
  // One row fits between the field and the keyboard, so it scrolls and starts with the newest tag.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const tagsNewestFirst = [...tags].reverse();

  function addTag(): void {
    setValue('tags', appendTag(tags, newTag), { shouldDirty: true });
    setValue('newTag', '', { shouldDirty: true });
  }

  function removeTag(removedTag: string): void {
    setValue(
      'tags',
      tags.filter((tag) => tag !== removedTag),
      { shouldDirty: true },
    );
  }

  return (
    <View className="gap-1">
      <FormTextField
        control={control}
        name="newTag"
        label={t('fields.tags')}
        placeholder={t('fields.tagsPlaceholder')}
        maxLength={MAX_TAG_LENGTH}
        editable={tags.length < MAX_TAG_COUNT}
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={addTag}
      />
      <ChipRow wraps={!isKeyboardVisible}>
        {newTag.trim() !== '' && (
          <Chip
            isSelected
            icon="add"
            label={t('fields.addTag', { tag: newTag.trim() })}
            onPress={addTag}
          />
        )}
        {tagsNewestFirst.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            trailingIcon="close"
            accessibilityLabel={t('fields.removeTag', { tag })}
            onPress={() => removeTag(tag)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
