import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FollowUpOptions, FollowUpRule } from '../../api/generated';
import { useCreateRule, useUpdateRule } from '../../hooks/followUps/useFollowUpSetup';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Card, IconTile, showErrorToast, Switch, Text } from '../ui';
import { ApprovalBadge } from './ApprovalBadge';
import { TemplateText } from './TemplateText';
import { describeTiming, TRIGGER_ICONS, type RuleContent } from './triggers';

interface RuleCardProps {
  content: RuleContent;
  badge?: ReactNode;
  isEnabled: boolean;
  isSaving: boolean;
  onToggle: (isEnabled: boolean) => void;
  onPress: () => void;
}

function RuleCard({
  content,
  badge,
  isEnabled,
  isSaving,
  onToggle,
  onPress,
}: RuleCardProps): ReactElement {
  const { t } = useTranslation('followUps');
  const isOnline = useIsOnline();
  const title = t(`triggers.${content.trigger}.name`);

  // The switch is a sibling of the card, because a screen reader cannot reach a control in a button.
  return (
    <View>
      <Card onPress={onPress} testID={`rule-${content.trigger}`} className="gap-3">
        <View className="flex-row gap-3 pr-14">
          <IconTile
            icon={TRIGGER_ICONS[content.trigger]}
            variant={isEnabled ? 'accent' : 'neutral'}
          />
          <View className="flex-1">
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" tone="muted">
              {describeTiming(t, content.trigger, content.hours)}
            </Text>
          </View>
        </View>
        <TemplateText template={content.template} variant="secondary" numberOfLines={3} />
        {badge}
      </Card>
      <View className="absolute right-4 top-3 h-11 justify-center">
        <Switch
          value={isEnabled}
          onValueChange={onToggle}
          accessibilityLabel={title}
          disabled={!isOnline || isSaving}
        />
      </View>
    </View>
  );
}

interface SavedRuleCardProps {
  rule: FollowUpRule;
  options: FollowUpOptions;
}

export function SavedRuleCard({ rule, options }: SavedRuleCardProps): ReactElement {
  const navigation = useNavigation();
  const { mutate: updateRule, isPending, variables } = useUpdateRule();

  return (
    <RuleCard
      content={rule}
      badge={<ApprovalBadge rule={rule} options={options} />}
      isEnabled={isPending ? variables.enabled === true : rule.enabled}
      isSaving={isPending}
      onToggle={(enabled) => updateRule({ id: rule.id, enabled }, { onError: showErrorToast })}
      onPress={() => navigation.navigate('FollowUpEditor', { ruleId: rule.id })}
    />
  );
}

/** A ready rule that does not exist until it is switched on or saved from the editor. */
export function PresetCard({ preset }: { preset: RuleContent }): ReactElement {
  const navigation = useNavigation();
  const { mutate: createRule, isPending } = useCreateRule();

  return (
    <RuleCard
      content={preset}
      isEnabled={isPending}
      isSaving={isPending}
      onToggle={() => createRule(preset, { onError: showErrorToast })}
      onPress={() => navigation.navigate('FollowUpEditor', { trigger: preset.trigger })}
    />
  );
}
