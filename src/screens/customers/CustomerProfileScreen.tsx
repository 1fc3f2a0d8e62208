import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { HiddenChatBanner } from '../../components/chats/HiddenChatBanner';
import { ProfileContact } from '../../components/customers/ProfileContact';
import { ProfileNotes } from '../../components/customers/ProfileNotes';
import { ProfileOptions } from '../../components/customers/ProfileOptions';
import { ProfileSummary } from '../../components/customers/ProfileSummary';
import {
  Button,
  OfflineBanner,
  QueryContent,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonGroup,
} from '../../components/ui';
import { useCustomer } from '../../hooks/customers/useCustomer';
import { useServerEvent } from '../../hooks/useServerEvent';
import type { RootScreenProps } from '../../navigation/types';

function ProfileSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="items-center gap-4 px-4 pt-4">
      <Skeleton className="h-[88px] w-[88px] rounded-full" />
      <Skeleton className="h-6 w-44" />
      <Skeleton className="w-24" />
      <Skeleton className="h-[72px] w-full rounded-xl" />
      <Skeleton className="mt-6 h-40 w-full rounded-xl" />
    </SkeletonGroup>
  );
}

export function CustomerProfileScreen({
  route,
  navigation,
}: RootScreenProps<'CustomerProfile'>): ReactElement {
  const { t } = useTranslation(['customers', 'common']);
  const { customerId, chatId } = route.params;
  const query = useCustomer(customerId);
  const sourceChat = query.data?.chats.find(({ id }) => id === chatId);

  useServerEvent('resource.changed', ({ resource }) => {
    if (resource === 'visits') void query.refetch();
  });

  function openEditor(): void {
    navigation.navigate('CustomerEditor', { customerId });
  }

  function openChat(selectedChatId: string): void {
    if (selectedChatId === chatId) navigation.popTo('ChatThread', { chatId });
    else navigation.push('ChatThread', { chatId: selectedChatId });
  }

  const editButton = (
    <Button
      variant="link"
      size="small"
      className="min-h-11 px-2.5"
      label={t('common:actions.edit')}
      onPress={openEditor}
    />
  );

  return (
    <Screen
      testID="customer-profile"
      header={<ScreenHeader title={t('profile.title')} trailing={query.data && editButton} />}
    >
      <OfflineBanner />
      {sourceChat?.isHidden && <HiddenChatBanner chatId={sourceChat.id} />}
      <QueryContent query={query} skeleton={<ProfileSkeleton />}>
        {(customer) => (
          <ScrollView contentContainerClassName="gap-6 px-4 pb-8 pt-4">
            <ProfileSummary customer={customer} />
            <ProfileNotes customer={customer} onEdit={openEditor} />
            <ProfileContact customer={customer} onEdit={openEditor} onOpenChat={openChat} />
            <ProfileOptions customer={customer} chat={sourceChat} />
          </ScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}
