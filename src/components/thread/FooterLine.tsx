import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Message } from '../../api/generated';
import { mergeClassNames } from '../../utils/mergeClassNames';
import { Icon, Text } from '../ui';

const STATUS_ICONS = {
  pending: 'time-outline',
  sent: 'checkmark',
  delivered: 'checkmark-done',
} as const;

export function FooterLine({
  isIncoming = false,
  children,
}: PropsWithChildren<{ isIncoming?: boolean }>): ReactElement {
  return (
    <View
      className={mergeClassNames(
        'flex-row items-center gap-1 px-1 pt-1',
        !isIncoming && 'justify-end',
      )}
    >
      {children}
    </View>
  );
}

export function FooterText({ parts }: { parts: (string | null)[] }): ReactElement {
  return (
    <Text variant="caption" tone="muted" numberOfLines={1} className="max-w-[85%] shrink-0">
      {parts.filter(Boolean).join(' · ')}
    </Text>
  );
}

export function StatusIcon({ status }: { status: Message['status'] }): ReactElement | null {
  const { t } = useTranslation('thread');
  if (status === 'failed' || status === 'deleted') return null;
  return (
    <Icon
      name={STATUS_ICONS[status]}
      size={14}
      tone="muted"
      accessibilityLabel={t(`status.${status}`)}
    />
  );
}

export function FailureText({ text }: { text: string }): ReactElement {
  return (
    <Text
      variant="caption"
      tone="danger"
      role="alert"
      className="max-w-[85%] self-end px-1 pt-1 text-right"
    >
      {text}
    </Text>
  );
}
