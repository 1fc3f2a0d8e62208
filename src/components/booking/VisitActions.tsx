import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Visit } from '../../api/generated';
import { useSetVisitStatus } from '../../hooks/booking/useVisitMutations';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { triggerHaptic } from '../../utils/haptics';
import { getNextStatuses, isVisitActive, type SettableVisitStatus } from '../../utils/visitRules';
import { FieldMessage, ListGroup, ListRow, showErrorToast, Spinner, type IconName } from '../ui';

const STATUS_ICONS: Record<SettableVisitStatus, IconName> = {
  booked: 'arrow-undo-outline',
  confirmed: 'checkmark-circle-outline',
  completed: 'checkmark-done-outline',
  no_show: 'person-remove-outline',
};

interface VisitActionsProps {
  visit: Visit;
  onStatusSaved: () => void;
  onMove: () => void;
  onCancel: () => void;
}

export function VisitActions({
  visit,
  onStatusSaved,
  onMove,
  onCancel,
}: VisitActionsProps): ReactElement {
  const { t } = useTranslation('booking');
  const now = useNow();
  const isOnline = useIsOnline();
  const mutation = useSetVisitStatus(visit.id);
  const isDisabled = !isOnline || mutation.isPending;
  const canReschedule = isVisitActive(visit) && visit.isEditable;

  async function saveStatus(status: SettableVisitStatus): Promise<void> {
    try {
      await mutation.mutateAsync(status);
      triggerHaptic('success');
      onStatusSaved();
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <>
      {!isOnline && <FieldMessage tone="muted" message={t('visit.offline')} />}
      <ListGroup variant="plain">
        {getNextStatuses(visit, now).map((status) => (
          <ListRow
            key={status}
            icon={STATUS_ICONS[status]}
            title={t(`markAs.${status}`)}
            trailing={mutation.isPending && mutation.variables === status && <Spinner />}
            disabled={isDisabled}
            onPress={() => saveStatus(status)}
          />
        ))}
        {canReschedule && (
          <ListRow
            icon="calendar-outline"
            title={t('visit.move')}
            disabled={isDisabled}
            onPress={onMove}
          />
        )}
        {canReschedule && (
          <ListRow
            icon="close-circle-outline"
            tone="danger"
            title={t('visit.cancel')}
            disabled={isDisabled}
            onPress={onCancel}
          />
        )}
      </ListGroup>
      {isVisitActive(visit) && !visit.isEditable && (
        <FieldMessage tone="muted" message={t('visit.readOnly')} />
      )}
    </>
  );
}
