import { useQuery } from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';

import { useServices } from '../../services/services';

/** Returns the image source of an attachment that is saved on this phone under `key`. */
export function useSavedFileSource(key: string): ImageSource | null {
  const { deviceFiles } = useServices();
  const { data } = useQuery({
    queryKey: ['savedFiles', key],
    queryFn: async () => ({ uri: await deviceFiles.getSavedFileUri(key) }),
    staleTime: 'static',
    gcTime: 0,
    meta: { isPersisted: false },
  });
  return data ?? null;
}
