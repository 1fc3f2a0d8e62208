import { fireEvent, screen } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { renderScreen } from '../../../test';
import { createTestServices } from '../../../test/testServices';
import { Button, Text } from '../ui';
import { ListErrorBoundary } from './ListErrorBoundary';

const STALE_INDEX_ERROR = new Error('index out of bounds, not enough layouts');

/** Throws `error` after a press, until it is remounted. */
function FailingList({ error }: { error: Error }): ReactElement {
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) throw error;
  return <Button label="Row" onPress={() => setHasFailed(true)} />;
}

async function throwInList(error: Error, reportError = jest.fn()): Promise<void> {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await renderScreen(
    <ErrorBoundary fallback={<Text>App error</Text>}>
      <ListErrorBoundary>
        <FailingList error={error} />
      </ListErrorBoundary>
    </ErrorBoundary>,
    { services: { crashReporter: { ...createTestServices().crashReporter, reportError } } },
  );
  fireEvent.press(screen.getByText('Row'));
}

it('remounts the list after a stale index error', async () => {
  await throwInList(STALE_INDEX_ERROR);

  expect(screen.getByText('Row')).toBeOnTheScreen();
});

it('reports a stale index error', async () => {
  const reportError = jest.fn();

  await throwInList(STALE_INDEX_ERROR, reportError);

  expect(reportError.mock.calls).toEqual([[STALE_INDEX_ERROR]]);
});

it('passes another error to the enclosing boundary', async () => {
  await throwInList(new Error('row is undefined'));

  expect(screen.getByText('App error')).toBeOnTheScreen();
});
