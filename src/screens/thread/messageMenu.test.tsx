import { fireEvent, screen, within } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { fakeServer } from '../../../test';
import { createMessage, renderThread, selectMenuOption } from '../../../test/thread';

const STAFF_MESSAGE = createMessage(1, { sender: 'staff', staffName: 'Ines', status: 'sent' });

async function deleteStaffMessage(): Promise<void> {
  fireEvent(screen.getByText(STAFF_MESSAGE.body), 'longPress');
  await selectMenuOption('Delete');
  fireEvent.press(within(await screen.findByTestId('confirm-dialog')).getByText('Delete'));
}

describe('message menu', () => {
  it('copies the text', async () => {
    const setString = jest.spyOn(Clipboard, 'setStringAsync').mockResolvedValue(true);
    await renderThread();

    fireEvent(screen.getByText('Text 1'), 'longPress');
    await selectMenuOption('Copy');

    await screen.findByText('Copied');
    expect(setString).toHaveBeenCalledWith('Text 1');
  });

  it('shows "Message deleted" once the server confirms', async () => {
    fakeServer.stubResponse('DELETE /messages/:id', {
      ...STAFF_MESSAGE,
      status: 'deleted',
      body: '',
    });
    await renderThread({ messages: [STAFF_MESSAGE] });

    await deleteStaffMessage();

    expect(await screen.findByText('Message deleted')).toBeOnTheScreen();
  });

  it('removes a message that the messenger refused', async () => {
    fakeServer.stubResponse('POST /messages/:id/discard', { ...STAFF_MESSAGE, status: 'deleted' });
    await renderThread({
      messages: [{ ...STAFF_MESSAGE, status: 'failed', failureCode: 'rejected' }],
    });

    fireEvent(screen.getByText(STAFF_MESSAGE.body), 'longPress');
    await selectMenuOption('Don’t send');

    expect(await screen.findByText('Message deleted')).toBeOnTheScreen();
  });

  describe('when the deletion fails', () => {
    beforeEach(async () => {
      fakeServer.stubError('DELETE /messages/:id', 502, {
        code: 'delete_failed',
        message: 'Could not delete.',
      });
      await renderThread({ messages: [STAFF_MESSAGE] });
    });

    it('shows the reason', async () => {
      await deleteStaffMessage();

      expect(await screen.findByText('Could not delete.')).toBeOnTheScreen();
    });

    it('keeps the message', async () => {
      await deleteStaffMessage();

      await screen.findByText('Could not delete.');
      expect(screen.getByText(STAFF_MESSAGE.body)).toBeOnTheScreen();
    });
  });
});
