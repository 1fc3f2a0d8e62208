import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { mergeClassNames } from '../../utils/mergeClassNames';
import { Icon } from './Icon';
import { Text } from './Text';

interface OfflineBannerProps {
  /** Says what being offline means on this screen. */
  message?: string;
  className?: string;
}

/** Renders nothing while the device is online. */
export function OfflineBanner({ message, className }: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation('ui');
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <View
      aria-live="polite"
      className={mergeClassNames(
        'flex-row items-center justify-center gap-2 bg-surface px-4 py-2',
        className,
      )}
    >
      <Icon name="cloud-offline-outline" size={15} tone="muted" />
      <Text variant="caption" tone="muted" className="shrink">
        {message ?? t('offline.banner')}
      </Text>
    </View>
  );
}
