import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Chip, ChipRow, Section } from '../../ui';

interface SelectionValues {
  serviceIds: string[];
  serviceNames: string[];
  specialistIds: string[];
}

interface MultiSelectFieldProps {
  name: keyof SelectionValues;
  label: string;
  options: { id: string; name: string }[];
}

/** Chips that edit the field `name` of the enclosing form, a list of option ids. */
export function MultiSelectField({
  name,
  label,
  options,
}: MultiSelectFieldProps): ReactElement | null {
  const { value, onChange } = useController<SelectionValues, keyof SelectionValues>({ name }).field;

  function toggleOption(id: string): void {
    onChange(value.includes(id) ? value.filter((otherId) => otherId !== id) : [...value, id]);
  }

  if (options.length === 0) return null;
  return (
    <Section label={label} className="gap-1.5">
      <ChipRow wraps>
        {options.map(({ id, name: optionName }) => (
          <Chip
            key={id}
            role="checkbox"
            label={optionName}
            icon={value.includes(id) ? 'checkmark' : 'add'}
            isSelected={value.includes(id)}
            onPress={() => toggleOption(id)}
          />
        ))}
      </ChipRow>
    </Section>
  );
}
