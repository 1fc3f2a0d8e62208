import type { ReactElement } from 'react';
import { useWatch, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { zSignUpRequest } from '../../api/generated/zod.gen';
import { FormTextField } from '../ui';

const passwordSchema = zSignUpRequest.shape.password;

interface NewPasswordFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  onSubmitEditing: () => void;
}

/** A password field whose length rule turns green once it is met. */
export function NewPasswordField<Values extends FieldValues>(
  props: NewPasswordFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation('auth');
  const password = useWatch({ control: props.control, name: props.name });
  return (
    <FormTextField
      isPassword
      autoComplete="new-password"
      returnKeyType="done"
      hint={t('passwordRule', { minimum: passwordSchema.minLength })}
      hintTone={passwordSchema.safeParse(password).success ? 'success' : 'muted'}
      {...props}
    />
  );
}
