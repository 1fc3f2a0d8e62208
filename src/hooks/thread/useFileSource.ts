import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';

import { getRequestHeaders } from '../../api/client';
import { getFileUrl } from '../../api/files';

/** Returns an expo-image source that downloads the file with the session's token. */
export function useFileSource(fileId: string | null): ImageSource | null {
  return useMemo(
    () =>
      fileId === null
        ? null
        : { uri: getFileUrl(fileId), headers: getRequestHeaders(), cacheKey: fileId },
    [fileId],
  );
}
