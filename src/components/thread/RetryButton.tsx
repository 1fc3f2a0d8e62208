import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Touchable } from '../ui';

interface RetryButtonProps {
  label: string;
  onPress: () => void;
}

export function RetryButton({ label, onPress }: RetryButtonProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={onPress}
      className="h-11 w-11 items-center justify-center"
    >
      <View className="h-[26px] w-[26px] items-center justify-center rounded-full bg-danger">
        <Icon name="refresh" size={16} tone="onInverse" />
      </View>
    </Touchable>
  );
}
