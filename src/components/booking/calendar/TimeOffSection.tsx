import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TimeOff } from '../../../api/generated';
import { useTimeOff } from '../../../hooks/booking/useCalendar';
import { useTimeOffEntry } from '../../../hooks/booking/useTimeOffEntry';
import { IconButton, ListGroup, ListRow, QueryContent, Section, SkeletonList } from '../../ui';

function TimeOffRow({ timeOff }: { timeOff: TimeOff }): ReactElement {
  const { t } = useTranslation('booking');
  const { title, periodText, confirmRemoval, canRemove, isRemoving } = useTimeOffEntry(timeOff);
  return (
    <ListRow
      title={title}
      subtitle={periodText}
      trailing={
        <IconButton
          icon="trash-outline"
          iconSize={20}
          tone="muted"
          accessibilityLabel={t('timeOff.remove')}
          isLoading={isRemoving}
          disabled={!canRemove}
          onPress={confirmRemoval}
          className="-mr-3"
        />
      }
    />
  );
}

export function TimeOffSection(): ReactElement {
  const { t } = useTranslation('booking');
  const navigation = useNavigation();
  const query = useTimeOff();
  return (
    <Section label={t('timeOff.title')}>
      <QueryContent
        query={query}
        isCompact
        skeleton={<SkeletonList rowCount={1} className="p-0" />}
      >
        {(periods) => (
          <ListGroup>
            {periods.map((timeOff) => (
              <TimeOffRow key={timeOff.id} timeOff={timeOff} />
            ))}
            <ListRow
              icon="add"
              tone="accent"
              title={t('timeOff.add')}
              onPress={() => navigation.navigate('BlockTime')}
            />
          </ListGroup>
        )}
      </QueryContent>
    </Section>
  );
}
