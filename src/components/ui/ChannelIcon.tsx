import type { ReactElement } from 'react';

import { IconTile, type IconTileProps } from './IconTile';

const CHANNEL_TILES = {
  telegram_bot: { icon: 'paper-plane', variant: 'telegram' },
  telegram_business: { icon: 'paper-plane', variant: 'telegram' },
  whatsapp: { icon: 'logo-whatsapp', variant: 'whatsapp' },
  instagram: { icon: 'logo-instagram', variant: 'instagram' },
} as const satisfies Record<string, IconTileProps>;

interface ChannelIconProps extends Pick<IconTileProps, 'size' | 'shape'> {
  kind: keyof typeof CHANNEL_TILES;
}

export function ChannelIcon({ kind, ...tileProps }: ChannelIconProps): ReactElement {
  return <IconTile {...CHANNEL_TILES[kind]} {...tileProps} />;
}
