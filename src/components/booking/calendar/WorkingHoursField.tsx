import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { WeeklyHours } from '../../../api/generated';
import { Section, WeeklyHoursEditor } from '../../ui';

/** Edits `workingHours` of the enclosing form. */
export function WorkingHoursField(): ReactElement {
  const { t } = useTranslation('booking');
  const { field } = useController<{ workingHours: WeeklyHours }, 'workingHours'>({
    name: 'workingHours',
  });
  return (
    <Section label={t('specialists.hours')}>
      <WeeklyHoursEditor
        value={field.value}
        onChange={field.onChange}
        closedLabel={t('specialists.dayOff')}
      />
    </Section>
  );
}
