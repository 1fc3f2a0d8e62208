import type { ReactElement } from 'react';

import { toggleItem } from '../../utils/toggleItem';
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
            onPress={() => onChange(toggleItem(value, id))}
          />
        ))}
      </ChipRow>
    </Section>
  );
}
