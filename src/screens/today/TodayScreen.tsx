import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, View } from 'react-native';

import type { Visit } from '../../api/generated';
import { NoCalendarState } from '../../components/booking/NoCalendarState';
import { VisitDetailsSheet } from '../../components/booking/VisitDetailsSheet';
import { AddButton } from '../../components/today/AddButton';
import { AgendaHeader } from '../../components/today/AgendaHeader';
import { AgendaSkeleton } from '../../components/today/AgendaSkeleton';
import { AgendaTimeOff } from '../../components/today/AgendaTimeOff';
import { AgendaVisit } from '../../components/today/AgendaVisit';
import { ProviderErrorBanner } from '../../components/today/ProviderErrorBanner';
import { StatisticsCard } from '../../components/today/StatisticsCard';
import { UnmarkedVisitsCard } from '../../components/today/UnmarkedVisitsCard';
import { EmptyState, OfflineBanner, QueryContent, Screen, ScreenHeader } from '../../components/ui';
import {
  useBusinessFormatters,
  useCurrentDate,
  useDateRange,
} from '../../hooks/booking/useBusinessTime';
import { useBookingSettings, useCatalog } from '../../hooks/booking/useCalendar';
import { refreshBookingQueries } from '../../hooks/booking/useIntegrations';
import { useHasVisits, useUnmarkedVisits } from '../../hooks/booking/useVisits';
import { useAgenda, type AgendaEntry } from '../../hooks/today/useAgenda';
import { refreshStatistics } from '../../hooks/today/useStatistics';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { TabScreenProps } from '../../navigation/types';
import { isDateInRange, toWholeDaysPeriod } from '../../utils/calendarDates';

const PAST_DAY_COUNT = 90;

export function TodayScreen({ navigation, route }: TabScreenProps<'Today'>): ReactElement {
  const { t } = useTranslation('today');
  const { formatRelativeDay } = useBusinessFormatters();
  const currentDate = useCurrentDate();
  const range = useDateRange(PAST_DAY_COUNT);
  const requestedDate = route.params?.date ?? currentDate;
  const date = isDateInRange(requestedDate, range) ? requestedDate : currentDate;

  const { data: settings } = useBookingSettings();
  const { data: unmarkedVisits = [] } = useUnmarkedVisits();
  const specialists = useCatalog().data?.specialists ?? [];
  const [specialistId, setSpecialistId] = useState<string | null>(null);
  const selectedSpecialist = specialists.find(({ id }) => id === specialistId);
  const { entries, visitCount, visitsQuery } = useAgenda(date, selectedSpecialist?.id ?? null);
  const [selectedVisit, setSelectedVisit] = useState<Visit | null>(null);
  const refreshProps = usePullToRefresh(() =>
    Promise.all([refreshBookingQueries(), refreshStatistics()]),
  );
  const refreshControl = <RefreshControl {...refreshProps} />;

  // A disconnected calendar leaves its visits behind, and the day strip is the way to reach them.
  const { timezone } = useCurrentUser().business;
  const isCalendarMissing = settings?.provider === null;
  const hasVisits = useHasVisits(toWholeDaysPeriod(range, timezone), {
    enabled: isCalendarMissing,
  });
  const hasAgenda =
    !isCalendarMissing || hasVisits || entries.length > 0 || unmarkedVisits.length > 0;

  // Without a date parameter the screen follows the current day across midnight.
  function selectDate(newDate: string): void {
    navigation.setParams({ date: newDate === currentDate ? undefined : newDate });
  }

  // Without a date the form skips the current day if it has no free slot.
  function openBooking(): void {
    navigation.navigate('Booking', date === currentDate ? {} : { date });
  }

  function renderEntry(entry: AgendaEntry): ReactElement {
    return 'customer' in entry ? (
      <AgendaVisit visit={entry} onPress={() => setSelectedVisit(entry)} />
    ) : (
      <AgendaTimeOff timeOff={entry} date={date} />
    );
  }

  function renderEmptyDay(): ReactElement {
    if (isCalendarMissing) return <NoCalendarState isCompact />;
    const bookAction = { label: t('bookVisit'), onPress: openBooking };
    return (
      <EmptyState
        isCompact
        icon="cafe"
        variant="success"
        title={t('empty.title')}
        message={t('empty.message')}
        action={date >= currentDate ? bookAction : undefined}
      />
    );
  }

  function renderAgenda(): ReactElement {
    return (
      <FlatList
        data={entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderEntry(item)}
        contentContainerClassName="py-2"
        refreshControl={refreshControl}
        ListHeaderComponent={
          <View className="gap-3 px-4">
            <StatisticsCard />
            {unmarkedVisits.length > 0 && <UnmarkedVisitsCard visits={unmarkedVisits} />}
            <AgendaHeader
              range={range}
              date={date}
              onChangeDate={selectDate}
              specialists={specialists}
              selectedSpecialist={selectedSpecialist}
              onSelectSpecialist={setSpecialistId}
              visitCount={visitCount}
            />
          </View>
        }
        ListEmptyComponent={
          <QueryContent query={visitsQuery} isCompact skeleton={<AgendaSkeleton />}>
            {renderEmptyDay}
          </QueryContent>
        }
      />
    );
  }

  function renderMissingCalendar(): ReactElement {
    const header = (
      <View className="px-4 pt-2">
        <StatisticsCard />
      </View>
    );
    return <NoCalendarState header={header} refreshControl={refreshControl} />;
  }

  return (
    <Screen
      header={
        <ScreenHeader
          leading="menu"
          title={formatRelativeDay(date)}
          trailing={
            settings?.provider && (
              <AddButton provider={settings.provider} date={date} onBook={openBooking} />
            )
          }
        />
      }
    >
      <OfflineBanner />
      {settings?.status === 'error' && <ProviderErrorBanner />}
      {hasAgenda ? renderAgenda() : renderMissingCalendar()}
      {selectedVisit && (
        <VisitDetailsSheet visit={selectedVisit} onClose={() => setSelectedVisit(null)} />
      )}
    </Screen>
  );
}
