import { useState, type ReactElement } from 'react';

import { FieldButton, type FieldButtonProps } from './FieldButton';
import { PickerModal, type PickerProps } from './PickerModal';
import { PickerSheet } from './PickerSheet';

const MAX_SHEET_OPTION_COUNT = 8;

type SelectFieldProps<Value extends string> = Omit<FieldButtonProps, 'valueText' | 'onPress'> &
  Pick<PickerProps<Value>, 'options' | 'value' | 'onChange'>;

/** A field for one choice. A short list opens in a sheet, a long one full screen with search. */
export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const Picker = options.length > MAX_SHEET_OPTION_COUNT ? PickerModal : PickerSheet;
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <FieldButton
        valueText={selectedOption?.label}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <Picker
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
