import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { modelName, osName, osVersion } from 'expo-device';

import { uploadFile } from '../../api/files';
import { createIssueReport, type CreateIssueReportRequest } from '../../api/generated';
import { APP_VERSION } from '../../config/appVersion';
import type { LocalFile } from '../../services/deviceFiles';
import { useServices } from '../../services/services';
import { readAppLog } from '../../utils/appLog';

const MAX_LOG_LENGTH = 30_000;

type IssueReportInput = Pick<CreateIssueReportRequest, 'category' | 'text'> & {
  screenshot: LocalFile | null;
};

export function useCreateIssueReport(): UseMutationResult<void, Error, IssueReportInput> {
  const { deviceFiles } = useServices();
  return useMutation({
    mutationFn: async ({ category, text, screenshot }: IssueReportInput) => {
      const uploadedFile = screenshot && (await uploadFile(deviceFiles, screenshot));
      await createIssueReport({
        body: {
          category,
          text,
          screenshotFileId: uploadedFile?.id,
          appVersion: APP_VERSION,
          device: [modelName, osName, osVersion].filter(Boolean).join(' '),
          logs: readAppLog().slice(-MAX_LOG_LENGTH),
        },
      });
    },
  });
}
