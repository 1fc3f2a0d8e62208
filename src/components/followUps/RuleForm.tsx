import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRuleForm, type RuleFormSetup } from '../../hooks/followUps/useRuleForm';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import {
  Chip,
  ChipRow,
  FormScreen,
  OfflineBanner,
  ScreenHeader,
  Section,
  SubmitButton,
} from '../ui';
import { ApprovalNotice, WindowNotice } from './ChannelNotices';
import { DeleteRuleButton } from './DeleteRuleButton';
import { HoursField } from './HoursField';
import { TemplateEditor } from './TemplateEditor';
import { Translations } from './Translations';
import { TRIGGERS } from './triggers';

export function RuleForm(setup: RuleFormSetup): ReactElement {
  const { options, initialRule } = setup;
  const { t } = useTranslation(['followUps', 'common']);
  const { defaultLanguage } = useCurrentUser().business;
  const {
    control,
    savedRule,
    areTextsSaved,
    submission,
    requestApproval,
    isRequestingApproval,
    changeTrigger,
    leaveScreen,
  } = useRuleForm(setup);
  const [trigger, hours] = useWatch({ control, name: ['trigger', 'hours'] });
  const templateChannel = options.limitedChannels.find((channel) => channel.supportsTemplates);
  const windowOnlyChannels = options.limitedChannels.filter(
    (channel) => !channel.supportsTemplates,
  );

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
          label={initialRule ? t('common:actions.save') : t('editor.create')}
          submission={submission}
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
          onRequest={requestApproval}
        />
      )}
      {windowOnlyChannels.length > 0 && (
        <WindowNotice channels={windowOnlyChannels} trigger={trigger} hours={hours} />
      )}
      <Translations control={control} options={options} />
    </FormScreen>
  );
}
