import type { ReactElement } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';

import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { mergeClassNames } from '../../utils/mergeClassNames';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Illustration } from './Illustration';
import { Text } from './Text';
import type { Tint } from './tints';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  variant?: Tint;
  /** Replaces the illustration that is drawn from `icon`. */
  illustration?: ReactElement;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  /** A smaller form that does not fill or scroll, for a sheet or one section of a screen. */
  isCompact?: boolean;
  /** Scrolls above the full-size form. */
  header?: ReactElement;
  refreshControl?: ScrollViewProps['refreshControl'];
}

export function EmptyState({
  title,
  message,
  icon = 'sparkles',
  variant = 'accent',
  illustration,
  action,
  secondaryAction,
  isCompact = false,
  header,
  refreshControl,
}: EmptyStateProps): ReactElement {
  const isCompactHeight = useIsCompactHeight();
  const buttonSize = isCompact ? 'small' : 'large';
  const content = (
    <>
      <View className="max-w-full gap-2">
        <Text
          accessibilityRole="header"
          variant={isCompact ? 'bodyStrong' : 'heading'}
          className="text-center"
        >
          {title}
        </Text>
        {message !== undefined && (
          <Text variant={isCompact ? 'secondary' : 'body'} tone="muted" className="text-center">
            {message}
          </Text>
        )}
      </View>
      {(action ?? secondaryAction) && (
        <View className={isCompact ? 'gap-2' : 'w-full max-w-sm gap-2.5'}>
          {action && <Button size={buttonSize} {...action} />}
          {secondaryAction && <Button size={buttonSize} variant="secondary" {...secondaryAction} />}
        </View>
      )}
    </>
  );

  if (isCompact) {
    return (
      <View className="items-center gap-3 px-6 py-6">
        {illustration ?? <IconTile icon={icon} variant={variant} size={56} />}
        {content}
      </View>
    );
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerClassName="grow"
    >
      {header}
      <View
        className={mergeClassNames(
          'grow items-center justify-center',
          isCompactHeight ? 'gap-4 px-6 py-4' : 'gap-6 px-10 py-6',
        )}
      >
        {illustration ?? <Illustration icon={icon} variant={variant} />}
        {content}
      </View>
    </ScrollView>
  );
}
