import type { ReactElement } from 'react';

import type { Specialist } from '../../api/generated';
import { Chip, ChipRow } from '../ui';

interface SpecialistChipsProps {
  specialists: Specialist[];
  /** The label of the chip whose value is null. */
  allLabel: string;
  value: string | null;
  onChange: (specialistId: string | null) => void;
}

export function SpecialistChips({
  specialists,
  allLabel,
  value,
  onChange,
}: SpecialistChipsProps): ReactElement {
  return (
    <ChipRow>
      <Chip
        role="radio"
        label={allLabel}
        isSelected={value === null}
        onPress={() => onChange(null)}
      />
      {specialists.map(({ id, name }) => (
        <Chip
          key={id}
          role="radio"
          label={name}
          isSelected={value === id}
          onPress={() => onChange(id)}
        />
      ))}
    </ChipRow>
  );
}
