import type { PropsWithChildren, ReactElement } from 'react';
import {
  FormProvider,
  useFormContext,
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { CalendarMutation } from '../../../hooks/booking/useCalendarMutations';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import {
  DeleteButton,
  FormScreen,
  FormTextField,
  SubmitButton,
  useUnsavedChangesGuard,
} from '../../ui';
import { EditorHeader } from './EditorHeader';

type CatalogKind = 'services' | 'specialists';

function NameField({ kind }: { kind: CatalogKind }): ReactElement {
  const { t } = useTranslation('booking');
  const { control } = useFormContext<{ name: string }>();
  return (
    <FormTextField
      control={control}
      name="name"
      label={t('calendar.name')}
      autoCapitalize={kind === 'specialists' ? 'words' : 'sentences'}
      returnKeyType="done"
    />
  );
}

interface CatalogItemEditorProps<Values extends FieldValues, Request> extends PropsWithChildren {
  kind: CatalogKind;
  /** Undefined while a new item is being added. */
  item?: { id: string; name: string };
  form: UseFormReturn<Values, unknown, Request>;
  onSave: (request: Request) => Promise<unknown>;
  deleteMutation: CalendarMutation<string>;
}

/** The screen that edits a service or a specialist. `children` are the fields after its name. */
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
      <FormProvider {...form}>
        <NameField kind={kind} />
        {children}
      </FormProvider>
    </FormScreen>
  );
}
