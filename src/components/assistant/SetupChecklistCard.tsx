import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SetupChecklist } from '../../api/generated';
import { useIsOnline } from '../../hooks/useIsOnline';
import { mergeClassNames } from '../../utils/mergeClassNames';
import { Card, Icon, IconButton, Text, Touchable } from '../ui';

type SetupStep = keyof SetupChecklist;

const SETUP_STEPS: SetupStep[] = [
  'hasBusinessFacts',
  'hasFaqs',
  'isTested',
  'hasCalendar',
  'hasReminder',
];

interface SetupStepRowProps {
  step: SetupStep;
  isComplete: boolean;
  onPress: () => void;
}

function SetupStepRow({ step, isComplete, onPress }: SetupStepRowProps): ReactElement {
  const { t } = useTranslation('assistant');
  const label = t(`checklist.steps.${step}`);
  return (
    <Touchable
      accessibilityLabel={isComplete ? t('checklist.completedStep', { step: label }) : label}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-2.5 py-1"
    >
      <Icon
        name={isComplete ? 'checkmark-circle' : 'ellipse-outline'}
        size={22}
        tone={isComplete ? 'success' : 'accent'}
      />
      <Text
        variant={isComplete ? 'secondary' : 'label'}
        tone={isComplete ? 'muted' : 'default'}
        className="flex-1"
      >
        {label}
      </Text>
      {!isComplete && <Icon name="chevron-forward" size={16} tone="accent" />}
    </Touchable>
  );
}

interface SetupChecklistCardProps {
  checklist: SetupChecklist;
  onOpenTab: (tab: 'faqs' | 'test') => void;
  onHide: () => void;
}

/** Renders nothing once every step is complete. */
export function SetupChecklistCard({
  checklist,
  onOpenTab,
  onHide,
}: SetupChecklistCardProps): ReactElement | null {
  const { t } = useTranslation('assistant');
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  const completedCount = SETUP_STEPS.filter((step) => checklist[step]).length;
  if (completedCount === SETUP_STEPS.length) return null;

  const stepHandlers: Record<SetupStep, () => void> = {
    hasBusinessFacts: () => navigation.navigate('BusinessFacts'),
    hasFaqs: () => onOpenTab('faqs'),
    isTested: () => onOpenTab('test'),
    hasCalendar: () => navigation.navigate('CalendarSetup'),
    hasReminder: () => navigation.navigate('FollowUps'),
  };

  return (
    <Card variant="accent" className="pb-2">
      <View className="flex-row">
        <View className="flex-1 gap-0.5">
          <Text accessibilityRole="header" variant="bodyStrong">
            {t('checklist.title')}
          </Text>
          <Text variant="caption" weight="medium" tone="accent">
            {t('checklist.progress', { completedCount, stepCount: SETUP_STEPS.length })}
          </Text>
        </View>
        <IconButton
          icon="close"
          iconSize={20}
          tone="muted"
          accessibilityLabel={t('checklist.hide')}
          disabled={!isOnline}
          onPress={onHide}
          className="-mr-3.5 -mt-2.5"
        />
      </View>
      <View className="mb-2 mt-2.5 flex-row gap-1.5">
        {SETUP_STEPS.map((step, index) => (
          <View
            key={step}
            className={mergeClassNames(
              'h-1 flex-1 rounded-full bg-accent',
              index >= completedCount && 'opacity-25',
            )}
          />
        ))}
      </View>
      {SETUP_STEPS.map((step) => (
        <SetupStepRow
          key={step}
          step={step}
          isComplete={checklist[step]}
          onPress={stepHandlers[step]}
        />
      ))}
    </Card>
  );
}
