import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../ui';
import { EMAIL_INPUT_PROPS, NEXT_INPUT_PROPS } from './inputProps';

interface UsernameFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  onSubmitEditing: () => void;
}

/** The email above a password field, which password managers store as the username. */
export function UsernameField<Values extends FieldValues>(
  props: UsernameFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      label={t('email')}
      textContentType="username"
      {...EMAIL_INPUT_PROPS}
      {...NEXT_INPUT_PROPS}
      {...props}
    />
  );
}
