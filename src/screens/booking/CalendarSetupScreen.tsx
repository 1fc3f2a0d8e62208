import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { BookingSettings, Integration } from '../../api/generated';
import { BookingRulesSection } from '../../components/booking/calendar/BookingRulesSection';
import { CalendarSetupForm } from '../../components/booking/calendar/CalendarSetupForm';
import { CatalogSections } from '../../components/booking/calendar/CatalogSections';
import { ReconnectCalendarState } from '../../components/booking/calendar/ReconnectCalendarState';
import { TimeOffSection } from '../../components/booking/calendar/TimeOffSection';
import {
  Button,
  Notice,
  OfflineBanner,
  QueryContent,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import {
  useBookingSettings,
  useCatalog,
  useServiceSuggestions,
} from '../../hooks/booking/useCalendar';
import { useIntegrations } from '../../hooks/booking/useIntegrations';

function CalendarOverview({ settings }: { settings: BookingSettings }): ReactElement {
  const { t } = useTranslation('booking');
  const catalogQuery = useCatalog();
  const isBuiltIn = settings.provider === 'built_in_calendar';
  return (
    <QueryContent query={catalogQuery}>
      {(catalog) => (
        <ScrollView contentContainerClassName="gap-6 px-4 pb-6 pt-4">
          {!isBuiltIn && (
            <Notice
              variant="neutral"
              icon="sync-outline"
              title={t('calendar.externalTitle')}
              message={t('calendar.externalMessage')}
            />
          )}
          <CatalogSections {...catalog} isEditable={isBuiltIn} />
          {isBuiltIn && <TimeOffSection />}
          <BookingRulesSection settings={settings} />
        </ScrollView>
      )}
    </QueryContent>
  );
}

function CalendarContent({ settings }: { settings: BookingSettings }): ReactElement {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const integrationsQuery = useIntegrations();
  const suggestionsQuery = useServiceSuggestions();
  // The set-up connects the calendar first, and its form must stay until the last step is saved.
  const [setupStatus, setSetupStatus] = useState<'idle' | 'started' | 'completed'>('idle');

  function renderSetup(integrations: Integration[]): ReactElement {
    const wasConnected = integrations.some(({ provider }) => provider === 'built_in_calendar');
    if (wasConnected && setupStatus === 'idle') return <ReconnectCalendarState />;
    return (
      <QueryContent query={suggestionsQuery}>
        {(suggestions) => (
          <CalendarSetupForm
            suggestions={suggestions}
            defaultWorkingHours={settings.defaultWorkingHours}
            onStart={() => setSetupStatus('started')}
            onDone={() => setSetupStatus('completed')}
          />
        )}
      </QueryContent>
    );
  }

  if (settings.provider === null || setupStatus === 'started') {
    return <QueryContent query={integrationsQuery}>{renderSetup}</QueryContent>;
  }
  return (
    <>
      <CalendarOverview settings={settings} />
      {setupStatus === 'completed' && (
        <View className="border-t border-border px-4 py-3">
          <Button label={t('actions.done')} onPress={() => navigation.goBack()} />
        </View>
      )}
    </>
  );
}

export function CalendarSetupScreen(): ReactElement {
  const { t } = useTranslation('booking');
  const settingsQuery = useBookingSettings();
  return (
    <Screen header={<ScreenHeader title={t('calendar.title')} />}>
      <OfflineBanner />
      <QueryContent query={settingsQuery}>
        {(settings) => <CalendarContent settings={settings} />}
      </QueryContent>
    </Screen>
  );
}
