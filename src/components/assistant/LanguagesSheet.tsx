import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReplyLanguage } from '../../api/generated';
import { useUpdateAssistantConfig } from '../../hooks/assistant/useAssistantConfig';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLanguageOptions } from '../../hooks/useLanguageOptions';
import {
  Button,
  Chip,
  ChipRow,
  OfflineBanner,
  Sheet,
  showErrorToast,
  showToast,
  type IconName,
} from '../ui';

interface LanguagesSheetProps {
  allowedLanguages: ReplyLanguage[];
  onClose: () => void;
}

export function LanguagesSheet({ allowedLanguages, onClose }: LanguagesSheetProps): ReactElement {
  const { t } = useTranslation(['assistant', 'common']);
  const { defaultLanguage } = useCurrentUser().business;
  const options = useLanguageOptions();
  const updateConfig = useUpdateAssistantConfig();
  const isOnline = useIsOnline();
  const [selectedLanguages, setSelectedLanguages] = useState(allowedLanguages);

  const defaultLanguageName = options.find(({ value }) => value === defaultLanguage)?.label;
  const areAllSelected = selectedLanguages.length === options.length;

  function getChipIcon(language: ReplyLanguage): IconName {
    if (language === defaultLanguage) return 'lock-closed';
    return selectedLanguages.includes(language) ? 'checkmark' : 'add';
  }

  function toggleLanguage(language: ReplyLanguage): void {
    if (language === defaultLanguage) {
      showToast(t('languages.defaultRequired'));
    } else if (selectedLanguages.includes(language)) {
      setSelectedLanguages(selectedLanguages.filter((selected) => selected !== language));
    } else {
      setSelectedLanguages([...selectedLanguages, language]);
    }
  }

  function toggleAllLanguages(): void {
    setSelectedLanguages(areAllSelected ? [defaultLanguage] : options.map(({ value }) => value));
  }

  function saveLanguages(): void {
    updateConfig.mutate(
      { allowedLanguages: selectedLanguages },
      { onSuccess: onClose, onError: showErrorToast },
    );
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('languages.title')}
      description={t('languages.description', { language: defaultLanguageName })}
      footer={
        <Button
          label={t('common:actions.save')}
          isLoading={updateConfig.isPending}
          disabled={!isOnline}
          onPress={saveLanguages}
        />
      }
    >
      <OfflineBanner className="rounded-xl" />
      <Button
        variant="link"
        size="small"
        label={t(areAllSelected ? 'languages.selectDefault' : 'languages.selectAll')}
        disabled={!isOnline}
        onPress={toggleAllLanguages}
        className="-my-2 self-start"
      />
      <ChipRow wraps>
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            role="checkbox"
            label={label}
            icon={getChipIcon(value)}
            isSelected={selectedLanguages.includes(value)}
            disabled={!isOnline}
            onPress={() => toggleLanguage(value)}
          />
        ))}
      </ChipRow>
    </Sheet>
  );
}
