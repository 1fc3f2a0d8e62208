import { CustomerEditorScreen } from '../../screens/customers/CustomerEditorScreen';
import { CustomerProfileScreen } from '../../screens/customers/CustomerProfileScreen';
import { LinkCustomerScreen } from '../../screens/customers/LinkCustomerScreen';
import { MODAL_SCREEN_OPTIONS, Stack } from '../stack';
import type { FeatureRoutes } from '../types';

export type CustomersParamList = {
  /** `chatId` is the chat that the profile is opened from. */
  CustomerProfile: { customerId: string; chatId?: string };
  CustomerEditor: { customerId: string };
  LinkCustomer: { customerId: string };
};

export const customersRoutes: FeatureRoutes = {
  paths: {
    CustomerProfile: 'customers/:customerId',
    CustomerEditor: 'customers/:customerId/edit',
    LinkCustomer: 'customers/:customerId/link',
  },
  memberScreens: (
    <>
      <Stack.Screen name="CustomerProfile" component={CustomerProfileScreen} />
      <Stack.Screen
        name="CustomerEditor"
        component={CustomerEditorScreen}
        options={MODAL_SCREEN_OPTIONS}
      />
      <Stack.Screen name="LinkCustomer" component={LinkCustomerScreen} />
    </>
  ),
};
