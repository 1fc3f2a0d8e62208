import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { VisitStatus } from '../../api/generated';
import { Badge, type BadgeVariant } from '../ui';

const STATUS_VARIANTS: Record<VisitStatus, BadgeVariant> = {
  booked: 'outline',
  confirmed: 'success',
  completed: 'neutral',
  cancelled: 'neutral',
  no_show: 'danger',
};

export function VisitStatusBadge({ status }: { status: VisitStatus }): ReactElement {
  const { t } = useTranslation('booking');
  return <Badge label={t(`status.${status}`)} variant={STATUS_VARIANTS[status]} />;
}
