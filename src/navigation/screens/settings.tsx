import { BusinessSettingsScreen } from '../../screens/settings/BusinessSettingsScreen';
import { ChangePasswordScreen } from '../../screens/settings/ChangePasswordScreen';
import { DeleteAccountScreen } from '../../screens/settings/DeleteAccountScreen';
import { ProfileScreen } from '../../screens/settings/ProfileScreen';
import { ReportIssueScreen } from '../../screens/settings/ReportIssueScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { Stack } from '../stack';
import type { FeatureRoutes } from '../types';

export type SettingsParamList = {
  Settings: undefined;
  Profile: undefined;
  BusinessSettings: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  ReportIssue: undefined;
};

export const settingsRoutes: FeatureRoutes = {
  paths: {
    Settings: 'settings',
    Profile: 'settings/profile',
    BusinessSettings: 'settings/business',
    ChangePassword: 'settings/password',
    DeleteAccount: 'settings/delete-account',
    ReportIssue: 'report-issue',
  },
  memberScreens: (
    <>
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="ReportIssue" component={ReportIssueScreen} />
    </>
  ),
  ownerScreens: (
    <>
      <Stack.Screen name="BusinessSettings" component={BusinessSettingsScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </>
  ),
};
