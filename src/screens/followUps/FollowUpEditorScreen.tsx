import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FollowUpRule } from '../../api/generated';
import { RuleForm } from '../../components/followUps/RuleForm';
import { TRIGGERS } from '../../components/followUps/triggers';
import { EmptyState, QueryContent, Screen, ScreenHeader, SkeletonList } from '../../components/ui';
import { useFollowUpSetup } from '../../hooks/followUps/useFollowUpSetup';
import type { RootScreenProps } from '../../navigation/types';

export function FollowUpEditorScreen({
  navigation,
  route: { params = {} },
}: RootScreenProps<'FollowUpEditor'>): ReactElement {
  const { t } = useTranslation('followUps');
  const setupQuery = useFollowUpSetup();

  // The form stays mounted when its rule is deleted, so that it can close the screen.
  const [openedRule, setOpenedRule] = useState<FollowUpRule>();
  const rule = setupQuery.data?.rules.find(({ id }) => id === params.ruleId);
  if (rule && !openedRule) {
    setOpenedRule(rule);
  }

  if (setupQuery.data && (params.ruleId === undefined || openedRule)) {
    return (
      <RuleForm
        options={setupQuery.data.options}
        initialRule={openedRule}
        // A deep link can carry any text as the trigger.
        initialTrigger={TRIGGERS.find((trigger) => trigger === params.trigger) ?? 'reminder'}
      />
    );
  }

  return (
    <Screen header={<ScreenHeader leading="close" title={t('title')} />}>
      <QueryContent query={setupQuery} skeleton={<SkeletonList variant="card" rowCount={3} />}>
        {() => (
          <EmptyState
            icon="trash"
            variant="neutral"
            title={t('deleted.title')}
            message={t('deleted.message')}
            action={{ label: t('deleted.action'), onPress: () => navigation.popTo('FollowUps') }}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
