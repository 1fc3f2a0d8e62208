import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../ui';
import { MonthPickerSheet, type MonthPickerProps } from './MonthPickerSheet';

/** For the end of a SectionLabel, whose height it sets to a full touch target. */
export function MonthPickerButton(pickerProps: MonthPickerProps): ReactElement {
  const { t } = useTranslation('booking');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="calendar-outline"
        iconSize={20}
        tone="accent"
        accessibilityLabel={t('datePicker.open')}
        onPress={() => setIsOpen(true)}
        className="-mr-3"
      />
      <MonthPickerSheet isOpen={isOpen} onClose={() => setIsOpen(false)} {...pickerProps} />
    </>
  );
}
