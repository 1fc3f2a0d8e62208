import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Chat, MessageTemplate } from '../../api/generated';
import { startCall } from '../booking/startCall';
import { Button, Notice } from '../ui';
import { TemplateSheet } from './TemplateSheet';

const HOURS_PER_DAY = 24;

interface ClosedWindowNoticeProps {
  chat: Chat;
}

/** Replaces the composer once the platform no longer accepts free text in this chat. */
export function ClosedWindowNotice({
  chat: { id: chatId, channel, customer },
}: ClosedWindowNoticeProps): ReactElement {
  const { t } = useTranslation('integrations');
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { supportsTemplates, staffMessagingWindowHours } = channel.capabilities;
  const { phone } = customer;

  function openTemplate(template: MessageTemplate): void {
    setIsSheetOpen(false);
    navigation.navigate('SendTemplate', { chatId, template });
  }

  return (
    <>
      <Notice
        variant="neutral"
        icon="time-outline"
        title={t('closedWindow.title', {
          count: (staffMessagingWindowHours ?? HOURS_PER_DAY) / HOURS_PER_DAY,
        })}
        message={t(supportsTemplates ? 'closedWindow.templateMessage' : 'closedWindow.message', {
          platform: t(`kinds.${channel.kind}.platform`),
        })}
        className="rounded-2xl"
      >
        {(supportsTemplates || phone !== null) && (
          <View className="mt-1 flex-row flex-wrap gap-2">
            {supportsTemplates && (
              <Button
                variant="inverse"
                size="small"
                label={t('closedWindow.chooseTemplate')}
                onPress={() => setIsSheetOpen(true)}
              />
            )}
            {phone !== null && (
              <Button
                variant="secondary"
                size="small"
                icon="call-outline"
                label={t('closedWindow.call')}
                onPress={() => startCall(phone)}
              />
            )}
          </View>
        )}
      </Notice>
      {isSheetOpen && (
        <TemplateSheet
          channelId={channel.id}
          onSelect={openTemplate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
