import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../../api/errors';
import type { BookingSettings, UpdateBookingSettingsRequest } from '../../../api/generated';
import { useUpdateBookingSettings } from '../../../hooks/booking/useCalendarMutations';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { FieldMessage, Section, SelectField, showToast } from '../../ui';

const PRESET_MINUTES = [0, 30, 60, 120, 240, 720, 1440, 2880];

function RuleField({
  rule,
  savedMinutes,
}: {
  rule: keyof UpdateBookingSettingsRequest;
  savedMinutes: number;
}): ReactElement {
  const { t } = useTranslation('booking');
  const { formatDuration } = useFormatters();
  const isOnline = useIsOnline();
  const mutation = useUpdateBookingSettings();
  const options = [...new Set([...PRESET_MINUTES, savedMinutes])].map((minutes) => ({
    value: String(minutes),
    label:
      minutes === 0 ? t('rules.anyTime') : t('rules.before', { duration: formatDuration(minutes) }),
  }));

  return (
    <SelectField
      label={t(`rules.${rule}`)}
      options={options}
      value={String(mutation.isPending ? mutation.variables[rule] : savedMinutes)}
      error={mutation.error ? getErrorMessage(mutation.error) : undefined}
      disabled={!isOnline || mutation.isPending}
      onChange={(value) =>
        mutation.mutate(
          { [rule]: Number(value) },
          { onSuccess: () => showToast(t('calendar.saved')) },
        )
      }
    />
  );
}

export function BookingRulesSection({ settings }: { settings: BookingSettings }): ReactElement {
  const { t } = useTranslation('booking');
  return (
    <Section label={t('rules.title')}>
      <RuleField rule="minimumNoticeMinutes" savedMinutes={settings.minimumNoticeMinutes} />
      <RuleField
        rule="cancellationCutoffMinutes"
        savedMinutes={settings.cancellationCutoffMinutes}
      />
      <FieldMessage tone="muted" message={t('rules.hint')} />
    </Section>
  );
}
