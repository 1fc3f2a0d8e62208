import type { PropsWithChildren, ReactElement } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { CalendarMutation } from '../../../hooks/booking/useCalendarMutations';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { DeleteButton, FormScreen, SubmitButton, useUnsavedChangesGuard } from '../../ui';
import { EditorHeader } from './EditorHeader';

interface CatalogItemEditorProps<Values extends FieldValues, Request> extends PropsWithChildren {
  kind: 'services' | 'specialists';
  /** Undefined while a new item is being added. */
  item?: { id: string; name: string };
  form: UseFormReturn<Values, unknown, Request>;
  onSave: (request: Request) => Promise<unknown>;
  deleteMutation: CalendarMutation<string>;
}

/** The screen around the fields of a service or a specialist. */
export function CatalogItemEditor<Values extends FieldValues, Request>({
  kind,
  item,
  form,
  onSave,
  deleteMutation,
  children,
}: CatalogItemEditorProps<Values, Request>): ReactElement {
  const { t } = useTranslation(['booking', 'common']);
  const { isDirty } = useFormState({ control: form.control });
  const { leaveScreen } = useUnsavedChangesGuard(isDirty);

  const submission = useFormSubmit(form, async (request) => {
    await onSave(request);
    leaveScreen();
  });

  const title = item ? t(`${kind}.editTitle`) : t(`${kind}.newTitle`);
  const deleteButton = item && (
    <DeleteButton
      itemId={item.id}
      mutation={deleteMutation}
      accessibilityLabel={t('common:actions.delete')}
      confirmation={{
        title: t('calendar.deleteTitle', { name: item.name }),
        message: t(`${kind}.deleteMessage`),
      }}
      onDeleted={leaveScreen}
    />
  );
  return (
    <FormScreen
      header={<EditorHeader title={title} trailing={deleteButton} />}
      footer={<SubmitButton label={t('common:actions.save')} submission={submission} />}
    >
      {children}
    </FormScreen>
  );
}
