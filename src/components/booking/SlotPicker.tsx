import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ListSlotsData, Slot, SlotList } from '../../api/generated';
import { useBusinessFormatters } from '../../hooks/booking/useBusinessTime';
import { useSlots } from '../../hooks/booking/useVisits';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { mergeClassNames } from '../../utils/mergeClassNames';
import { groupSlots } from '../../utils/slotGroups';
import { EmptyState, QueryContent, Section, Skeleton, SkeletonGroup, Text, Touchable } from '../ui';

const GRID_CLASS_NAME = '-m-1 flex-row flex-wrap';
const CELL_CLASS_NAME = 'w-[33.33%] p-1';

function SlotSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-3">
      <Skeleton className="w-24" />
      <View className={GRID_CLASS_NAME}>
        {Array.from({ length: 9 }, (_cell, index) => (
          <View key={index} className={CELL_CLASS_NAME}>
            <Skeleton className="h-11 rounded-xl" />
          </View>
        ))}
      </View>
    </SkeletonGroup>
  );
}

interface SlotPickerProps {
  query: ListSlotsData['query'];
  value: Slot | null;
  onChange: (slot: Slot) => void;
  onChangeDate: (date: string) => void;
}

export function SlotPicker({
  query,
  value,
  onChange,
  onChangeDate,
}: SlotPickerProps): ReactElement {
  const { t } = useTranslation('booking');
  const { timezone } = useCurrentUser().business;
  const { formatDate, formatTime } = useBusinessFormatters();
  const slotsQuery = useSlots(query);

  function renderSlot(slot: Slot): ReactElement {
    const isSelected = slot.startsAt === value?.startsAt;
    return (
      <Touchable
        key={slot.startsAt}
        testID="slot"
        accessibilityRole="radio"
        aria-checked={isSelected}
        onPress={() => onChange(slot)}
        className={CELL_CLASS_NAME}
      >
        <View
          className={mergeClassNames(
            'min-h-11 items-center justify-center rounded-xl border',
            isSelected ? 'border-inverse bg-inverse' : 'border-border bg-elevated',
          )}
        >
          <Text variant="label" tone={isSelected ? 'onInverse' : 'default'}>
            {formatTime(slot.startsAt)}
          </Text>
        </View>
      </Touchable>
    );
  }

  function renderSlots({ items, nextAvailableDate }: SlotList): ReactElement {
    if (items.length === 0) {
      const action =
        nextAvailableDate === null
          ? undefined
          : {
              label: t('form.nextAvailable', { date: formatDate(nextAvailableDate) }),
              onPress: (): void => onChangeDate(nextAvailableDate),
            };
      return (
        <EmptyState
          isCompact
          icon="time"
          variant="neutral"
          title={t('form.noSlotsTitle')}
          message={action ? undefined : t('form.noSlotsMessage')}
          action={action}
        />
      );
    }
    return (
      <View className="gap-5">
        {groupSlots(items, timezone).map(({ dayPart, slots }) => (
          <Section key={dayPart} label={t(`form.${dayPart}`)}>
            <View role="radiogroup" aria-label={t(`form.${dayPart}`)} className={GRID_CLASS_NAME}>
              {slots.map(renderSlot)}
            </View>
          </Section>
        ))}
      </View>
    );
  }

  return (
    <QueryContent query={slotsQuery} isCompact skeleton={<SlotSkeleton />}>
      {renderSlots}
    </QueryContent>
  );
}
