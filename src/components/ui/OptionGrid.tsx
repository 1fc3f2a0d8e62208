import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '../../utils/mergeClassNames';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionGridProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string; icon: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice among a few short options, as tiles in two columns. */
export function OptionGrid<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionGridProps<Value>): ReactElement {
  return (
    <View className="gap-2">
      <Text variant="label">{label}</Text>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2.5">
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              accessibilityRole="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              className={mergeClassNames(
                'grow basis-2/5 flex-row items-center gap-2.5 rounded-xl bg-elevated',
                isSelected ? 'border-2 border-accent p-[9px]' : 'border border-border p-2.5',
              )}
            >
              <IconTile icon={option.icon} size={36} variant={isSelected ? 'accent' : 'neutral'} />
              <Text variant="label" className="flex-1">
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
