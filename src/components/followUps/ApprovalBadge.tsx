import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FollowUpOptions, FollowUpRule } from '../../api/generated';
import { useApproval } from '../../hooks/followUps/useApproval';
import { Badge } from '../ui';
import { APPROVAL_VARIANTS } from './ChannelNotices';

interface ApprovalBadgeProps {
  rule: FollowUpRule;
  options: FollowUpOptions;
}

/** A no_reply rule that is shorter than the messaging window is normally sent as plain text. */
function needsApproval(rule: FollowUpRule, { limitedChannels }: FollowUpOptions): boolean {
  return limitedChannels.some(
    ({ supportsTemplates, messagingWindowHours }) =>
      supportsTemplates && (rule.trigger !== 'no_reply' || rule.hours >= messagingWindowHours),
  );
}

/** Warns in the list, because a ready rule can be switched on without opening the editor. */
export function ApprovalBadge({ rule, options }: ApprovalBadgeProps): ReactElement | null {
  const { t } = useTranslation('followUps');
  const isRelevant = rule.enabled && needsApproval(rule, options);
  const status = useApproval(isRelevant ? rule : undefined).data?.status;

  if (status === undefined || status === 'approved') {
    return null;
  }
  return (
    <Badge
      icon="logo-whatsapp"
      variant={APPROVAL_VARIANTS[status]}
      label={t(`approval.${status}.badge`)}
    />
  );
}
