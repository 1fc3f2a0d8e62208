import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { AssistantConfig, UpdateAssistantConfigRequest } from '../../api/generated';
import {
  useOptimisticConfig,
  useUpdateAssistantConfig,
} from '../../hooks/assistant/useAssistantConfig';
import { useSetupChecklist } from '../../hooks/assistant/useSetupChecklist';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsOnline } from '../../hooks/useIsOnline';
import { TonePicker } from '../onboarding/TonePicker';
import { IconTile, ListGroup, ListRow, Section, showErrorToast, SwitchRow } from '../ui';
import { LanguagesSheet } from './LanguagesSheet';
import { SetupChecklistCard } from './SetupChecklistCard';

interface BehaviourSettingsProps {
  savedConfig: AssistantConfig;
  onOpenTab: (tab: 'faqs' | 'test') => void;
}

export function BehaviourSettings({
  savedConfig,
  onOpenTab,
}: BehaviourSettingsProps): ReactElement {
  const { t } = useTranslation('assistant');
  const navigation = useNavigation();
  const { business } = useCurrentUser();
  const isOnline = useIsOnline();
  const config = useOptimisticConfig(savedConfig);
  const { data: checklist } = useSetupChecklist();
  const updateConfig = useUpdateAssistantConfig();
  const [isLanguagesSheetOpen, setIsLanguagesSheetOpen] = useState(false);

  const needsCalendar = config.mayBook && checklist?.hasCalendar === false;

  function saveChanges(changes: UpdateAssistantConfigRequest): void {
    updateConfig.mutateAsync(changes).catch(showErrorToast);
  }

  return (
    <ScrollView contentContainerClassName="gap-6 px-4 pb-8 pt-4">
      {checklist && !config.isChecklistHidden && (
        <SetupChecklistCard
          checklist={checklist}
          onOpenTab={onOpenTab}
          onHide={() => saveChanges({ isChecklistHidden: true })}
        />
      )}

      <ListGroup>
        <SwitchRow
          title={t('status.title')}
          subtitle={t(config.isEnabled ? 'status.on' : 'status.off')}
          leading={<IconTile icon="sparkles" variant={config.isEnabled ? 'accent' : 'neutral'} />}
          value={config.isEnabled}
          disabled={!isOnline}
          onValueChange={(isEnabled) => saveChanges({ isEnabled })}
          className="py-3.5"
        />
      </ListGroup>

      <Section label={t('behaviour.knowledge')}>
        <ListGroup>
          <ListRow
            icon="storefront-outline"
            title={t('facts.title')}
            subtitle={business.address ?? t('facts.summary')}
            hasChevron
            onPress={() => navigation.navigate('BusinessFacts')}
          />
          <ListRow
            icon="reader-outline"
            title={t('instructions.title')}
            subtitle={t('instructions.summary')}
            hasChevron
            onPress={() => navigation.navigate('AssistantInstructions')}
          />
        </ListGroup>
      </Section>

      <Section label={t('behaviour.rules')}>
        <ListGroup>
          <SwitchRow
            icon="calendar-outline"
            title={t('behaviour.mayBook')}
            subtitle={t('behaviour.mayBookHint')}
            value={config.mayBook}
            disabled={!isOnline}
            onValueChange={(mayBook) => saveChanges({ mayBook })}
          />
          {needsCalendar && (
            <ListRow
              icon="alert-circle-outline"
              title={t('behaviour.noCalendar')}
              subtitle={t('behaviour.noCalendarHint')}
              hasChevron
              onPress={() => navigation.navigate('CalendarSetup')}
            />
          )}
          <ListRow
            icon="language-outline"
            title={t('languages.title')}
            value={String(config.allowedLanguages.length)}
            hasChevron
            onPress={() => setIsLanguagesSheetOpen(true)}
          />
          <ListRow
            icon="hand-left-outline"
            title={t('keywords.title')}
            value={String(config.handoffKeywords.length)}
            hasChevron
            onPress={() => navigation.navigate('HandoffKeywords')}
          />
        </ListGroup>
      </Section>

      <Section label={t('behaviour.tone')}>
        <TonePicker
          value={config.tone}
          disabled={!isOnline}
          onChange={(tone) => saveChanges({ tone })}
        />
      </Section>

      {isLanguagesSheetOpen && (
        <LanguagesSheet
          allowedLanguages={config.allowedLanguages}
          onClose={() => setIsLanguagesSheetOpen(false)}
        />
      )}
    </ScrollView>
  );
}
