import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Invitation, Team } from '../../api/generated';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatters } from '../../hooks/useFormatters';
import {
  Avatar,
  Badge,
  EmptyState,
  IconTile,
  Illustration,
  ListGroup,
  ListRow,
  Section,
} from '../ui';

interface TeamListProps {
  team: Team;
  /** Receives the id of a member or an invitation. */
  onSelect: (id: string) => void;
}

export function TeamList({
  team: { members, invitations },
  onSelect,
}: TeamListProps): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  const currentUser = useCurrentUser();
  const { formatDate } = useFormatters();

  function describeInvitation({ role, expiresAt, isExpired }: Invitation): string {
    const validity = isExpired
      ? t('invitation.expired')
      : t('invitation.validUntil', { date: formatDate(expiresAt, 'short') });
    return `${t(`common:roles.${role}`)} · ${validity}`;
  }

  return (
    <>
      <Section label={t('memberCount', { count: members.length })}>
        <ListGroup>
          {members.map(({ id, name, email, role }) => (
            <ListRow
              key={id}
              numberOfLines={1}
              leading={<Avatar name={name} size={40} />}
              title={id === currentUser.id ? t('ownName', { name }) : name}
              subtitle={email}
              badge={
                <Badge
                  label={t(`common:roles.${role}`)}
                  variant={role === 'owner' ? 'success' : 'neutral'}
                />
              }
              onPress={() => onSelect(id)}
              className="py-3.5"
            />
          ))}
        </ListGroup>
      </Section>
      {invitations.length > 0 && (
        <Section label={t('invited')}>
          <ListGroup>
            {invitations.map((invitation) => (
              <ListRow
                key={invitation.id}
                numberOfLines={1}
                leading={
                  <IconTile
                    icon="mail-outline"
                    variant={invitation.isExpired ? 'danger' : 'neutral'}
                  />
                }
                title={invitation.email}
                subtitle={describeInvitation(invitation)}
                onPress={() => onSelect(invitation.id)}
                className="py-3.5"
              />
            ))}
          </ListGroup>
        </Section>
      )}
      {members.length === 1 && invitations.length === 0 && (
        <View className="grow justify-center">
          <EmptyState
            isCompact
            illustration={<Illustration icon="people" />}
            title={t('empty.title')}
            message={t('empty.message')}
          />
        </View>
      )}
    </>
  );
}
