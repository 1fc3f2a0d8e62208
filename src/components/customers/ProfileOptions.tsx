import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Customer, CustomerChat } from '../../api/generated';
import { useUpdateChat } from '../../hooks/chats/useUpdateChat';
import { useUpdateCustomer } from '../../hooks/customers/useCustomerMutations';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  ListGroup,
  ListRow,
  Section,
  showErrorToast,
  showToast,
  SwitchRow,
  useConfirm,
} from '../ui';

function HideChatRow({
  chatId,
  customerName,
}: {
  chatId: string;
  customerName: string;
}): ReactElement {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const requestConfirmation = useConfirm();
  const updateChat = useUpdateChat(chatId);

  function returnToChats(): void {
    showToast(t('hide.done'));
    navigation.dispatch(StackActions.popToTop());
  }

  async function hideChat(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('hide.title'),
      message: t('hide.message', { name: customerName }),
      confirmLabel: t('hide.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      updateChat.mutate({ isHidden: true }, { onSuccess: returnToChats, onError: showErrorToast });
    }
  }

  return (
    <ListRow
      icon="eye-off-outline"
      tone="danger"
      title={t('hide.action')}
      subtitle={t('hide.hint')}
      disabled={!isOnline || updateChat.isPending}
      onPress={hideChat}
    />
  );
}

interface ProfileOptionsProps {
  customer: Customer;
  /** The chat that the profile was opened from. */
  chat: CustomerChat | undefined;
}

export function ProfileOptions({ customer, chat }: ProfileOptionsProps): ReactElement {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const updateCustomer = useUpdateCustomer(customer.id);
  const pendingChanges = updateCustomer.isPending ? updateCustomer.variables : undefined;

  return (
    <Section label={t('profile.options')}>
      <ListGroup>
        <SwitchRow
          icon="alarm-outline"
          title={t('profile.followUps')}
          subtitle={t('profile.followUpsHint')}
          value={pendingChanges?.areFollowUpsEnabled ?? customer.areFollowUpsEnabled}
          disabled={!isOnline}
          onValueChange={(areFollowUpsEnabled) =>
            updateCustomer.mutate({ areFollowUpsEnabled }, { onError: showErrorToast })
          }
        />
        <ListRow
          icon="link-outline"
          title={t('link.action')}
          subtitle={t('link.hint')}
          hasChevron
          disabled={!isOnline}
          onPress={() => navigation.navigate('LinkCustomer', { customerId: customer.id })}
        />
        {chat && !chat.isHidden && <HideChatRow chatId={chat.id} customerName={customer.name} />}
      </ListGroup>
    </Section>
  );
}
