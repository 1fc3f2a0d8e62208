import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { IssueCategory } from '../../api/generated';
import { zCreateIssueReportRequest, zIssueCategory } from '../../api/generated/zod.gen';
import { ScreenshotField } from '../../components/settings/ScreenshotField';
import {
  EmptyState,
  FieldMessage,
  FormBody,
  FormTextField,
  OfflineBanner,
  OptionGrid,
  Screen,
  ScreenHeader,
  SubmitButton,
  useUnsavedChangesGuard,
  type IconName,
} from '../../components/ui';
import { useCreateIssueReport } from '../../hooks/settings/useCreateIssueReport';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { LocalFile } from '../../services/deviceFiles';
import { trimInput } from '../../utils/trimInput';

const CATEGORY_ICONS: Record<IssueCategory, IconName> = {
  bug: 'phone-portrait-outline',
  channel: 'chatbubbles-outline',
  ai: 'sparkles-outline',
  other: 'ellipsis-horizontal',
};

const textSchema = zCreateIssueReportRequest.shape.text;
const formSchema = z.object({ category: zIssueCategory, text: trimInput(textSchema) });

export function ReportIssueScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { email } = useCurrentUser();
  const form = useForm<z.infer<typeof formSchema>>({
    resolver: zodResolver(formSchema),
    defaultValues: { category: 'bug', text: '' },
  });
  const category = useController({ control: form.control, name: 'category' });
  const [screenshot, setScreenshot] = useState<LocalFile | null>(null);
  const createReport = useCreateIssueReport();
  const submission = useFormSubmit(form, (values) =>
    createReport.mutateAsync({ ...values, screenshot }),
  );
  const hasInput = form.formState.isDirty || screenshot !== null;
  const { leaveScreen } = useUnsavedChangesGuard(hasInput && !createReport.isSuccess);

  return (
    <Screen header={<ScreenHeader title={t('common:drawer.reportIssue')} />}>
      <OfflineBanner />
      {createReport.isSuccess ? (
        <EmptyState
          icon="checkmark-circle"
          variant="success"
          title={t('report.sentTitle')}
          message={t('report.sentMessage', { email })}
          action={{ label: t('common:actions.done'), onPress: leaveScreen }}
        />
      ) : (
        <FormBody footer={<SubmitButton label={t('report.submit')} submission={submission} />}>
          <OptionGrid
            label={t('report.category')}
            options={zIssueCategory.options.map((value) => ({
              value,
              label: t(`report.categories.${value}`),
              icon: CATEGORY_ICONS[value],
            }))}
            value={category.field.value}
            onChange={category.field.onChange}
          />
          <FormTextField
            multiline
            control={form.control}
            name="text"
            label={t('report.description')}
            placeholder={t('report.placeholder')}
            characterLimit={textSchema.maxLength ?? undefined}
          />
          <ScreenshotField value={screenshot} onChange={setScreenshot} />
          <FieldMessage tone="muted" message={t('report.logNotice')} />
        </FormBody>
      )}
    </Screen>
  );
}
