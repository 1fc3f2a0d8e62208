import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Icon, IconButton, Text } from '../ui';

interface ReplyHintProps {
  onPause: () => void;
  onDismiss: () => void;
}

/** Tells a member who has just replied that replying did not pause the AI. */
export function ReplyHint({ onPause, onDismiss }: ReplyHintProps): ReactElement {
  const { t } = useTranslation('thread');
  return (
    <View aria-live="polite" className="flex-row items-center rounded-2xl bg-accentSurface pl-3">
      <Icon name="sparkles" size={14} tone="accent" />
      <Text variant="caption" className="flex-1 px-2 py-1.5">
        {t('replyHint.text')}
      </Text>
      <Button variant="link" size="small" label={t('replyHint.pause')} onPress={onPause} />
      <IconButton
        icon="close"
        iconSize={16}
        tone="muted"
        accessibilityLabel={t('replyHint.dismiss')}
        onPress={onDismiss}
      />
    </View>
  );
}
