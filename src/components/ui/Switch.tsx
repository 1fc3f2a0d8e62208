import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { TRANSITION_DURATION_MS } from '../../theme';
import { triggerHaptic } from '../../utils/haptics';
import { mergeClassNames } from '../../utils/mergeClassNames';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

const THUMB_OFFSET = 18;

interface SwitchProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
  accessibilityLabel: string;
  accessibilityHint?: string;
  disabled?: boolean;
  testID?: string;
}

function SwitchTrack({ value }: Pick<SwitchProps, 'value'>): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_OFFSET : 0, { duration: TRANSITION_DURATION_MS }) },
    ],
  }));
  return (
    <View
      className={mergeClassNames(
        'w-[46px] items-start rounded-full p-[3px]',
        value ? 'bg-accent' : 'bg-control',
      )}
    >
      <Animated.View style={thumbStyle}>
        <View className="h-[22px] w-[22px] rounded-full bg-white" />
      </Animated.View>
    </View>
  );
}

function SwitchTouchable({
  value,
  onValueChange,
  ...touchableProps
}: PropsWithChildren<SwitchProps>): ReactElement {
  function toggleValue(): void {
    triggerHaptic('selection');
    onValueChange(!value);
  }

  return (
    <Touchable
      accessibilityRole="switch"
      aria-checked={value}
      onPress={toggleValue}
      className={mergeClassNames(
        'min-h-11 justify-center',
        touchableProps.disabled && 'opacity-40',
      )}
      {...touchableProps}
    />
  );
}

export function Switch(props: SwitchProps): ReactElement {
  return (
    <SwitchTouchable {...props}>
      <SwitchTrack value={props.value} />
    </SwitchTouchable>
  );
}

type SwitchRowProps = Omit<SwitchProps, 'accessibilityLabel' | 'accessibilityHint'> &
  Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading' | 'className'>;

/** A ListRow that toggles when any part of it is pressed. */
export function SwitchRow({
  title,
  subtitle,
  icon,
  leading,
  className,
  ...switchProps
}: SwitchRowProps): ReactElement {
  return (
    <SwitchTouchable accessibilityLabel={title} accessibilityHint={subtitle} {...switchProps}>
      <ListRow
        title={title}
        subtitle={subtitle}
        icon={icon}
        leading={leading}
        className={className}
        trailing={<SwitchTrack value={switchProps.value} />}
      />
    </SwitchTouchable>
  );
}
