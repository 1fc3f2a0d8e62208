import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '../../utils/mergeClassNames';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TINTS, type Tint } from './tints';

interface StatusViewProps {
  variant?: Tint;
  className?: string;
  testID?: string;
}

/** A tinted container whose changes a screen reader announces. */
function StatusView({
  variant = 'accent',
  className,
  ...viewProps
}: PropsWithChildren<StatusViewProps>): ReactElement {
  return (
    <View
      aria-live="polite"
      className={mergeClassNames(TINTS[variant].className, className)}
      {...viewProps}
    />
  );
}

interface BannerProps extends StatusViewProps {
  title: string;
  message?: string;
  icon?: IconName;
  action?: ButtonProps;
}

/** A full-width strip under a header, with its action at the end. */
export function Banner({
  title,
  message,
  icon,
  action,
  variant = 'accent',
  className,
  testID,
}: BannerProps): ReactElement {
  const { tone } = TINTS[variant];
  const isNeutral = variant === 'neutral';
  return (
    <StatusView
      variant={variant}
      testID={testID}
      className={mergeClassNames('min-h-11 flex-row items-center gap-3 px-4 py-2.5', className)}
    >
      {icon && <Icon name={icon} size={20} tone={tone} />}
      <View className="flex-1 gap-0.5">
        <Text variant="label" tone={isNeutral ? 'default' : tone}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="caption" tone={isNeutral ? 'muted' : 'default'}>
            {message}
          </Text>
        )}
      </View>
      {action && (
        <Button
          variant="link"
          size="small"
          tone={isNeutral ? 'accent' : tone}
          className="max-w-[32%]"
          {...action}
        />
      )}
    </StatusView>
  );
}

/** A tinted card within a screen's content, with its action underneath. */
export function Notice({
  title,
  message,
  icon,
  action,
  className,
  children,
  ...statusProps
}: PropsWithChildren<BannerProps>): ReactElement {
  const isDanger = statusProps.variant === 'danger';
  const titleTone = isDanger ? 'danger' : 'default';
  return (
    <StatusView
      className={mergeClassNames('gap-2 rounded-xl px-4 py-3.5', className)}
      {...statusProps}
    >
      <View className="flex-row gap-2">
        {icon && <Icon name={icon} size={19} tone={titleTone} />}
        <Text variant="label" tone={titleTone} className="flex-1">
          {title}
        </Text>
      </View>
      {message !== undefined && <Text variant="secondary">{message}</Text>}
      {children}
      {action && (
        <Button
          variant="link"
          size="small"
          tone={isDanger ? 'danger' : 'accent'}
          className="-my-1.5 self-start"
          {...action}
        />
      )}
    </StatusView>
  );
}
