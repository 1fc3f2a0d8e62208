import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export function Wordmark({ size = 26 }: { size?: number }): ReactElement {
  const dotSize = size * 0.2;
  return (
    <View accessible role="img" aria-label="Foyer" className="flex-row items-end">
      <Text
        weight="bold"
        allowFontScaling={false}
        style={{ fontSize: size, lineHeight: size * 1.25, letterSpacing: size * -0.035 }}
      >
        foyer
      </Text>
      <View
        className="rounded-full bg-accent"
        style={{
          width: dotSize,
          height: dotSize,
          marginBottom: size * 0.24,
          marginLeft: size * -0.04,
        }}
      />
    </View>
  );
}
