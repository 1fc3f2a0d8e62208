import type { ConnectExternalIntegrationRequest } from '../../api/generated';
import { BlockTimeScreen } from '../../screens/booking/BlockTimeScreen';
import { BookingScreen } from '../../screens/booking/BookingScreen';
import { CalendarSetupScreen } from '../../screens/booking/CalendarSetupScreen';
import { ConnectIntegrationScreen } from '../../screens/booking/ConnectIntegrationScreen';
import { ServiceEditorScreen } from '../../screens/booking/ServiceEditorScreen';
import { SpecialistEditorScreen } from '../../screens/booking/SpecialistEditorScreen';
import { MODAL_SCREEN_OPTIONS, Stack } from '../stack';
import type { FeatureRoutes } from '../types';

export type BookingParamList = {
  /** With `visitId` it moves that visit. Without `customerId` it asks for the customer first. */
  Booking: { customerId?: string; visitId?: string; date?: string } | undefined;
  BlockTime: { date?: string } | undefined;
  CalendarSetup: undefined;
  ServiceEditor: { serviceId?: string } | undefined;
  SpecialistEditor: { specialistId?: string } | undefined;
  ConnectIntegration: Pick<ConnectExternalIntegrationRequest, 'provider'>;
};

export const bookingRoutes: FeatureRoutes = {
  paths: {
    Booking: 'booking',
    BlockTime: 'block-time',
    CalendarSetup: 'calendar-setup',
    ServiceEditor: 'calendar-setup/service',
    SpecialistEditor: 'calendar-setup/specialist',
    ConnectIntegration: 'providers/:provider(easy_appointments|espocrm)',
  },
  memberScreens: (
    <Stack.Group screenOptions={MODAL_SCREEN_OPTIONS}>
      <Stack.Screen name="Booking" component={BookingScreen} />
      <Stack.Screen name="BlockTime" component={BlockTimeScreen} />
    </Stack.Group>
  ),
  ownerScreens: (
    <>
      <Stack.Screen name="CalendarSetup" component={CalendarSetupScreen} />
      <Stack.Screen name="ConnectIntegration" component={ConnectIntegrationScreen} />
      <Stack.Group screenOptions={MODAL_SCREEN_OPTIONS}>
        <Stack.Screen name="ServiceEditor" component={ServiceEditorScreen} />
        <Stack.Screen name="SpecialistEditor" component={SpecialistEditorScreen} />
      </Stack.Group>
    </>
  ),
};
