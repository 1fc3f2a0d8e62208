import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, View } from 'react-native';

import type { Invitation } from '../../api/generated';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatters } from '../../hooks/useFormatters';
import { Button, Card, showErrorToast, showToast, Text } from '../ui';

/** An invitation's code, with the means to pass it on. */
export function InvitationCode({
  invitation: { code, url, expiresAt },
}: {
  invitation: Invitation;
}): ReactElement {
  const { t } = useTranslation('team');
  const { business } = useCurrentUser();
  const { formatDate } = useFormatters();

  async function copyCode(): Promise<void> {
    await setStringAsync(code);
    showToast(t('invitation.copied'));
  }

  async function shareInvitation(): Promise<void> {
    const message = t('invitation.shareMessage', { businessName: business.name, code, url });
    await Share.share({ message }).catch(() => showErrorToast(t('invitation.shareFailed')));
  }

  return (
    <Card variant="accent" className="items-center gap-1 py-5">
      <Text
        selectable
        variant="display"
        testID="invitation-code"
        className="text-center tracking-[2px]"
      >
        {code}
      </Text>
      <Text variant="caption" tone="accent" className="text-center">
        {t('invitation.codeValidity', { date: formatDate(expiresAt) })}
      </Text>
      <View className="mt-3 flex-row flex-wrap justify-center gap-2">
        <Button
          variant="inverse"
          size="small"
          icon="share-outline"
          label={t('invitation.share')}
          onPress={shareInvitation}
        />
        <Button
          variant="ghost"
          size="small"
          icon="copy-outline"
          label={t('invitation.copy')}
          onPress={copyCode}
        />
      </View>
    </Card>
  );
}
