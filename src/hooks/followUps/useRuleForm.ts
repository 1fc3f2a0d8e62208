import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type {
  CreateFollowUpRuleRequest,
  FollowUpOptions,
  FollowUpRule,
  FollowUpTrigger,
  ReplyLanguage,
} from '../../api/generated';
import { zFollowUpRule } from '../../api/generated/zod.gen';
import {
  getPreset,
  type RuleContent,
  type TemplateFieldName,
} from '../../components/followUps/triggers';
import { showToast, useUnsavedChangesGuard } from '../../components/ui';
import { useCurrentUser } from '../useCurrentUser';
import { useFormSubmit, type FormSubmit } from '../useFormSubmit';
import { useRequestApproval } from './useApproval';
import { useCreateRule, useUpdateRule } from './useFollowUpSetup';

const ruleContentSchema = zFollowUpRule.omit({ id: true, enabled: true });

export interface RuleFormSetup {
  options: FollowUpOptions;
  /** The rule to edit. Without it the form starts from the preset of `initialTrigger`. */
  initialRule?: FollowUpRule;
  initialTrigger: FollowUpTrigger;
}

interface RuleFormState {
  control: Control<RuleContent>;
  /** The rule as the server has it. Undefined until a new rule is first saved. */
  savedRule: FollowUpRule | undefined;
  areTextsSaved: boolean;
  /** Saves the rule and closes the screen. */
  submission: FormSubmit;
  /** Saves the rule and submits its texts to WhatsApp. */
  requestApproval: () => void;
  isRequestingApproval: boolean;
  changeTrigger: (trigger: FollowUpTrigger) => void;
  leaveScreen: () => void;
}

export function useRuleForm({
  options,
  initialRule,
  initialTrigger,
}: RuleFormSetup): RuleFormState {
  const { t } = useTranslation('followUps');
  const { defaultLanguage } = useCurrentUser().business;
  const { mutateAsync: createRule } = useCreateRule();
  const { mutateAsync: updateRule } = useUpdateRule();
  const approvalMutation = useRequestApproval();
  const isNewRule = initialRule === undefined;
  const [savedRule, setSavedRule] = useState(initialRule);

  const form = useForm<RuleContent>({
    resolver: zodResolver(ruleContentSchema),
    defaultValues: initialRule ?? getPreset(options, initialTrigger, defaultLanguage),
  });
  const [template, translations] = useWatch({
    control: form.control,
    name: ['template', 'translations'],
  });
  const { leaveScreen } = useUnsavedChangesGuard(form.formState.isDirty);

  async function saveRule(content: CreateFollowUpRuleRequest): Promise<FollowUpRule> {
    const rule = savedRule
      ? await updateRule({ id: savedRule.id, ...content })
      : await createRule(content);
    setSavedRule(rule);
    form.reset(rule);
    return rule;
  }

  const submission = useFormSubmit(form, async (content) => {
    await saveRule(isNewRule ? { ...content, enabled: true } : content);
    showToast(t('editor.saved'));
    leaveScreen();
  });

  const approvalSubmission = useFormSubmit(form, async (content) => {
    // A new rule stays off until the owner presses "Save and turn on".
    const rule = await saveRule(isNewRule ? { ...content, enabled: false } : content);
    await approvalMutation.mutateAsync(rule);
    showToast(t('approval.requested'));
  });

  /** An unedited preset is replaced by the next trigger's. The owner's own values stay. */
  function changeTrigger(nextTrigger: FollowUpTrigger): void {
    const { trigger, hours } = form.getValues();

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

  return {
    control: form.control,
    savedRule,
    areTextsSaved:
      savedRule?.template === template &&
      JSON.stringify(savedRule.translations) === JSON.stringify(translations),
    submission,
    requestApproval: approvalSubmission.submitForm,
    isRequestingApproval: approvalMutation.isPending,
    changeTrigger,
    leaveScreen,
  };
}
