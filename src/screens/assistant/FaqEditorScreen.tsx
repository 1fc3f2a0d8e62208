import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { Faq } from '../../api/generated';
import { FaqForm } from '../../components/assistant/FaqForm';
import {
  EmptyState,
  Notice,
  QueryContent,
  Screen,
  ScreenHeader,
  SkeletonList,
  Text,
} from '../../components/ui';
import { useFaqs } from '../../hooks/assistant/useFaqs';
import { useIsOwner } from '../../hooks/useCurrentUser';
import type { RootScreenProps } from '../../navigation/types';

function SavedFaq({ faqId }: { faqId: string }): ReactElement {
  const { t } = useTranslation(['assistant', 'common']);
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const faqsQuery = useFaqs();

  // The FAQ stays in state once found, so that its deletion does not replace the closing editor.
  const [faq, setFaq] = useState<Faq>();
  const listedFaq = faqsQuery.data?.find(({ id }) => id === faqId);
  if (listedFaq && listedFaq !== faq) setFaq(listedFaq);

  const header = <ScreenHeader leading="close" title={t('faqEditor.viewTitle')} />;
  if (!faq) {
    const deletedState = (
      <EmptyState
        icon="trash"
        variant="neutral"
        title={t('faqEditor.deletedTitle')}
        message={t('faqEditor.deletedMessage')}
        action={{ label: t('common:actions.done'), onPress: () => navigation.goBack() }}
      />
    );
    return (
      <Screen header={header}>
        <QueryContent query={faqsQuery}>
          {() => (faqsQuery.isFetching ? <SkeletonList /> : deletedState)}
        </QueryContent>
      </Screen>
    );
  }

  const { question, answer } = faq;
  if (isOwner) return <FaqForm faqId={faqId} initialContent={{ question, answer }} />;
  return (
    <Screen header={header}>
      <ScrollView contentContainerClassName="gap-4 p-4">
        <Text variant="subheading">{question}</Text>
        <Text selectable>{answer}</Text>
        <Notice variant="neutral" icon="lock-closed-outline" title={t('faqEditor.ownerOnly')} />
      </ScrollView>
    </Screen>
  );
}

export function FaqEditorScreen({ route }: RootScreenProps<'FaqEditor'>): ReactElement {
  const { faqId, suggestionId, question = '', answer = '' } = route.params ?? {};
  if (faqId !== undefined) return <SavedFaq key={faqId} faqId={faqId} />;
  return <FaqForm suggestionId={suggestionId} initialContent={{ question, answer }} />;
}
