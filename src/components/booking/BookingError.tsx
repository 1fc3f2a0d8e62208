import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage, hasErrorCode } from '../../api/errors';
import { FormError, Notice } from '../ui';

export function BookingError({ error }: { error: Error }): ReactElement {
  const { t } = useTranslation('booking');
  return (
    <View className="border-t border-border px-4 py-3">
      {hasErrorCode(error, 'slot_unavailable') ? (
        <Notice
          isAnnounced
          icon="time-outline"
          title={t('form.slotTakenTitle')}
          message={t('form.slotTakenMessage')}
        />
      ) : (
        <FormError message={getErrorMessage(error)} />
      )}
    </View>
  );
}
