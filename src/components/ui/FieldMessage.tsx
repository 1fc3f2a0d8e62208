import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

export type FieldMessageTone = 'muted' | 'success' | 'danger';

interface FieldMessageProps {
  message: string;
  tone?: FieldMessageTone;
}

/** The error, confirmation or hint under a form control. */
export function FieldMessage({ message, tone = 'danger' }: FieldMessageProps): ReactElement {
  const isError = tone === 'danger';
  return (
    <View className="shrink flex-row gap-1">
      {tone !== 'muted' && (
        <View className="h-4 justify-center">
          <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} size={14} tone={tone} />
        </View>
      )}
      <Text
        variant="caption"
        tone={tone}
        role={isError ? 'alert' : undefined}
        aria-live="polite"
        className="shrink"
      >
        {message}
      </Text>
    </View>
  );
}
