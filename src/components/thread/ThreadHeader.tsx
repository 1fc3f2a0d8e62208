import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Chat } from '../../api/generated';
import type { AiStatus } from '../../hooks/thread/useAiStatus';
import { mergeClassNames } from '../../utils/mergeClassNames';
import { CustomerAvatar } from '../customers/CustomerAvatar';
import { Icon, IconButton, Text, Touchable } from '../ui';

/** On a narrower window the name needs the space of the avatar and of the AI toggle's label. */
const MIN_REGULAR_WIDTH = 360;

const AI_STATUS_STYLES = {
  on: { icon: 'sparkles', tone: 'accent', className: 'bg-accentSurface' },
  paused: { icon: 'pause', tone: 'muted', className: 'bg-surface' },
  waiting: { icon: 'hand-left', tone: 'muted', className: 'bg-surface' },
  off: { icon: 'power', tone: 'muted', className: 'bg-surface' },
  unavailable: { icon: 'power', tone: 'muted', className: 'bg-surface' },
} as const;

interface AiToggleProps {
  status: AiStatus;
  /** Shows the status as an icon beside "AI". */
  isCompact: boolean;
  onPress: () => void;
}

function AiToggle({ status, isCompact, onPress }: AiToggleProps): ReactElement {
  const { t } = useTranslation('thread');
  const { icon, tone, className } = AI_STATUS_STYLES[status];
  const label = t(`header.ai.${status}`);
  return (
    <Touchable accessibilityLabel={label} onPress={onPress} className="min-h-11 justify-center">
      <View
        className={mergeClassNames(
          'min-h-8 flex-row items-center gap-1 rounded-full px-2.5',
          className,
        )}
      >
        <Icon name={icon} size={14} tone={tone} />
        <Text variant="label" tone={tone} maxFontSizeMultiplier={1.2}>
          {isCompact ? t('sender.ai') : label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ThreadHeaderProps {
  chat: Chat;
  aiStatus: AiStatus;
  onAiPress: () => void;
  onVisitsPress: () => void;
}

export function ThreadHeader({
  chat: { id: chatId, customer, channel },
  aiStatus,
  onAiPress,
  onVisitsPress,
}: ThreadHeaderProps): ReactElement {
  const { t } = useTranslation(['thread', 'ui', 'integrations']);
  const navigation = useNavigation();
  const isRegularWidth = useWindowDimensions().width >= MIN_REGULAR_WIDTH;
  const channelName = t(`integrations:kinds.${channel.kind}.platform`);
  const isAiOn = aiStatus === 'on';
  const visitText =
    customer.visitCount > 0 && t('header.visitCount', { count: customer.visitCount });
  // The other statuses have longer labels, which would truncate the name if the toggle showed them.
  const detail = isAiOn ? visitText : t(`header.ai.${aiStatus}`);

  return (
    <View className="min-h-14 flex-row items-center border-b border-border px-1.5">
      <IconButton
        icon="chevron-back"
        accessibilityLabel={t('ui:back')}
        onPress={() => navigation.goBack()}
      />
      <Touchable
        accessibilityLabel={t('header.openProfile', { name: customer.name })}
        onPress={() => navigation.navigate('CustomerProfile', { customerId: customer.id, chatId })}
        className="min-h-11 flex-1 flex-row items-center gap-2.5 pr-2"
      >
        {isRegularWidth && <CustomerAvatar customer={customer} size={38} />}
        <View className="flex-1">
          <View className="flex-row items-center gap-0.5">
            <Text weight="semibold" numberOfLines={1} className="shrink">
              {customer.name}
            </Text>
            <Icon name="chevron-forward" size={14} tone="muted" />
          </View>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {[channelName, detail].filter(Boolean).join(' · ')}
          </Text>
        </View>
      </Touchable>
      <AiToggle status={aiStatus} isCompact={!isRegularWidth || !isAiOn} onPress={onAiPress} />
      <IconButton
        icon="calendar-outline"
        accessibilityLabel={t('header.visits')}
        onPress={onVisitsPress}
      />
    </View>
  );
}
