import type { ReactElement } from 'react';

import { Chip, ChipRow, Section } from '../ui';

interface MultiSelectChipsProps {
  label: string;
  options: { id: string; name: string }[];
  value: string[];
  onChange: (selectedIds: string[]) => void;
}

export function MultiSelectChips({
  label,
  options,
  value,
  onChange,
}: MultiSelectChipsProps): ReactElement | null {
  function toggleOption(id: string): void {
    onChange(value.includes(id) ? value.filter((otherId) => otherId !== id) : [...value, id]);
  }

  if (options.length === 0) return null;
  return (
    <Section label={label} className="gap-1.5">
      <ChipRow wraps>
        {options.map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            icon={value.includes(id) ? 'checkmark' : 'add'}
            isSelected={value.includes(id)}
            onPress={() => toggleOption(id)}
          />
        ))}
      </ChipRow>
    </Section>
  );
}
