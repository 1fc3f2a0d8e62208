import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { FollowUpTrigger } from '../../api/generated';
import type { FollowUpSetup } from '../../hooks/followUps/useFollowUpSetup';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { EmptyState, Section } from '../ui';
import { QuietHoursSection } from './QuietHoursSection';
import { PresetCard, SavedRuleCard } from './RuleCards';
import { getPreset } from './triggers';

const PRESET_ORDER: FollowUpTrigger[] = ['reminder', 'post_visit', 'no_reply'];

export function RuleList({ rules, options, quietHours }: FollowUpSetup): ReactElement {
  const { t } = useTranslation('followUps');
  const { defaultLanguage } = useCurrentUser().business;
  const unusedTriggers = PRESET_ORDER.filter(
    (trigger) => !rules.some((rule) => rule.trigger === trigger),
  );

  return (
    <ScrollView contentContainerClassName="px-4 pb-6">
      {rules.length === 0 && (
        <EmptyState isCompact icon="alarm" title={t('empty.title')} message={t('empty.message')} />
      )}
      <View className="gap-6">
        {rules.length > 0 && (
          <View className="gap-3 pt-4">
            {rules.map((rule) => (
              <SavedRuleCard key={rule.id} rule={rule} options={options} />
            ))}
          </View>
        )}
        {unusedTriggers.length > 0 && (
          <Section label={t('presets')}>
            {unusedTriggers.map((trigger) => (
              <PresetCard key={trigger} preset={getPreset(options, trigger, defaultLanguage)} />
            ))}
          </Section>
        )}
        <QuietHoursSection savedHours={quietHours} />
      </View>
    </ScrollView>
  );
}
