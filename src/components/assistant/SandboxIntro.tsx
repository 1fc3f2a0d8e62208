import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useFaqs } from '../../hooks/assistant/useFaqs';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Chip, Illustration, Text } from '../ui';

/** The number of samples that come from the opening hours and the FAQs. */
const MAX_ANSWERABLE_SAMPLE_COUNT = 2;

export function SandboxIntro({
  onSelectQuestion,
}: {
  onSelectQuestion: (question: string) => void;
}): ReactElement {
  const { t } = useTranslation('assistant');
  const { business } = useCurrentUser();
  const { data: faqs = [] } = useFaqs();
  const isOnline = useIsOnline();
  const isCompactHeight = useIsCompactHeight();

  // The first sample is always one that the assistant can answer with what it has been told.
  const answerableQuestions = new Set([
    ...(business.openingHours ? [t('test.samples.hours')] : []),
    ...faqs.map(({ question }) => question),
  ]);
  const sampleQuestions = new Set([
    ...[...answerableQuestions].slice(0, MAX_ANSWERABLE_SAMPLE_COUNT),
    t('test.samples.person'),
    t('test.samples.booking'),
  ]);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-4 px-8 py-4"
    >
      {!isCompactHeight && <Illustration icon="sparkles" />}
      <View className="max-w-full gap-2">
        <Text accessibilityRole="header" variant="heading" className="text-center">
          {t('test.title')}
        </Text>
        <Text variant="secondary" tone="muted" className="text-center">
          {t('test.description')}
        </Text>
      </View>
      <View className="max-w-full items-center">
        {[...sampleQuestions].map((question) => (
          <Chip
            key={question}
            label={question}
            disabled={!isOnline}
            onPress={() => onSelectQuestion(question)}
          />
        ))}
      </View>
    </ScrollView>
  );
}
