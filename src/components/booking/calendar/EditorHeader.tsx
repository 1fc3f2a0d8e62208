import type { ReactElement, ReactNode } from 'react';

import { OfflineBanner, ScreenHeader } from '../../ui';

export function EditorHeader({
  title,
  trailing,
}: {
  title: string;
  trailing?: ReactNode;
}): ReactElement {
  return (
    <>
      <ScreenHeader leading="close" title={title} trailing={trailing} />
      <OfflineBanner />
    </>
  );
}
