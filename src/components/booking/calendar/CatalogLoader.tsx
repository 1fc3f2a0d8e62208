import { useState, type ReactElement } from 'react';

import { useCatalog } from '../../../hooks/booking/useCalendar';
import type { Catalog } from '../../../utils/catalog';
import { QueryContent, Screen } from '../../ui';
import { EditorHeader } from './EditorHeader';

interface CatalogLoaderProps {
  title: string;
  children: (catalog: Catalog) => ReactElement;
}

/** Gives an editor the catalog as it was first loaded, so that a refetch never replaces its form. */
export function CatalogLoader({ title, children }: CatalogLoaderProps): ReactElement {
  const query = useCatalog();
  const [catalog, setCatalog] = useState(query.data);
  if (catalog) return children(catalog);
  if (query.data) setCatalog(query.data);

  return (
    <Screen header={<EditorHeader title={title} />}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}
