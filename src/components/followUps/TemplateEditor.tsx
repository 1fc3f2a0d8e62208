import { addDays, format } from 'date-fns';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FollowUpVariable, ReplyLanguage } from '../../api/generated';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { createDateFormatters } from '../../utils/dateFormatters';
import { fillTemplate, insertVariable, type TextSelection } from '../../utils/followUpTemplate';
import { Bubble, Chip, ChipRow, Section } from '../ui';
import { TemplateField } from './TemplateField';
import type { RuleContent, TemplateFieldName } from './triggers';

interface TemplateEditorProps {
  control: Control<RuleContent>;
  name: TemplateFieldName;
  label: string;
  language: ReplyLanguage;
  variables: FollowUpVariable[];
  trailing?: ReactNode;
}

function useExampleValues(language: ReplyLanguage): Record<FollowUpVariable, string> {
  const { t } = useTranslation('followUps');
  const { name, business } = useCurrentUser();
  const { formatDate, formatTimeOfDay } = useMemo(
    () => createDateFormatters({ locale: language }),
    [language],
  );
  return {
    customer: 'Sofia',
    business: business.name,
    service: t('editor.exampleService'),
    specialist: name,
    date: formatDate(format(addDays(new Date(), 1), 'yyyy-MM-dd'), 'long'),
    time: formatTimeOfDay('15:30'),
  };
}

/** One text of a rule, with its variable buttons and a preview. */
export function TemplateEditor({
  control,
  name,
  label,
  language,
  variables,
  trailing,
}: TemplateEditorProps): ReactElement {
  const { t } = useTranslation('followUps');
  const {
    field: { ref, value: template, onChange },
    fieldState,
  } = useController({ control, name });
  const [selection, setSelection] = useState<TextSelection>();
  const exampleValues = useExampleValues(language);
  const previewText = fillTemplate(
    template,
    new Map(variables.map((variable) => [variable, exampleValues[variable]])),
  ).trim();

  function addVariable(variable: FollowUpVariable): void {
    const result = insertVariable(
      template,
      selection ?? { start: template.length, end: template.length },
      variable,
    );
    onChange(result.template);
    setSelection({ start: result.caretIndex, end: result.caretIndex });
  }

  return (
    <>
      <Section label={label} trailing={trailing} className="gap-2">
        <TemplateField
          ref={ref}
          value={template}
          onChangeText={onChange}
          error={fieldState.error?.message}
          accessibilityLabel={label}
          onSelectionChange={(event) => setSelection(event.nativeEvent.selection)}
        />
        <ChipRow>
          {variables.map((variable) => (
            <Chip
              key={variable}
              icon="add"
              label={t(`variables.${variable}`)}
              accessibilityLabel={t('editor.insertVariable', { name: t(`variables.${variable}`) })}
              onPress={() => addVariable(variable)}
            />
          ))}
        </ChipRow>
      </Section>
      {previewText !== '' && (
        <Section label={t('editor.preview')}>
          <View className="items-start">
            <Bubble sender="customer" text={previewText} testID="template-preview" />
          </View>
        </Section>
      )}
    </>
  );
}
