import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { NewCustomer } from '../../api/generated';
import { FormTextField } from '../ui';

/** The name and phone of the enclosing form. Autofill is off: it would offer the member's own. */
export function ContactFields(): ReactElement {
  const { t } = useTranslation('customers');
  const { control, setFocus } = useFormContext<NewCustomer>();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('fields.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('fields.phone')}
        placeholder={t('fields.optional')}
        keyboardType="phone-pad"
        autoComplete="off"
      />
    </>
  );
}
