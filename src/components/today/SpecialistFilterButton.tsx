import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Specialist } from '../../api/generated';
import { IconButton, PickerSheet } from '../ui';

const EVERYONE_VALUE = 'everyone';

interface SpecialistFilterButtonProps {
  specialists: Specialist[];
  /** Null for everyone. */
  value: string | null;
  onChange: (specialistId: string | null) => void;
}

export function SpecialistFilterButton({
  specialists,
  value,
  onChange,
}: SpecialistFilterButtonProps): ReactElement {
  const { t } = useTranslation(['today', 'booking']);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={value === null ? 'people-outline' : 'person'}
        iconSize={20}
        tone="accent"
        accessibilityLabel={t('specialistFilter')}
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('specialistFilter')}
        options={[
          { value: EVERYONE_VALUE, label: t('booking:timeOff.everyone') },
          ...specialists.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={value ?? EVERYONE_VALUE}
        onChange={(newValue) => onChange(newValue === EVERYONE_VALUE ? null : newValue)}
      />
    </>
  );
}
