import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { BehaviourSettings } from '../../components/assistant/BehaviourSettings';
import { FaqList } from '../../components/assistant/FaqList';
import { FaqListSkeleton } from '../../components/assistant/FaqListSkeleton';
import { SandboxChat } from '../../components/assistant/SandboxChat';
import {
  IconButton,
  OfflineBanner,
  QueryContent,
  Screen,
  ScreenHeader,
  UnderlineTabs,
} from '../../components/ui';
import { useAssistantConfig } from '../../hooks/assistant/useAssistantConfig';
import { useFaqs, useFaqSuggestions } from '../../hooks/assistant/useFaqs';
import { useSandbox } from '../../hooks/assistant/useSandbox';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { TabScreenProps } from '../../navigation/types';

const TABS_BY_ROLE = { owner: ['behaviour', 'faqs', 'test'], staff: ['faqs', 'test'] } as const;

type AssistantTab = (typeof TABS_BY_ROLE.owner)[number];

export function AssistantScreen({ navigation, route }: TabScreenProps<'Assistant'>): ReactElement {
  const { t } = useTranslation(['assistant', 'common']);
  const { role } = useCurrentUser();
  const isOnline = useIsOnline();
  const configQuery = useAssistantConfig();
  const faqsQuery = useFaqs();
  const suggestions = useFaqSuggestions();
  const sandbox = useSandbox();

  const tabs = TABS_BY_ROLE[role];
  const activeTab = tabs.find((tab) => tab === route.params?.tab) ?? tabs[0];

  function openTab(tab: AssistantTab): void {
    navigation.setParams({ tab });
  }

  const headerActions = (
    <>
      {activeTab === 'faqs' && role === 'owner' && (
        <IconButton
          icon="add"
          accessibilityLabel={t('faqs.add')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('FaqEditor')}
        />
      )}
      {activeTab === 'test' && sandbox.hasStarted && (
        <IconButton
          icon="refresh"
          accessibilityLabel={t('test.restart')}
          onPress={sandbox.resetConversation}
        />
      )}
    </>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <Screen
        header={
          <ScreenHeader
            leading="menu"
            title={t('common:tabs.assistant')}
            trailing={headerActions}
          />
        }
      >
        <UnderlineTabs
          tabs={tabs.map((tab) => ({
            value: tab,
            label: t(`tabs.${tab}`),
            count: tab === 'faqs' ? suggestions.length : 0,
          }))}
          value={activeTab}
          onChange={openTab}
        />
        <OfflineBanner message={t('offline')} />
        {activeTab === 'behaviour' && (
          <QueryContent query={configQuery}>
            {(config) => <BehaviourSettings savedConfig={config} onOpenTab={openTab} />}
          </QueryContent>
        )}
        {activeTab === 'faqs' && (
          <QueryContent query={faqsQuery} skeleton={<FaqListSkeleton />}>
            {(faqs) => <FaqList faqs={faqs} suggestions={suggestions} />}
          </QueryContent>
        )}
        {activeTab === 'test' && <SandboxChat sandbox={sandbox} />}
      </Screen>
    </KeyboardAvoidingView>
  );
}
