import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '../../utils/mergeClassNames';
import { CountBadge } from './Badge';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface UnderlineTabsProps<Value extends string> {
  tabs: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function UnderlineTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: UnderlineTabsProps<Value>): ReactElement {
  return (
    <View accessibilityRole="tablist" className="flex-row border-b border-border px-4">
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            accessibilityRole="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            className={mergeClassNames(
              '-mb-px min-h-11 flex-1 flex-row items-center justify-center gap-1.5 border-b-2',
              isSelected ? 'border-accent' : 'border-transparent',
            )}
          >
            <Text
              variant="label"
              tone={isSelected ? 'default' : 'muted'}
              numberOfLines={1}
              className="shrink"
            >
              {tab.label}
            </Text>
            <CountBadge count={tab.count ?? 0} className="min-h-[18px] min-w-[18px] px-1" />
          </Touchable>
        );
      })}
    </View>
  );
}
