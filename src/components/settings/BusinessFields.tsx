import { useMemo, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { BusinessType } from '../../api/generated';
import { zBusinessType } from '../../api/generated/zod.gen';
import type { BusinessFormValues } from '../../hooks/settings/useBusinessForm';
import { useFormatters } from '../../hooks/useFormatters';
import { useLanguageOptions } from '../../hooks/useLanguageOptions';
import { selectInterfaceLanguage } from '../../i18n/languages';
import { getTimeZoneOptions } from '../../utils/timeZones';
import { OptionGrid, SelectField, type IconName } from '../ui';

export const BUSINESS_TYPE_ICONS: Record<BusinessType, IconName> = {
  salon: 'cut-outline',
  clinic: 'medkit-outline',
  fitness: 'barbell-outline',
  other: 'storefront-outline',
};

/** The business's type, time zone and default language, as edited in Onboarding and Settings. */
export function BusinessFields({
  control,
}: {
  control: Control<BusinessFormValues>;
}): ReactElement {
  const { t, i18n } = useTranslation('settings');
  const type = useController({ control, name: 'type' });
  const timezone = useController({ control, name: 'timezone' });
  const language = useController({ control, name: 'defaultLanguage' });
  const languageOptions = useLanguageOptions();
  const { formatTime } = useFormatters(timezone.field.value);
  const timeZoneOptions = useMemo(
    () => getTimeZoneOptions(timezone.field.value, selectInterfaceLanguage([i18n.language])),
    [timezone.field.value, i18n.language],
  );

  return (
    <>
      <OptionGrid
        label={t('business.type')}
        options={zBusinessType.options.map((value) => ({
          value,
          label: t(`business.types.${value}`),
          icon: BUSINESS_TYPE_ICONS[value],
        }))}
        value={type.field.value}
        onChange={type.field.onChange}
      />
      <SelectField
        label={t('business.timeZone')}
        icon="time-outline"
        hint={t('business.timeZoneHint', { time: formatTime(new Date()) })}
        error={timezone.fieldState.error?.message}
        options={timeZoneOptions}
        value={timezone.field.value}
        onChange={timezone.field.onChange}
      />
      <SelectField
        label={t('business.language')}
        icon="language-outline"
        hint={t('business.languageHint')}
        options={languageOptions}
        value={language.field.value}
        onChange={language.field.onChange}
      />
    </>
  );
}
