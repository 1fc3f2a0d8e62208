import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export function Wordmark({ size = 26 }: { size?: number }): ReactElement {
  const dotSize = size * 0.2;
  const textPadding = size * 0.05;
  return (
    <View accessible role="img" aria-label="Foyer" className="flex-row items-end">
      <Text
        weight="bold"
        allowFontScaling={false}
        style={{
          fontSize: size,
          lineHeight: size * 1.25,
          letterSpacing: size * -0.035,
          // A phone clips text to its box, which the negative spacing ends inside the last letter.
          paddingRight: textPadding,
        }}
      >
        foyer
      </Text>
      <View
        className="rounded-full bg-accent"
        style={{
          width: dotSize,
          height: dotSize,
          marginBottom: size * 0.24,
          marginLeft: size * -0.04 - textPadding,
        }}
      />
    </View>
  );
}
