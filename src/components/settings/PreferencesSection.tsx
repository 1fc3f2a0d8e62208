import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NATIVE_LANGUAGE_NAMES } from '../../hooks/useLanguageOptions';
import { INTERFACE_LANGUAGES } from '../../i18n/languages';
import { updatePreferences, usePreferencesStore } from '../../stores/preferencesStore';
import { ListGroup, ListRow, PickerSheet, Section, type IconName, type PickerProps } from '../ui';

type PreferenceRowProps<Value extends string> = Omit<PickerProps<Value>, 'isOpen' | 'onClose'> & {
  icon: IconName;
};

function PreferenceRow<Value extends string>({
  icon,
  ...pickerProps
}: PreferenceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = pickerProps.options.find((option) => option.value === pickerProps.value);
  return (
    <>
      <ListRow
        hasChevron
        icon={icon}
        title={pickerProps.title}
        value={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet isOpen={isOpen} onClose={() => setIsOpen(false)} {...pickerProps} />
    </>
  );
}

/** The settings that are stored on this phone. */
export function PreferencesSection(): ReactElement {
  const { t } = useTranslation('settings');
  const preferences = usePreferencesStore();
  return (
    <Section label={t('preferences.title')}>
      <ListGroup>
        <PreferenceRow
          icon="contrast-outline"
          title={t('preferences.appearance')}
          options={[
            {
              value: 'system',
              label: t('preferences.system'),
              description: t('preferences.systemHint'),
              icon: 'phone-portrait-outline',
            },
            { value: 'light', label: t('preferences.light'), icon: 'sunny-outline' },
            { value: 'dark', label: t('preferences.dark'), icon: 'moon-outline' },
          ]}
          value={preferences.appearance}
          onChange={(appearance) => updatePreferences({ appearance })}
        />
        <PreferenceRow
          icon="language-outline"
          title={t('preferences.language')}
          options={[
            {
              value: 'system',
              label: t('preferences.system'),
              description: t('preferences.systemHint'),
            },
            ...INTERFACE_LANGUAGES.map((value) => ({ value, label: NATIVE_LANGUAGE_NAMES[value] })),
          ]}
          value={preferences.language}
          onChange={(language) => updatePreferences({ language })}
        />
      </ListGroup>
    </Section>
  );
}
