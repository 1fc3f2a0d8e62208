import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import { getCustomer, type Customer } from '../../api/generated';

export function getCustomerQueryKey(customerId: string): QueryKey {
  return ['customers', 'detail', customerId];
}

export function useCustomer(customerId: string): UseQueryResult<Customer> {
  return useQuery({
    queryKey: getCustomerQueryKey(customerId),
    queryFn: async ({ signal }) => (await getCustomer({ path: { id: customerId }, signal })).data,
  });
}
