import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InvitationSheet } from '../../components/team/InvitationSheet';
import { MemberSheet } from '../../components/team/MemberSheet';
import { TeamList } from '../../components/team/TeamList';
import {
  Button,
  FormBody,
  OfflineBanner,
  QueryContent,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import { useTeam } from '../../hooks/team/useTeam';
import { useIsOnline } from '../../hooks/useIsOnline';

export function TeamScreen(): ReactElement {
  const { t } = useTranslation('team');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const teamQuery = useTeam();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const members = teamQuery.data?.members ?? [];
  const selectedMember = members.find(({ id }) => id === selectedId);
  const selectedInvitation = teamQuery.data?.invitations.find(({ id }) => id === selectedId);
  const hasOtherOwner = members.some(({ id, role }) => role === 'owner' && id !== selectedId);

  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <OfflineBanner />
      <QueryContent query={teamQuery}>
        {(team) => (
          <FormBody
            footer={
              <Button
                icon="add"
                label={t('invite.title')}
                disabled={!isOnline}
                onPress={() => navigation.navigate('InviteMember')}
              />
            }
          >
            <TeamList team={team} onSelect={setSelectedId} />
          </FormBody>
        )}
      </QueryContent>
      {selectedMember && (
        <MemberSheet
          member={selectedMember}
          isLastOwner={!hasOtherOwner}
          onClose={() => setSelectedId(null)}
        />
      )}
      {selectedInvitation && (
        <InvitationSheet invitation={selectedInvitation} onClose={() => setSelectedId(null)} />
      )}
    </Screen>
  );
}
