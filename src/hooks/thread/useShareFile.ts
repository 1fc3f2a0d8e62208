import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { downloadFile } from '../../api/files';
import type { StoredFile } from '../../api/generated';
import { showErrorToast } from '../../components/ui';
import { useServices } from '../../services/services';

/** Downloads a file and offers it to the apps that can open it. */
export function useShareFile(): UseMutationResult<void, unknown, StoredFile> {
  const { deviceFiles } = useServices();
  return useMutation({
    async mutationFn(file) {
      const uri = await downloadFile(deviceFiles, file);
      await deviceFiles.shareFile({ uri, name: file.name, mimeType: file.mimeType });
    },
    onError: showErrorToast,
  });
}
