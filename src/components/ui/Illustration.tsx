import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { mergeClassNames } from '../../utils/mergeClassNames';
import { ChannelIcon } from './ChannelIcon';
import { Icon, type IconName } from './Icon';
import { TINTS, type Tint } from './tints';

const TILE_STYLES = [
  { left: 0, top: 28, transform: [{ rotate: '-10deg' }] },
  { right: 2, top: 0, transform: [{ rotate: '9deg' }] },
  { right: 6, bottom: 2, transform: [{ rotate: '12deg' }] },
];

/** The negative margin removes the space that the scale frees. */
const COMPACT_STYLE = { transform: [{ scale: 0.7 }], marginVertical: -22 };

const DEFAULT_TILES = [
  <View key="left" className="ml-2 h-5 w-5 rounded-md bg-sage" />,
  <View key="top" className="mr-6 mt-3 h-3.5 w-3.5 rounded-full bg-accent" />,
  <View key="bottom" className="mb-3 mr-3 h-6 w-6 rounded-lg bg-border" />,
];

interface IllustrationProps {
  icon: IconName;
  variant?: Tint;
  /** Up to three IconTiles, placed around the circle. */
  tiles?: ReactElement[];
}

export function Illustration({
  icon,
  variant = 'accent',
  tiles = DEFAULT_TILES,
}: IllustrationProps): ReactElement {
  const { className, tone } = TINTS[variant];
  const isCompactHeight = useIsCompactHeight();
  return (
    <View
      aria-hidden
      style={isCompactHeight ? COMPACT_STYLE : undefined}
      className="h-36 w-[172px] items-center justify-center"
    >
      <View
        className={mergeClassNames(
          'h-[130px] w-[130px] items-center justify-center rounded-full',
          className,
        )}
      >
        <Icon name={icon} size={60} tone={variant === 'accent' ? 'brand' : tone} />
      </View>
      {tiles.map((tile, index) => (
        <View key={index} className="absolute" style={TILE_STYLES[index]}>
          {tile}
        </View>
      ))}
    </View>
  );
}

const ILLUSTRATED_CHANNEL_KINDS = ['whatsapp', 'telegram_bot', 'instagram'] as const;

export function ChannelsIllustration(): ReactElement {
  return (
    <Illustration
      icon="chatbubbles"
      tiles={ILLUSTRATED_CHANNEL_KINDS.map((kind) => (
        <ChannelIcon key={kind} kind={kind} />
      ))}
    />
  );
}
