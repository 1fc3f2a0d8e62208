import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityList } from '../../components/followUps/ActivityList';
import { RuleList } from '../../components/followUps/RuleList';
import {
  IconButton,
  OfflineBanner,
  QueryContent,
  Screen,
  ScreenHeader,
  SkeletonList,
  UnderlineTabs,
} from '../../components/ui';
import { useFollowUpSetup } from '../../hooks/followUps/useFollowUpSetup';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { RootScreenProps } from '../../navigation/types';

const TABS = ['rules', 'activity'] as const;

export function FollowUpsScreen({ navigation }: RootScreenProps<'FollowUps'>): ReactElement {
  const { t } = useTranslation('followUps');
  const isOnline = useIsOnline();
  const setupQuery = useFollowUpSetup();
  const [tab, setTab] = useState<(typeof TABS)[number]>('rules');

  const addButton = (
    <IconButton
      icon="add"
      accessibilityLabel={t('add')}
      onPress={() => navigation.navigate('FollowUpEditor')}
      disabled={!isOnline}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t('title')} trailing={addButton} />}>
      <UnderlineTabs
        tabs={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      <OfflineBanner message={t('offline')} />
      {tab === 'activity' ? (
        <ActivityList onOpenRules={() => setTab('rules')} />
      ) : (
        <QueryContent query={setupQuery} skeleton={<SkeletonList variant="card" rowCount={3} />}>
          {(setup) => <RuleList {...setup} />}
        </QueryContent>
      )}
    </Screen>
  );
}
