import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RuleForm } from '../../components/followUps/RuleForm';
import { TRIGGERS } from '../../components/followUps/triggers';
import { QueryContent, Screen, ScreenHeader, SkeletonList } from '../../components/ui';
import { useFollowUpSetup } from '../../hooks/followUps/useFollowUpSetup';
import type { RootScreenProps } from '../../navigation/types';

export function FollowUpEditorScreen({
  route: { params },
}: RootScreenProps<'FollowUpEditor'>): ReactElement {
  const { t } = useTranslation('followUps');
  const setupQuery = useFollowUpSetup();

  if (!setupQuery.data) {
    return (
      <Screen header={<ScreenHeader leading="close" title={t('title')} />}>
        <QueryContent query={setupQuery} skeleton={<SkeletonList variant="card" rowCount={3} />}>
          {() => null}
        </QueryContent>
      </Screen>
    );
  }

  const { rules, options } = setupQuery.data;
  return (
    <RuleForm
      options={options}
      rule={rules.find(({ id }) => id === params?.ruleId)}
      // A deep link can carry any text as the trigger.
      initialTrigger={TRIGGERS.find((trigger) => trigger === params?.trigger) ?? 'reminder'}
    />
  );
}
