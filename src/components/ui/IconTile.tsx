import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '../../utils/mergeClassNames';
import { Icon, type IconName } from './Icon';
import { TINTS } from './tints';

const VARIANTS = {
  ...TINTS,
  olive: { className: 'bg-olive', tone: 'white' },
  stone: { className: 'bg-stone', tone: 'white' },
  telegram: { className: 'bg-telegram', tone: 'white' },
  whatsapp: { className: 'bg-whatsapp', tone: 'white' },
  instagram: { className: 'bg-instagram', tone: 'white' },
} as const;

export interface IconTileProps {
  icon: IconName;
  variant?: keyof typeof VARIANTS;
  size?: number;
  shape?: 'square' | 'circle';
}

export function IconTile({
  icon,
  variant = 'neutral',
  size = 40,
  shape = 'square',
}: IconTileProps): ReactElement {
  const { className, tone } = VARIANTS[variant];
  const isCircle = shape === 'circle';
  return (
    <View
      className={mergeClassNames('items-center justify-center', className)}
      style={{ width: size, height: size, borderRadius: size * (isCircle ? 0.5 : 0.29) }}
    >
      <Icon name={icon} size={Math.round(size * (isCircle ? 0.62 : 0.54))} tone={tone} />
    </View>
  );
}
