import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Customer } from '../../api/generated';
import { Badge, Card, Icon, Section, Text } from '../ui';

interface ProfileNotesProps {
  customer: Customer;
  onEdit: () => void;
}

export function ProfileNotes({
  customer: { notes, tags },
  onEdit,
}: ProfileNotesProps): ReactElement {
  const { t } = useTranslation('customers');
  return (
    <Section label={t('profile.notesAndTags')}>
      <Card onPress={onEdit} className="flex-row gap-3">
        <View className="flex-1 gap-3">
          <Text variant="bubble" tone={notes ? 'default' : 'muted'}>
            {notes || t('profile.noNotes')}
          </Text>
          {tags.length > 0 && (
            <View className="flex-row flex-wrap gap-1.5">
              {tags.map((tag) => (
                <Badge key={tag} icon="pricetag" label={tag} />
              ))}
            </View>
          )}
        </View>
        <Icon name="create-outline" size={18} tone="muted" />
      </Card>
    </Section>
  );
}
