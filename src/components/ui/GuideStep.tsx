import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '../../utils/mergeClassNames';
import { Icon } from './Icon';
import { Text } from './Text';

interface GuideStepProps extends PropsWithChildren {
  number: number;
  title: string;
  description?: string;
  isComplete?: boolean;
}

/** A numbered instruction, with its button or field as children. */
export function GuideStep({
  number,
  title,
  description,
  isComplete = false,
  children,
}: GuideStepProps): ReactElement {
  return (
    <View className="flex-row gap-3.5">
      <View
        className={mergeClassNames(
          'h-[30px] w-[30px] items-center justify-center rounded-full',
          isComplete ? 'bg-successSurface' : 'bg-accentSurface',
        )}
      >
        {isComplete ? (
          <Icon name="checkmark" size={16} tone="success" />
        ) : (
          <Text variant="label" weight="semibold" tone="accent">
            {number}
          </Text>
        )}
      </View>
      <View className="flex-1 gap-3 pt-1">
        <View className="gap-1">
          <Text variant="bodyStrong">{title}</Text>
          {description !== undefined && (
            <Text variant="secondary" tone="muted">
              {description}
            </Text>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}
