import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Faq } from '../../api/generated';
import { Card, Icon, Text } from '../ui';

export function FaqCard({ faq, onPress }: { faq: Faq; onPress: () => void }): ReactElement {
  const { t } = useTranslation('assistant');
  const isUsed = faq.useCount > 0;
  return (
    <Card onPress={onPress} className="mb-2.5 gap-1">
      <View className="flex-row items-center gap-3">
        <Text variant="bubble" weight="medium" numberOfLines={2} className="min-w-0 flex-1">
          {faq.question}
        </Text>
        <Icon name="chevron-forward" size={16} tone="muted" />
      </View>
      <Text variant="secondary" tone="muted" numberOfLines={2}>
        {faq.answer}
      </Text>
      <Text variant="caption" tone={isUsed ? 'success' : 'muted'} className="pt-0.5">
        {isUsed ? t('faqs.useCount', { count: faq.useCount }) : t('faqs.unused')}
      </Text>
    </Card>
  );
}
