import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Visit } from '../../api/generated';
import { Button } from '../ui';
import { VisitRow } from './VisitRow';

const PAGE_SIZE = 20;

interface VisitListProps {
  visits: Visit[];
  getTitle: (visit: Visit) => string;
  onSelect: (visit: Visit) => void;
}

/** Renders a page at a time, because a list inside a sheet's or a form's ScrollView cannot be virtualized. */
export function VisitList({ visits, getTitle, onSelect }: VisitListProps): ReactElement {
  const { t } = useTranslation('booking');
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  return (
    <View className="gap-3.5">
      {visits.slice(0, rowLimit).map((visit) => (
        <VisitRow
          key={visit.id}
          visit={visit}
          title={getTitle(visit)}
          onPress={() => onSelect(visit)}
        />
      ))}
      {visits.length > rowLimit && (
        <Button
          variant="link"
          size="small"
          label={t('visits.showMore')}
          onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
        />
      )}
    </View>
  );
}
