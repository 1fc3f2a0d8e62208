import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { getErrorMessage } from '../api/errors';
import { applyFieldErrors } from '../api/fieldErrors';

export interface FormSubmit {
  submitForm: () => void;
  isSubmitting: boolean;
  /** The last failure, unless it is shown under a field. */
  errorMessage: string | undefined;
}

/** Validates `form` and calls `onSubmit`. A failure keeps the values and is shown in the form. */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onSubmit: (values: Output) => Promise<unknown>,
): FormSubmit {
  const { isSubmitting, errors } = useFormState({ control: form.control });

  function showFormError(message: string): void {
    form.setError('root', { message });
    // On a small phone, the message does not fit between the focused field and the keyboard.
    Keyboard.dismiss();
  }

  async function submitValues(values: Output): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      if (!applyFieldErrors(error, form)) showFormError(getErrorMessage(error));
    }
  }

  function submitForm(): void {
    if (!isSubmitting) void form.handleSubmit(submitValues)();
  }

  return { submitForm, isSubmitting, errorMessage: errors.root?.message };
}
