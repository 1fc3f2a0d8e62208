import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CountBadge, Icon, Touchable } from '../ui';

interface JumpToLatestButtonProps {
  unseenCount: number;
  onPress: () => void;
}

export function JumpToLatestButton({
  unseenCount,
  onPress,
}: JumpToLatestButtonProps): ReactElement {
  const { t } = useTranslation('thread');
  return (
    <Touchable
      accessibilityLabel={t('list.jumpToLatest')}
      onPress={onPress}
      className="absolute bottom-2 right-5 h-11 w-11 items-center justify-center rounded-full border border-border bg-elevated"
    >
      <Icon name="chevron-down" size={20} />
      <CountBadge count={unseenCount} className="absolute -top-3" />
    </Touchable>
  );
}
