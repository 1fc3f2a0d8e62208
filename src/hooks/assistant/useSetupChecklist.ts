import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getSetupChecklist, type SetupChecklist } from '../../api/generated';

/** The steps are completed on other screens, so this refetches whenever its screen regains focus. */
export function useSetupChecklist(): UseQueryResult<SetupChecklist> {
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: ['assistant', 'checklist'],
    queryFn: async ({ signal }) => (await getSetupChecklist({ signal })).data,
    subscribed: isFocused,
  });
}
