import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import type { Chat } from '../../api/generated';
import { showErrorToast, useActionMenu, useConfirm, type IconName } from '../../components/ui';
import type { LocalFile } from '../../services/deviceFiles';
import type { FileSource } from '../../services/filePicker';
import { useServices } from '../../services/services';
import type { Attachment } from '../../stores/draftsStore';
import { findAttachmentError, type AttachmentError } from '../../utils/messageRules';
import { useFormatters } from '../useFormatters';

const SOURCES: { source: FileSource; icon: IconName }[] = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'photoLibrary', icon: 'image-outline' },
  { source: 'documents', icon: 'document-text-outline' },
];

interface AttachmentPicker {
  showSourceMenu: () => void;
  isPicking: boolean;
}

/** Calls `onPick` with a saved copy of the picked file, if it can be sent on `channel`. */
export function useAttachmentPicker(
  channel: Chat['channel'],
  onPick: (attachment: Attachment) => void,
): AttachmentPicker {
  const { t } = useTranslation('thread');
  const { formatFileSize } = useFormatters();
  const { filePicker, deviceFiles, crashReporter } = useServices();
  const showActionMenu = useActionMenu();
  const requestConfirmation = useConfirm();

  function describeAttachmentError(error: AttachmentError, file: LocalFile): string {
    return error.type === 'tooLarge'
      ? t('attach.tooLarge', {
          size: formatFileSize(file.sizeBytes),
          limit: formatFileSize(error.maxSizeBytes),
        })
      : t(`attach.${error.type}`);
  }

  async function attachFile(file: LocalFile): Promise<void> {
    const error = findAttachmentError(file, channel);
    if (error) {
      showErrorToast(describeAttachmentError(error, file));
      return;
    }
    const { uri, ...properties } = file;
    const key = randomUUID();
    await deviceFiles.saveFile(key, uri);
    onPick({ ...properties, key });
  }

  async function offerSystemSettings(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('attach.cameraDeniedTitle'),
      message: t('attach.cameraDeniedDescription'),
      confirmLabel: t('attach.openSettings'),
    });
    if (isConfirmed) await openSettings();
  }

  const { mutate: pickFile, isPending } = useMutation({
    async mutationFn(source: FileSource) {
      const result = await filePicker.pickFile(source);
      if (result.type === 'picked') await attachFile(result.file);
      if (result.type === 'permissionDenied') await offerSystemSettings();
    },
    onError(error) {
      crashReporter.reportError(error);
      showErrorToast(t('attach.unreadable'));
    },
  });

  function showSourceMenu(): void {
    showActionMenu({
      actions: SOURCES.map(({ source, icon }) => ({
        label: t(`attach.sources.${source}`),
        icon,
        onPress: () => pickFile(source),
      })),
    });
  }

  return { showSourceMenu, isPicking: isPending };
}
