import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import {
  createCustomer,
  linkCustomer,
  updateCustomer,
  type Customer,
  type CustomerChanges,
  type NewCustomer,
} from '../../api/generated';
import { getCustomerQueryKey } from './useCustomer';

type CustomerMutation<Input> = UseMutationResult<Customer, Error, Input>;

function useCustomerMutation<Input>(
  sendRequest: (input: Input) => Promise<{ data: Customer }>,
): CustomerMutation<Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (input) => (await sendRequest(input)).data,
    onSuccess: (customer) => queryClient.setQueryData(getCustomerQueryKey(customer.id), customer),
  });
}

export function useCreateCustomer(): CustomerMutation<NewCustomer> {
  return useCustomerMutation((body) => createCustomer({ body }));
}

export function useUpdateCustomer(customerId: string): CustomerMutation<CustomerChanges> {
  return useCustomerMutation((body) => updateCustomer({ path: { id: customerId }, body }));
}

/** The mutation takes the id of the customer that customerId is merged into. */
export function useLinkCustomer(customerId: string): CustomerMutation<string> {
  return useCustomerMutation((targetCustomerId) =>
    linkCustomer({ path: { id: customerId }, body: { targetCustomerId } }),
  );
}
