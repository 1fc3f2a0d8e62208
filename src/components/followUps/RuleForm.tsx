import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type {
  CreateFollowUpRuleRequest,
  FollowUpOptions,
  FollowUpRule,
  FollowUpTrigger,
  ReplyLanguage,
} from '../../api/generated';
import { zFollowUpRule } from '../../api/generated/zod.gen';
import { useRequestApproval } from '../../hooks/followUps/useApproval';
import { useCreateRule, useUpdateRule } from '../../hooks/followUps/useFollowUpSetup';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import {
  Chip,
  ChipRow,
  FormScreen,
  OfflineBanner,
  ScreenHeader,
  Section,
  showToast,
  SubmitButton,
  useUnsavedChangesGuard,
} from '../ui';
import { ApprovalNotice, WindowNotice } from './ChannelNotices';
import { DeleteRuleButton } from './DeleteRuleButton';
import { HoursField } from './HoursField';
import { TemplateEditor, type TemplateFieldName } from './TemplateEditor';
import { Translations } from './Translations';
import { getPreset, TRIGGERS, type RuleContent } from './triggers';

const ruleContentSchema = zFollowUpRule.omit({ id: true, enabled: true });

interface RuleFormProps {
  options: FollowUpOptions;
  /** The rule to edit. Without it the form starts from the preset of `initialTrigger`. */
  initialRule?: FollowUpRule;
  initialTrigger: FollowUpTrigger;
}

export function RuleForm({ options, initialRule, initialTrigger }: RuleFormProps): ReactElement {
  const { t } = useTranslation(['followUps', 'common']);
  const { defaultLanguage } = useCurrentUser().business;
  const { mutateAsync: createRule } = useCreateRule();
  const { mutateAsync: updateRule } = useUpdateRule();
  const { mutateAsync: requestApproval, isPending: isRequestingApproval } = useRequestApproval();
  const isNewRule = initialRule === undefined;
  const [savedRule, setSavedRule] = useState(initialRule);

  const form = useForm<RuleContent>({
    resolver: zodResolver(ruleContentSchema),
    defaultValues: initialRule ?? getPreset(options, initialTrigger, defaultLanguage),
  });
  const { control } = form;
  const [trigger, hours, template, translations] = useWatch({
    control,
    name: ['trigger', 'hours', 'template', 'translations'],
  });
  const { leaveScreen } = useUnsavedChangesGuard(form.formState.isDirty);
  const areTextsSaved =
    savedRule?.template === template &&
    JSON.stringify(savedRule.translations) === JSON.stringify(translations);
  const templateChannel = options.limitedChannels.find((channel) => channel.supportsTemplates);
  const windowOnlyChannels = options.limitedChannels.filter(
    (channel) => !channel.supportsTemplates,
  );

  async function saveRule(content: CreateFollowUpRuleRequest): Promise<FollowUpRule> {
    const result = savedRule
      ? await updateRule({ id: savedRule.id, ...content })
      : await createRule(content);
    setSavedRule(result);
    form.reset(result);
    return result;
  }

  const saving = useFormSubmit(form, async (content) => {
    await saveRule(isNewRule ? { ...content, enabled: true } : content);
    showToast(t('editor.saved'));
    leaveScreen();
  });
  const approvalRequest = useFormSubmit(form, async (content) => {
    // A new rule stays off until the owner presses "Save and turn on".
    await requestApproval(await saveRule(isNewRule ? { ...content, enabled: false } : content));
    showToast(t('approval.requested'));
  });

  /** An unedited preset is replaced by the next trigger's. The owner's own values stay. */
  function changeTrigger(nextTrigger: FollowUpTrigger): void {
    function replacePresetText(name: TemplateFieldName, language: ReplyLanguage): void {
      if (form.getValues(name) === getPreset(options, trigger, language).template) {
        form.setValue(name, getPreset(options, nextTrigger, language).template);
      }
    }

    replacePresetText('template', defaultLanguage);
    translations.forEach(({ language }, index) =>
      replacePresetText(`translations.${index}.template`, language),
    );
    if (isNewRule && hours === options.triggers[trigger].presetHours) {
      form.setValue('hours', options.triggers[nextTrigger].presetHours);
    }
    form.setValue('trigger', nextTrigger, { shouldDirty: true });
    form.clearErrors();
  }

  return (
    <FormScreen
      className="gap-4"
      header={
        <>
          <ScreenHeader
            leading="close"
            title={t(`triggers.${trigger}.name`)}
            trailing={
              savedRule && <DeleteRuleButton ruleId={savedRule.id} onDeleted={leaveScreen} />
            }
          />
          <OfflineBanner message={t('offline')} />
        </>
      }
      footer={
        <SubmitButton
          label={isNewRule ? t('editor.create') : t('common:actions.save')}
          submission={saving}
        />
      }
    >
      <Section label={t('editor.when')} className="gap-2">
        <ChipRow wraps>
          {TRIGGERS.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={t(`triggers.${option}.choice`)}
              isSelected={option === trigger}
              onPress={() => changeTrigger(option)}
            />
          ))}
        </ChipRow>
        <HoursField control={control} />
      </Section>
      <TemplateEditor
        control={control}
        name="template"
        label={t('editor.message')}
        language={defaultLanguage}
        variables={options.triggers[trigger].variables}
      />
      {templateChannel && (
        <ApprovalNotice
          channel={templateChannel}
          rule={areTextsSaved ? savedRule : undefined}
          isRequesting={isRequestingApproval}
          onRequest={approvalRequest.submitForm}
        />
      )}
      {windowOnlyChannels.length > 0 && (
        <WindowNotice channels={windowOnlyChannels} trigger={trigger} hours={hours} />
      )}
      <Translations control={control} options={options} />
    </FormScreen>
  );
}
