import { useState, type ReactElement } from 'react';

import { useBusinessFormatters } from '../../hooks/booking/useBusinessTime';
import { FieldButton } from '../ui';
import { MonthPickerSheet, type MonthPickerProps } from './MonthPickerSheet';

interface DateFieldProps extends MonthPickerProps {
  label: string;
  className?: string;
}

export function DateField({ label, className, ...pickerProps }: DateFieldProps): ReactElement {
  const { formatRelativeDay } = useBusinessFormatters();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FieldButton
        label={label}
        valueText={formatRelativeDay(pickerProps.value)}
        className={className}
        onPress={() => setIsOpen(true)}
      />
      <MonthPickerSheet isOpen={isOpen} onClose={() => setIsOpen(false)} {...pickerProps} />
    </>
  );
}
