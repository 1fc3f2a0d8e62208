import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getBubbleTone, Icon, Spinner, Text, type BubbleSender, type IconName } from '../ui';

export interface MediaSummaryProps {
  sender: BubbleSender;
  icon: IconName;
  title: string;
  detail?: string;
  isLoading?: boolean;
}

/** An icon with one or two lines of text, inside a bubble. */
export function MediaSummary({
  sender,
  icon,
  title,
  detail,
  isLoading = false,
}: MediaSummaryProps): ReactElement {
  const tone = getBubbleTone(sender);
  return (
    <View className="flex-row items-center gap-2.5 px-3.5 py-2.5">
      <View className="w-7 items-center">
        {isLoading ? <Spinner tone={tone} /> : <Icon name={icon} size={26} tone={tone} />}
      </View>
      <View className="shrink">
        <Text variant="label" tone={tone} numberOfLines={2}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" tone={tone} className="opacity-70">
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}
