import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Faq, FaqSuggestion } from '../../api/generated';
import { useIsOwner } from '../../hooks/useCurrentUser';
import { useIsOnline } from '../../hooks/useIsOnline';
import { SCREEN_MARGIN } from '../../theme';
import { normalizeSearchText } from '../../utils/normalizeSearchText';
import { FlashListCell } from '../lists/FlashListCell';
import { ListErrorBoundary } from '../lists/ListErrorBoundary';
import { EmptyState, SearchField, SectionLabel, type ButtonProps } from '../ui';
import { FaqCard } from './FaqCard';
import { FaqSuggestionCard } from './FaqSuggestionCard';
import { StarterQuestions } from './StarterQuestions';

/** Starter questions are offered until the list has this many FAQs. */
const STARTER_THRESHOLD = 5;

function filterFaqs(faqs: Faq[], searchText: string): Faq[] {
  const searchWords = normalizeSearchText(searchText).split(/\s+/);
  return faqs.filter(({ question, answer }) => {
    const faqText = normalizeSearchText(`${question} ${answer}`);
    return searchWords.every((word) => faqText.includes(word));
  });
}

function NoFaqsState({ searchText }: { searchText: string }): ReactElement {
  const { t } = useTranslation('assistant');
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const isOnline = useIsOnline();
  const addAction: ButtonProps = {
    label: t('faqs.write'),
    disabled: !isOnline,
    onPress: () => navigation.navigate('FaqEditor', { question: searchText }),
  };
  const action = isOwner ? addAction : undefined;

  if (searchText !== '') {
    return (
      <EmptyState
        isCompact
        icon="search"
        variant="neutral"
        title={t('faqs.noResultsTitle')}
        message={t('faqs.noResultsMessage')}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      isCompact
      icon="chatbubble-ellipses"
      title={t('faqs.emptyTitle')}
      message={t(isOwner ? 'faqs.emptyMessage' : 'faqs.emptyStaffMessage')}
      action={action}
    />
  );
}

export function FaqList({
  faqs,
  suggestions,
}: {
  faqs: Faq[];
  suggestions: FaqSuggestion[];
}): ReactElement {
  const { t } = useTranslation('assistant');
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const [searchText, setSearchText] = useState('');

  const isSearching = searchText.trim() !== '';
  const visibleFaqs = filterFaqs(faqs, searchText);
  const hasStarters = isOwner && !isSearching && faqs.length < STARTER_THRESHOLD;
  const [suggestion] = suggestions;

  return (
    <>
      {(faqs.length > 0 || isSearching) && (
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('faqs.search')}
          className="mx-4 mb-1 mt-3"
        />
      )}
      <ListErrorBoundary>
        <FlashList
          data={visibleFaqs}
          keyExtractor={({ id }) => id}
          CellRendererComponent={FlashListCell}
          renderItem={({ item }) => (
            <FaqCard
              faq={item}
              onPress={() => navigation.navigate('FaqEditor', { faqId: item.id })}
            />
          )}
          ListHeaderComponent={
            <View className="gap-3 pb-3 pt-2">
              {suggestion && !isSearching && (
                <FaqSuggestionCard suggestion={suggestion} suggestionCount={suggestions.length} />
              )}
              {visibleFaqs.length > 0 && (
                <SectionLabel
                  label={t('faqs.count', { count: visibleFaqs.length })}
                  className="pt-2"
                />
              )}
            </View>
          }
          ListEmptyComponent={<NoFaqsState searchText={searchText.trim()} />}
          ListFooterComponent={hasStarters ? <StarterQuestions /> : null}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN }}
        />
      </ListErrorBoundary>
    </>
  );
}
