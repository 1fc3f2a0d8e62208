import type { ReactElement } from 'react';

import { SkeletonList } from '../ui';
import { AgendaRow } from './AgendaRow';

export function AgendaSkeleton(): ReactElement {
  return (
    <AgendaRow startsAt={null}>
      <SkeletonList className="p-0" />
    </AgendaRow>
  );
}
