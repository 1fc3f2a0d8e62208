import { screen, waitFor } from '@testing-library/react-native';

import { createStubDeviceFiles, fakeServer } from '../../../test';
import { createMessage, LOCAL_PDF, pressButton, renderThread } from '../../../test/thread';
import type { Message } from '../../api/generated';

describe('messages', () => {
  it.each<[RegExp, Partial<Message>]>([
    [/^AI · /, { sender: 'ai' }],
    [/^Ines · /, { sender: 'staff', staffName: 'Ines', status: 'sent' }],
    [/^Follow-up · /, { sender: 'system', purpose: 'follow_up' }],
    [/^Sticker$/, { kind: 'sticker' }],
    [/Couldn’t be loaded/, { kind: 'image', mediaStatus: 'failed' }],
    [/Too large/, { kind: 'document', mediaStatus: 'refused' }],
    [
      /customer can’t be reached/,
      { sender: 'staff', status: 'failed', failureCode: 'recipient_unreachable' },
    ],
  ])('labels a message with %s', async (label, values) => {
    await renderThread({ messages: [createMessage(1, values)] });

    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  it('applies a customer’s edit', async () => {
    const { emitServerEvent } = await renderThread();

    emitServerEvent({
      type: 'message.updated',
      message: createMessage(1, { body: 'Friday instead' }),
    });

    await waitFor(() =>
      expect(screen.getByTestId('message-row')).toHaveTextContent(/Friday instead/),
    );
  });

  it('repeats the failed download of a customer’s file', async () => {
    const message = createMessage(1, { kind: 'image', mediaStatus: 'failed' });
    fakeServer.stubResponse('POST /messages/:id/retry', { ...message, mediaStatus: 'downloading' });
    await renderThread({ messages: [message] });

    await pressButton('Load again');

    await screen.findByText('Loading…');
    expect(fakeServer.getRequests('POST /messages/:id/retry')).toHaveLength(1);
  });

  it('expands the label of an AI reply to the FAQs that it used', async () => {
    const sources = { faqs: [{ id: 'faq-1', question: 'Do you have parking?' }], actions: [] };
    await renderThread({ messages: [createMessage(1, { sender: 'ai', sources })] });

    await pressButton(/used 1 FAQ/);

    expect(screen.getByText('Do you have parking?')).toBeOnTheScreen();
  });

  it('offers a received document to other apps', async () => {
    const openFile = jest.fn().mockResolvedValue(undefined);
    const file = { ...LOCAL_PDF, id: 'file-1', durationMs: null };
    await renderThread({
      messages: [createMessage(1, { kind: 'document', file })],
      services: { deviceFiles: createStubDeviceFiles({ openFile }) },
    });

    await pressButton('Open Prices.pdf');

    await waitFor(() =>
      expect(openFile).toHaveBeenCalledWith({
        uri: 'file:///cache/Prices.pdf',
        name: 'Prices.pdf',
        mimeType: 'application/pdf',
      }),
    );
  });
});
