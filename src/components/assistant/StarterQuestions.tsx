import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStarterQuestions } from '../../hooks/assistant/useFaqs';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Icon, ListGroup, ListRow, Section } from '../ui';

export function StarterQuestions(): ReactElement | null {
  const { t } = useTranslation('assistant');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { data: starterQuestions = [] } = useStarterQuestions();
  if (starterQuestions.length === 0) return null;

  return (
    <Section label={t('faqs.starters')} className="pt-3">
      <ListGroup>
        {starterQuestions.map(({ question }) => (
          <ListRow
            key={question}
            title={question}
            trailing={<Icon name="add-circle" size={22} tone="accent" />}
            disabled={!isOnline}
            onPress={() => navigation.navigate('FaqEditor', { question })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
