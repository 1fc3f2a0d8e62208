import { zodResolver } from '@hookform/resolvers/zod';
import { getLocales } from 'expo-localization';
import { useMemo, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import type { Business } from '../../api/generated';
import { zUpdateBusinessRequest, zWeeklyHours } from '../../api/generated/zod.gen';
import { TrainingFormBody } from '../../components/assistant/TrainingFormBody';
import {
  FormTextField,
  Notice,
  Screen,
  ScreenHeader,
  Section,
  SelectField,
  showToast,
  useUnsavedChangesGuard,
  WeeklyHoursEditor,
} from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useUpdateBusiness } from '../../hooks/useUpdateBusiness';
import { CURRENCY_CODES, getCurrencyName, getRegionCurrency } from '../../utils/currencies';
import { getTypicalOpeningHours } from '../../utils/typicalOpeningHours';
import { isValidWeeklyHours } from '../../utils/weeklyHours';

const formSchema = zUpdateBusinessRequest
  .pick({ address: true, currency: true })
  .extend({ openingHours: zWeeklyHours.refine(isValidWeeklyHours) });

function getInitialValues(business: Business): z.input<typeof formSchema> {
  const { regionCode } = getLocales()[0];
  return {
    address: business.address ?? '',
    openingHours: business.openingHours ?? getTypicalOpeningHours(business.type, regionCode),
    currency: business.currency ?? getRegionCurrency(regionCode),
  };
}

export function BusinessFactsScreen(): ReactElement {
  const { t, i18n } = useTranslation('assistant');
  const { business } = useCurrentUser();
  const isOnline = useIsOnline();
  const updateBusiness = useUpdateBusiness();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: getInitialValues(business),
  });
  const { isDirty, errors } = form.formState;
  const { leaveScreen } = useUnsavedChangesGuard(isDirty);
  const submission = useFormSubmit(form, async (values) => {
    await updateBusiness.mutateAsync(values);
    showToast(t('saved'));
    leaveScreen();
  });
  const errorMessage = errors.openingHours ? t('facts.invalidHours') : submission.errorMessage;

  const currencyOptions = useMemo(
    () =>
      CURRENCY_CODES.map((code) => ({
        value: code,
        label: `${code} · ${getCurrencyName(code, i18n.language)}`,
      })),
    [i18n.language],
  );

  return (
    <Screen header={<ScreenHeader leading="close" title={t('facts.title')} />}>
      <TrainingFormBody submission={{ ...submission, errorMessage }}>
        {business.openingHours === null && (
          <Notice
            icon="sparkles"
            title={t('facts.prefilledTitle')}
            message={t('facts.prefilledMessage')}
          />
        )}
        <FormTextField
          control={form.control}
          name="address"
          label={t('facts.address')}
          placeholder={t('facts.addressPlaceholder')}
          editable={isOnline}
          autoCapitalize="words"
          autoComplete="street-address"
          returnKeyType="done"
        />
        <Controller
          control={form.control}
          name="currency"
          render={({ field }) => (
            <SelectField
              label={t('facts.currency')}
              placeholder={t('facts.currencyPlaceholder')}
              options={currencyOptions}
              value={field.value ?? undefined}
              onChange={field.onChange}
              disabled={!isOnline}
            />
          )}
        />
        <Section label={t('facts.openingHours')}>
          <Controller
            control={form.control}
            name="openingHours"
            render={({ field }) => (
              <WeeklyHoursEditor
                value={field.value}
                onChange={field.onChange}
                disabled={!isOnline}
              />
            )}
          />
        </Section>
      </TrainingFormBody>
    </Screen>
  );
}
