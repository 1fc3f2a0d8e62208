import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FaqSuggestion } from '../../api/generated';
import { useDismissFaqSuggestion, useSaveFaq } from '../../hooks/assistant/useFaqMutations';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button, Card, Icon, IconButton, showErrorToast, showToast, Text } from '../ui';

interface FaqSuggestionCardProps {
  suggestion: FaqSuggestion;
  suggestionCount: number;
}

export function FaqSuggestionCard({
  suggestion,
  suggestionCount,
}: FaqSuggestionCardProps): ReactElement {
  const { t } = useTranslation(['assistant', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const saveFaq = useSaveFaq();
  const dismissSuggestion = useDismissFaqSuggestion();

  const { id: suggestionId, ...content } = suggestion;
  const isDisabled = !isOnline || saveFaq.isPending || dismissSuggestion.isPending;

  function approveSuggestion(): void {
    saveFaq
      .mutateAsync({ suggestionId, content })
      .then(() => showToast(t('faqEditor.saved')), showErrorToast);
  }

  return (
    <Card variant="accent" className="gap-1.5">
      <View className="flex-row items-center gap-1.5">
        <Icon name="sparkles" size={13} tone="accent" />
        <Text variant="caption" weight="medium" tone="accent" className="flex-1">
          {t('suggestions.label', { count: suggestionCount })}
        </Text>
        <IconButton
          icon="close"
          iconSize={20}
          tone="muted"
          accessibilityLabel={t('suggestions.dismiss')}
          isLoading={dismissSuggestion.isPending}
          disabled={isDisabled}
          onPress={() => dismissSuggestion.mutate(suggestionId, { onError: showErrorToast })}
          className="-my-3.5 -ml-2 -mr-3.5"
        />
      </View>
      <Text variant="bubble" weight="medium">
        {content.question}
      </Text>
      <Text variant="secondary">{content.answer}</Text>
      <View className="flex-row flex-wrap gap-x-1 gap-y-2 pt-1.5">
        <Button
          size="small"
          label={t('suggestions.approve')}
          isLoading={saveFaq.isPending}
          disabled={isDisabled}
          onPress={approveSuggestion}
        />
        <Button
          size="small"
          variant="ghost"
          label={t('common:actions.edit')}
          disabled={isDisabled}
          onPress={() => navigation.navigate('FaqEditor', { suggestionId, ...content })}
        />
      </View>
    </Card>
  );
}
