import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { mergeClassNames } from '../../utils/mergeClassNames';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TINTS, type Tint } from './tints';

interface MessageProps {
  title: string;
  message?: string;
  icon?: IconName;
  action?: ButtonProps;
  variant?: Tint;
  className?: string;
  testID?: string;
}

function joinLines(title: string, message: string | undefined): string {
  return message === undefined ? title : `${title}\n${message}`;
}

/** Has a screen reader speak `text` on mount and on change. `aria-live` has no effect on iOS. */
function useAnnouncement(text: string | null): void {
  useEffect(() => {
    if (text !== null) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}

interface BannerProps extends MessageProps {
  /** Is announced in place of `title` and `message`, for a text that changes with the time. */
  announcement?: string;
}

/** A full-width strip under a header, with its action at the end. A screen reader announces it. */
export function Banner({
  title,
  message,
  icon,
  action,
  variant = 'accent',
  className,
  testID,
  announcement = joinLines(title, message),
}: BannerProps): ReactElement {
  useAnnouncement(announcement);
  const { tone, className: tintClassName } = TINTS[variant];
  const isNeutral = variant === 'neutral';
  return (
    <View
      testID={testID}
      className={mergeClassNames(
        'min-h-11 flex-row items-center gap-3 px-4 py-2.5',
        tintClassName,
        className,
      )}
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
    </View>
  );
}

interface NoticeProps extends MessageProps {
  /** Has a screen reader announce a notice that reports an event, such as a failure. */
  isAnnounced?: boolean;
}

/** A tinted card within a screen's content, with its action underneath. */
export function Notice({
  title,
  message,
  icon,
  action,
  variant = 'accent',
  className,
  testID,
  isAnnounced = false,
  children,
}: PropsWithChildren<NoticeProps>): ReactElement {
  useAnnouncement(isAnnounced ? joinLines(title, message) : null);
  const isDanger = variant === 'danger';
  const titleTone = isDanger ? 'danger' : 'default';
  return (
    <View
      testID={testID}
      className={mergeClassNames(
        'gap-2 rounded-xl px-4 py-3.5',
        TINTS[variant].className,
        className,
      )}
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
    </View>
  );
}
