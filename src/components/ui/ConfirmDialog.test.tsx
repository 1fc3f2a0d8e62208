import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { renderScreen } from '../../../test';
import { Button } from './Button';
import { useConfirm } from './ConfirmDialog';

const OPTIONS = { title: 'Delete it?', message: 'It is erased.', confirmLabel: 'Delete' };

function ConfirmButton({ onResult }: { onResult: (isConfirmed: boolean) => void }): ReactElement {
  const requestConfirmation = useConfirm();
  return <Button label="Open" onPress={() => requestConfirmation(OPTIONS).then(onResult)} />;
}

it('closes the keyboard when it opens', async () => {
  await renderScreen(<ConfirmButton onResult={jest.fn()} />);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await userEvent.press(screen.getByText('Open'));

  expect(dismissKeyboard).toHaveBeenCalled();
});

it('treats the hardware back button as Cancel', async () => {
  const onResult = jest.fn();
  await renderScreen(<ConfirmButton onResult={onResult} />);
  await userEvent.press(screen.getByText('Open'));

  fireEvent(screen.getByTestId('confirm-dialog'), 'requestClose');

  await waitFor(() => expect(onResult).toHaveBeenCalledWith(false));
});
