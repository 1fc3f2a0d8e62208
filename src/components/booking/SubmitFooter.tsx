import type { ReactElement } from 'react';

import type { FormSubmit } from '../../hooks/useFormSubmit';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button, FormError } from '../ui';

interface SubmitFooterProps extends FormSubmit {
  label: string;
  disabled?: boolean;
}

export function SubmitFooter({
  label,
  disabled = false,
  submitForm,
  isSubmitting,
  errorMessage,
}: SubmitFooterProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <>
      <FormError message={errorMessage} />
      <Button
        label={label}
        isLoading={isSubmitting}
        disabled={disabled || !isOnline}
        onPress={submitForm}
      />
    </>
  );
}
