import type { ReactElement } from 'react';

import type { FormSubmit } from '../../hooks/useFormSubmit';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button, type ButtonProps } from './Button';
import { FormError } from './ErrorState';

interface SubmitButtonProps extends Pick<ButtonProps, 'label' | 'variant'> {
  submission: FormSubmit;
}

/** A form's footer: the last failure, and a button that is disabled while offline. */
export function SubmitButton({ submission, ...buttonProps }: SubmitButtonProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <>
      <FormError message={submission.errorMessage} />
      <Button
        disabled={!isOnline}
        isLoading={submission.isSubmitting}
        onPress={submission.submitForm}
        {...buttonProps}
      />
    </>
  );
}
