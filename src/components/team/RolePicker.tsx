import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Role } from '../../api/generated';
import { OptionCard, Text, type IconName } from '../ui';

const ROLE_OPTIONS: { role: Role; icon: IconName }[] = [
  { role: 'staff', icon: 'chatbubbles-outline' },
  { role: 'owner', icon: 'key-outline' },
];

interface RolePickerProps {
  value: Role;
  onChange: (role: Role) => unknown;
  disabled?: boolean;
}

export function RolePicker({ value, onChange, disabled }: RolePickerProps): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  return (
    <View className="gap-2">
      <Text variant="label">{t('role')}</Text>
      <View role="radiogroup" aria-label={t('role')} className="gap-2.5">
        {ROLE_OPTIONS.map(({ role, icon }) => (
          <OptionCard
            key={role}
            icon={icon}
            title={t(`common:roles.${role}`)}
            subtitle={t(`roleDescriptions.${role}`)}
            isSelected={role === value}
            disabled={disabled}
            onPress={() => onChange(role)}
          />
        ))}
      </View>
    </View>
  );
}
