import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ConnectionStatus } from '../../api/generated';
import { useIsOnline } from '../../hooks/useIsOnline';
import { mergeClassNames } from '../../utils/mergeClassNames';
import {
  Badge,
  Button,
  Card,
  Icon,
  IconButton,
  Text,
  useActionMenu,
  type ButtonProps,
  type MenuAction,
} from '../ui';

function StatusLabel({ status }: { status: ConnectionStatus }): ReactElement | null {
  const { t } = useTranslation('integrations');
  if (status === 'disconnected') return null;
  const label = t(`status.${status}`);
  if (status !== 'error') {
    return <Badge label={label} variant={status === 'connected' ? 'success' : 'accent'} />;
  }
  // A red badge would have the same fill as its card.
  return (
    <View className="flex-row items-center gap-1">
      <Icon name="alert-circle" size={12} tone="danger" />
      <Text variant="caption" weight="medium" tone="danger">
        {label}
      </Text>
    </View>
  );
}

interface IntegrationCardProps {
  /** A 40-point IconTile or ChannelIcon. */
  tile: ReactNode;
  title: string;
  subtitle: string;
  status: ConnectionStatus;
  /** Why the integration is not working or not available. */
  message?: string;
  /** Shows Connect while `status` is `disconnected`. */
  onConnect?: () => void;
  /** Shown in the menu behind the "more" button. */
  menuActions?: MenuAction[];
  /** Shows a spinner in place of the "more" button. */
  isBusy?: boolean;
  /** Buttons under the message. */
  actions?: ButtonProps[];
  testID?: string;
}

export function IntegrationCard({
  tile,
  title,
  subtitle,
  status,
  message,
  onConnect,
  menuActions,
  isBusy,
  actions,
  testID,
}: IntegrationCardProps): ReactElement {
  const { t } = useTranslation('integrations');
  const isOnline = useIsOnline();
  const showActionMenu = useActionMenu();

  return (
    <Card variant={status === 'error' ? 'danger' : 'outline'} className="gap-2.5" testID={testID}>
      <View className="flex-row items-center gap-3">
        {tile}
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1.5">
          <View
            className={mergeClassNames('shrink grow', status === 'error' ? 'basis-40' : 'basis-32')}
          >
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" tone="muted" numberOfLines={2}>
              {subtitle}
            </Text>
          </View>
          <StatusLabel status={status} />
          {status === 'disconnected' && onConnect && (
            <Button
              variant="secondary"
              size="small"
              label={t('actions.connect')}
              accessibilityLabel={t('actions.connectNamed', { name: title })}
              disabled={!isOnline}
              onPress={onConnect}
            />
          )}
        </View>
        {menuActions && (
          <IconButton
            icon="ellipsis-horizontal"
            iconSize={18}
            tone="muted"
            className="-my-0.5 -ml-3 -mr-3.5"
            accessibilityLabel={t('actions.moreNamed', { name: title })}
            isLoading={isBusy}
            disabled={!isOnline}
            onPress={() => showActionMenu({ title, message: subtitle, actions: menuActions })}
          />
        )}
      </View>
      {message !== undefined && (
        <Text variant="secondary" tone={status === 'error' ? 'default' : 'muted'}>
          {message}
        </Text>
      )}
      {actions && (
        <View className="flex-row flex-wrap gap-2">
          {actions.map((action) => (
            <Button
              key={action.label}
              variant="inverse"
              size="small"
              disabled={!isOnline}
              {...action}
            />
          ))}
        </View>
      )}
    </Card>
  );
}
