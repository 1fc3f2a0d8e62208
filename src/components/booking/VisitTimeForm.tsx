import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { hasErrorCode } from '../../api/errors';
import type { Slot, Specialist } from '../../api/generated';
import { useBusinessFormatters, useDateRange } from '../../hooks/booking/useBusinessTime';
import { useWorkingWeekdays } from '../../hooks/booking/useCalendar';
import { useVisitChangeFeedback } from '../../hooks/booking/useVisitChangeFeedback';
import { useSaveVisit } from '../../hooks/booking/useVisitMutations';
import { useSlots } from '../../hooks/booking/useVisits';
import { isDateInRange } from '../../utils/calendarDates';
import { getServiceSpecialists } from '../../utils/catalog';
import { triggerHaptic } from '../../utils/haptics';
import { Section, SectionLabel, showErrorToast } from '../ui';
import { BookingError } from './BookingError';
import { BookingFooter } from './BookingFooter';
import { DayStrip } from './DayStrip';
import { MonthPickerButton } from './MonthPickerButton';
import { SlotPicker } from './SlotPicker';
import { SpecialistChips } from './SpecialistChips';

/** The key lasts as long as the selection, so confirming again after a timeout cannot book twice. */
type SlotSelection = Slot & { idempotencyKey: string };

interface VisitTimeFormProps {
  customer: { id: string; name: string };
  hasChat: boolean;
  service: { id: string; price: number | null };
  serviceCard: ReactNode;
  specialists: Specialist[];
  /** Defaults to the first day with a free slot, as does a date in the past. */
  date?: string;
  onChangeDate: (date: string) => void;
  /** Set to move this visit instead of booking a new one. */
  movedVisit?: { id: string; specialistId: string };
}

export function VisitTimeForm({
  customer,
  hasChat,
  service,
  serviceCard,
  specialists,
  date: requestedDate = '',
  onChangeDate,
  movedVisit,
}: VisitTimeFormProps): ReactElement {
  const { t } = useTranslation('booking');
  const navigation = useNavigation();
  const { formatDate } = useBusinessFormatters();
  const range = useDateRange();
  const mutation = useSaveVisit(movedVisit?.id);
  const showFeedback = useVisitChangeFeedback();
  const [specialistId, setSpecialistId] = useState(movedVisit?.specialistId ?? null);
  const [selection, setSelection] = useState<SlotSelection | null>(null);
  const [notifyCustomer, setNotifyCustomer] = useState(true);

  const hasRequestedDate = isDateInRange(requestedDate, range);
  const { data: firstDateSlots } = useSlots(
    { serviceId: service.id, date: range.firstDate, visitId: movedVisit?.id },
    { enabled: !hasRequestedDate },
  );
  const defaultDate = firstDateSlots?.nextAvailableDate ?? range.firstDate;
  const date = hasRequestedDate ? requestedDate : defaultDate;

  const serviceSpecialists = getServiceSpecialists(specialists, service.id);
  const chosenSpecialist = serviceSpecialists.find(({ id }) => id === specialistId);
  const slotSpecialist = specialists.find(({ id }) => id === selection?.specialistId);
  const workingWeekdays = useWorkingWeekdays(
    chosenSpecialist ? [chosenSpecialist] : serviceSpecialists,
  );
  const dateProps = { range, workingWeekdays, value: date, onChange: selectDate };

  function clearSelection(): void {
    setSelection(null);
    mutation.reset();
  }

  function selectDate(newDate: string): void {
    onChangeDate(newDate);
    clearSelection();
  }

  function selectSpecialist(newSpecialistId: string | null): void {
    setSpecialistId(newSpecialistId);
    clearSelection();
  }

  function selectSlot(slot: Slot): void {
    // After a timeout that hid a success, the same time can be listed with another specialist.
    if (slot.startsAt === selection?.startsAt) return;
    triggerHaptic('selection');
    // `defaultDate` changes when its last slot is taken, and must not move under a selection.
    if (!hasRequestedDate) onChangeDate(date);
    setSelection({ ...slot, idempotencyKey: randomUUID() });
    mutation.reset();
  }

  // The member can close the screen during the request, and must still learn its outcome.
  async function saveVisit(): Promise<void> {
    if (!selection) return;
    try {
      const visit = await mutation.mutateAsync({
        ...selection,
        customerId: customer.id,
        serviceId: service.id,
        notifyCustomer,
      });
      if (navigation.isFocused()) navigation.goBack();
      showFeedback(movedVisit ? 'moved' : 'booked', visit);
    } catch (error) {
      if (hasErrorCode(error, 'slot_unavailable')) setSelection(null);
      if (navigation.isFocused()) triggerHaptic('error');
      else showErrorToast(error);
    }
  }

  return (
    <>
      <ScrollView
        style={{ pointerEvents: mutation.isPending ? 'none' : 'auto' }}
        contentContainerClassName="px-4 pb-6 pt-4"
      >
        <Section label={t('form.service')} className="mb-2">
          {serviceCard}
        </Section>
        {serviceSpecialists.length > 1 && (
          <SpecialistChips
            specialists={serviceSpecialists}
            allLabel={t('form.anyone')}
            value={chosenSpecialist?.id ?? null}
            onChange={selectSpecialist}
          />
        )}
        <View className="mb-5">
          <SectionLabel
            label={formatDate(date, 'month')}
            trailing={<MonthPickerButton {...dateProps} />}
          />
          <DayStrip {...dateProps} />
        </View>
        <SlotPicker
          query={{
            serviceId: service.id,
            date,
            specialistId: chosenSpecialist?.id,
            visitId: movedVisit?.id,
          }}
          value={selection}
          onChange={selectSlot}
          onChangeDate={selectDate}
        />
      </ScrollView>
      {mutation.error && <BookingError error={mutation.error} />}
      {selection && slotSpecialist && (
        <BookingFooter
          startsAt={selection.startsAt}
          specialistName={slotSpecialist.name}
          price={service.price}
          customerName={customer.name}
          hasChat={hasChat}
          notifyCustomer={notifyCustomer}
          onChangeNotifyCustomer={setNotifyCustomer}
          confirmLabel={movedVisit ? t('form.confirmMove') : t('form.confirm')}
          isSaving={mutation.isPending}
          onConfirm={saveVisit}
        />
      )}
    </>
  );
}
