import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Customer } from '../../api/generated';
import { useLanguageOptions } from '../../hooks/useLanguageOptions';
import { formatPhone } from '../../utils/formatPhone';
import { ChannelIcon, ListGroup, ListRow, Section } from '../ui';

interface ProfileContactProps {
  customer: Customer;
  onEdit: () => void;
  onOpenChat: (chatId: string) => void;
}

export function ProfileContact({
  customer: { phone, language, chats },
  onEdit,
  onOpenChat,
}: ProfileContactProps): ReactElement {
  const { t } = useTranslation(['customers', 'integrations']);
  const languageName = useLanguageOptions().find(({ value }) => value === language)?.label;

  return (
    <Section label={t('profile.contact')}>
      <ListGroup>
        <ListRow
          icon="call-outline"
          title={t('fields.phone')}
          value={phone ? formatPhone(phone) : t('profile.addPhone')}
          hasChevron
          onPress={onEdit}
        />
        {chats.map(({ id, channelKind, handle }) => (
          <ListRow
            key={id}
            leading={<ChannelIcon kind={channelKind} size={22} shape="circle" />}
            title={t(`integrations:kinds.${channelKind}.platform`)}
            value={handle ? `@${handle}` : t('profile.openChat')}
            hasChevron
            onPress={() => onOpenChat(id)}
          />
        ))}
        <ListRow
          icon="language-outline"
          title={t('profile.language')}
          value={languageName ?? language?.toUpperCase() ?? t('profile.unknownLanguage')}
        />
      </ListGroup>
    </Section>
  );
}
