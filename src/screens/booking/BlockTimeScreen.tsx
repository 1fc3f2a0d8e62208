import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AffectedVisits } from '../../components/booking/calendar/AffectedVisits';
import {
  getTimeOffPeriod,
  timeOffFormSchema,
} from '../../components/booking/calendar/calendarForms';
import { EditorHeader } from '../../components/booking/calendar/EditorHeader';
import { TimeOffPeriodFields } from '../../components/booking/calendar/TimeOffPeriodFields';
import { SpecialistChips } from '../../components/booking/SpecialistChips';
import {
  FieldMessage,
  FormScreen,
  FormTextField,
  Section,
  showToast,
  SubmitButton,
  useUnsavedChangesGuard,
} from '../../components/ui';
import { useDateRange } from '../../hooks/booking/useBusinessTime';
import { useCatalog } from '../../hooks/booking/useCalendar';
import { useCreateTimeOff } from '../../hooks/booking/useCalendarMutations';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { RootScreenProps } from '../../navigation/types';
import { isDateInRange } from '../../utils/calendarDates';

export function BlockTimeScreen({ route }: RootScreenProps<'BlockTime'>): ReactElement {
  const { t } = useTranslation('booking');
  const { timezone } = useCurrentUser().business;
  const specialists = useCatalog().data?.specialists ?? [];
  const mutation = useCreateTimeOff();
  const range = useDateRange();
  const requestedDate = route.params?.date ?? range.firstDate;
  const date = isDateInRange(requestedDate, range) ? requestedDate : range.firstDate;

  const form = useForm({
    resolver: zodResolver(timeOffFormSchema),
    defaultValues: {
      specialistId: null,
      note: '',
      periodFields: {
        isAllDay: false,
        firstDate: date,
        lastDate: date,
        startTime: '12:00',
        endTime: '13:00',
      },
    },
  });
  const { field: specialistField } = useController({ control: form.control, name: 'specialistId' });
  const { field: periodField } = useController({ control: form.control, name: 'periodFields' });
  const { leaveScreen } = useUnsavedChangesGuard(form.formState.isDirty);
  const period = getTimeOffPeriod(periodField.value, timezone);

  const submission = useFormSubmit(form, async ({ specialistId, note }) => {
    if (period === null) return;
    await mutation.mutateAsync({ specialistId, note, startsAt: period.from, endsAt: period.to });
    showToast(t('timeOff.saved'));
    leaveScreen();
  });

  return (
    <FormScreen
      header={<EditorHeader title={t('timeOff.add')} />}
      footer={<SubmitButton label={t('timeOff.add')} submission={submission} />}
    >
      {specialists.length > 1 && (
        <Section label={t('timeOff.who')} className="-mb-1 gap-1.5">
          <SpecialistChips
            specialists={specialists}
            allLabel={t('timeOff.everyone')}
            value={specialistField.value}
            onChange={specialistField.onChange}
          />
        </Section>
      )}
      <Section label={t('timeOff.when')}>
        <TimeOffPeriodFields
          range={range}
          values={periodField.value}
          onChange={periodField.onChange}
        />
        {period === null && <FieldMessage message={t('timeOff.endBeforeStart')} />}
      </Section>
      {period !== null && <AffectedVisits period={period} specialistId={specialistField.value} />}
      <FormTextField
        control={form.control}
        name="note"
        label={t('timeOff.note')}
        placeholder={t('timeOff.notePlaceholder')}
        hint={t('timeOff.noteHint')}
        returnKeyType="done"
      />
    </FormScreen>
  );
}
