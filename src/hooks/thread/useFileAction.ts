import { useMutation } from '@tanstack/react-query';

import { downloadFile } from '../../api/files';
import type { StoredFile } from '../../api/generated';
import { showErrorToast } from '../../components/ui';
import { useServices } from '../../services/services';

interface FileAction {
  runAction: () => void;
  isDownloading: boolean;
}

/** Downloads `file` and passes it to another app, unless the user has left by then. */
export function useFileAction(file: StoredFile, action: 'openFile' | 'shareFile'): FileAction {
  const { deviceFiles } = useServices();
  const { mutate: startDownload, isPending } = useMutation({
    mutationFn: () => downloadFile(deviceFiles, file),
    onError: showErrorToast,
  });

  function handleDownload(uri: string): void {
    deviceFiles[action]({ uri, name: file.name, mimeType: file.mimeType }).catch(showErrorToast);
  }

  return {
    runAction: () => startDownload(undefined, { onSuccess: handleDownload }),
    isDownloading: isPending,
  };
}
