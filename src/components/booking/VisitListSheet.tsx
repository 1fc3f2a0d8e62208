import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';

import type { Visit } from '../../api/generated';
import { Sheet } from '../ui';
import { VisitDetailsSheet } from './VisitDetailsSheet';

interface VisitListSheetProps extends Omit<ComponentProps<typeof Sheet>, 'children'> {
  children: (openVisit: (visit: Visit) => void) => ReactNode;
}

/** A sheet that a visit's details replace until they close. */
export function VisitListSheet({ children, ...sheetProps }: VisitListSheetProps): ReactElement {
  const { isOpen, onClose } = sheetProps;
  const navigation = useNavigation();
  const [selectedVisit, setSelectedVisit] = useState<Visit | null>(null);

  // A blur closes only the details, after which the list would open over the next screen.
  useEffect(() => navigation.addListener('blur', () => onClose()), [navigation, onClose]);

  if (isOpen && selectedVisit) {
    return (
      <VisitDetailsSheet
        visit={selectedVisit}
        onClose={() => setSelectedVisit(null)}
        onNavigate={onClose}
      />
    );
  }
  return <Sheet {...sheetProps}>{children(setSelectedVisit)}</Sheet>;
}
