import { useState, type ReactElement } from 'react';
import { useFieldArray, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FollowUpOptions, ReplyLanguage } from '../../api/generated';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useLanguageOptions } from '../../hooks/useLanguageOptions';
import { Button, PickerSheet } from '../ui';
import { TemplateEditor } from './TemplateEditor';
import { getPreset, type RuleContent } from './triggers';

interface TranslationsProps {
  control: Control<RuleContent>;
  options: FollowUpOptions;
}

/** The rule's texts for customers who write in another allowed language. */
export function Translations({ control, options }: TranslationsProps): ReactElement {
  const { t } = useTranslation(['followUps', 'ui']);
  const { defaultLanguage } = useCurrentUser().business;
  const trigger = useWatch({ control, name: 'trigger' });
  const { fields, append, remove } = useFieldArray({ control, name: 'translations' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const usedLanguages = [defaultLanguage, ...fields.map(({ language }) => language)];
  const unusedLanguageOptions = useLanguageOptions().filter(
    ({ value }) => options.languages.includes(value) && !usedLanguages.includes(value),
  );

  function addTranslation(language: ReplyLanguage): void {
    append(
      { language, template: getPreset(options, trigger, language).template },
      { shouldFocus: false },
    );
  }

  return (
    <>
      {fields.map(({ id, language }, index) => (
        <TemplateEditor
          key={id}
          control={control}
          name={`translations.${index}.template`}
          label={t('editor.translation', { language: t(`ui:languages.${language}`) })}
          language={language}
          variables={options.triggers[trigger].variables}
          trailing={
            <Button
              variant="link"
              size="small"
              tone="danger"
              label={t('editor.removeTranslation')}
              onPress={() => remove(index)}
            />
          }
        />
      ))}
      {unusedLanguageOptions.length > 0 && (
        <Button
          variant="secondary"
          icon="language-outline"
          label={t('editor.addTranslation')}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      <PickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('editor.addTranslation')}
        options={unusedLanguageOptions}
        value={null}
        onChange={addTranslation}
      />
    </>
  );
}
