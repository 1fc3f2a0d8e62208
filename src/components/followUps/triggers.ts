import type { TFunction } from 'i18next';

import type {
  FollowUpOptions,
  FollowUpRule,
  FollowUpTrigger,
  ReplyLanguage,
} from '../../api/generated';
import type { IconName } from '../ui';

const HOURS_PER_DAY = 24;

export type RuleContent = Pick<FollowUpRule, 'trigger' | 'hours' | 'template' | 'translations'>;

export type TemplateFieldName = 'template' | `translations.${number}.template`;

export const TRIGGERS: FollowUpTrigger[] = ['no_reply', 'reminder', 'post_visit'];

export const TRIGGER_ICONS: Record<FollowUpTrigger, IconName> = {
  no_reply: 'chatbubble-ellipses-outline',
  reminder: 'alarm-outline',
  post_visit: 'heart-outline',
};

export function getPreset(
  options: FollowUpOptions,
  trigger: FollowUpTrigger,
  language: ReplyLanguage,
): RuleContent {
  const { presetHours, presetTemplates } = options.triggers[trigger];
  return {
    trigger,
    hours: presetHours,
    template: presetTemplates[language] ?? '',
    translations: [],
  };
}

function describeDuration(t: TFunction<'followUps'>, totalHours: number): string {
  const dayCount = Math.floor(totalHours / HOURS_PER_DAY);
  const hourCount = totalHours % HOURS_PER_DAY;
  const days = t('duration.days', { count: dayCount });
  const hours = t('duration.hours', { count: hourCount });
  if (dayCount === 0) {
    return hours;
  }
  return hourCount === 0 ? days : t('duration.daysAndHours', { days, hours });
}

/** For example "1 day before the visit". */
export function describeTiming(
  t: TFunction<'followUps'>,
  trigger: FollowUpTrigger,
  hours: number,
): string {
  return t(`triggers.${trigger}.timing`, { duration: describeDuration(t, hours) });
}
