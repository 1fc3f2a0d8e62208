import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errors';
import type { FollowUpOptions, FollowUpRule } from '../../api/generated';
import { useApproval } from '../../hooks/followUps/useApproval';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Notice, Skeleton, SkeletonGroup } from '../ui';
import type { RuleContent } from './triggers';

type LimitedChannel = FollowUpOptions['limitedChannels'][number];

export const APPROVAL_VARIANTS = {
  not_submitted: 'accent',
  pending: 'neutral',
  approved: 'success',
  rejected: 'danger',
} as const;

interface ApprovalNoticeProps {
  channel: LimitedChannel;
  /** Undefined while the texts in the form are unsaved. */
  rule: FollowUpRule | undefined;
  isRequesting: boolean;
  onRequest: () => void;
}

export function ApprovalNotice({
  channel,
  rule,
  isRequesting,
  onRequest,
}: ApprovalNoticeProps): ReactElement {
  const { t } = useTranslation(['followUps', 'common']);
  const isOnline = useIsOnline();
  const { data: approval, error, isLoading, refetch } = useApproval(rule);

  if (isLoading && !isRequesting) {
    return (
      <SkeletonGroup>
        <Skeleton className="h-28 rounded-xl" />
      </SkeletonGroup>
    );
  }
  if (error && !approval) {
    return (
      <Notice
        variant="neutral"
        icon="logo-whatsapp"
        title={t('approval.unknown')}
        message={getErrorMessage(error)}
        action={{ label: t('common:actions.retry'), onPress: refetch }}
      />
    );
  }

  const status = approval?.status ?? 'not_submitted';
  const requestAction = {
    label: t('approval.request'),
    onPress: onRequest,
    isLoading: isRequesting,
    disabled: !isOnline,
  };
  return (
    <Notice
      testID={`approval-${status}`}
      variant={APPROVAL_VARIANTS[status]}
      icon="logo-whatsapp"
      title={t(`approval.${status}.title`)}
      message={t(`approval.${status}.message`, { hours: channel.messagingWindowHours })}
      action={status === 'not_submitted' ? requestAction : undefined}
    />
  );
}

interface WindowNoticeProps extends Pick<RuleContent, 'trigger' | 'hours'> {
  channels: LimitedChannel[];
}

/** Names the channels that accept nothing once their messaging window has closed. */
export function WindowNotice({ channels, trigger, hours }: WindowNoticeProps): ReactElement {
  const { t } = useTranslation(['followUps', 'integrations']);
  const windowHours = Math.min(...channels.map((channel) => channel.messagingWindowHours));
  const reach = trigger === 'no_reply' && hours >= windowHours ? 'none' : 'limited';
  const names = channels.map(({ kind }) => t(`integrations:kinds.${kind}.name`)).join(', ');

  return (
    <Notice
      variant={reach === 'none' ? 'danger' : 'neutral'}
      icon="information-circle-outline"
      title={t(`reach.${reach}.title`, { names })}
      message={t(`reach.${reach}.message`, { hours: windowHours })}
    />
  );
}
