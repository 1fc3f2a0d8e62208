import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { mergeClassNames } from '../../utils/mergeClassNames';
import { Bubble, Icon, Text, type BubbleSender } from '../ui';
import { THUMBNAIL_WIDTH } from './Thumbnail';

interface MessageBubbleProps extends PropsWithChildren {
  sender: BubbleSender;
  hasTail: boolean;
  /** Wraps a caption at the width of its photo. */
  hasImage: boolean;
  onLongPress: () => void;
  /** A button on the bubble's inner side. */
  accessory?: ReactNode;
}

export function MessageBubble({
  sender,
  hasTail,
  hasImage,
  onLongPress,
  accessory,
  children,
}: MessageBubbleProps): ReactElement {
  const isIncoming = sender === 'customer';
  return (
    <View className={mergeClassNames('flex-row items-center', !isIncoming && 'justify-end')}>
      {!isIncoming && accessory}
      <Bubble
        sender={sender}
        hasTail={hasTail}
        onLongPress={onLongPress}
        // An accessible container would hide its links and controls from screen readers.
        accessible={false}
        accessibilityRole="none"
        tabIndex={-1}
        className="overflow-hidden p-0"
      >
        <View style={hasImage && { width: THUMBNAIL_WIDTH }}>{children}</View>
      </Bubble>
      {isIncoming && accessory}
    </View>
  );
}

export function DeletedBubble({ sender }: { sender: BubbleSender }): ReactElement {
  const { t } = useTranslation('thread');
  return (
    <Bubble
      sender={sender}
      className="flex-row items-center gap-1.5 border border-border bg-transparent"
    >
      <Icon name="ban-outline" size={15} tone="muted" />
      <Text variant="secondary" tone="muted">
        {t('message.deleted')}
      </Text>
    </Bubble>
  );
}
