import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { fakeServer, renderScreen, TEST_SESSION_TOKEN } from '../../../test';
import { sendMessage } from '../../api/generated';
import type { FilePicker } from '../../services/filePicker';
import { ReportIssueScreen } from './ReportIssueScreen';

const DESCRIPTION = 'The list is not current';

async function submitReport(description: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('What happened?'), description);
  await userEvent.press(screen.getByText('Send report'));
}

it('does not count surrounding spaces towards the minimum length', async () => {
  await renderScreen(<ReportIssueScreen />);

  await submitReport('     Broke     ');

  expect(await screen.findByRole('alert')).toHaveTextContent('Use at least 10 characters.');
});

/** Returns the report's body as JSON. */
async function submitReportAfterFailedRequest(): Promise<string> {
  fakeServer.stubResponse('POST /issues', { id: 'report-1' });
  fakeServer.stubTimeout('POST /chats/:id/messages');
  await renderScreen(<ReportIssueScreen />);
  await expect(
    sendMessage({ path: { id: 'chat-1' }, body: { body: 'Private text' } }),
  ).rejects.toThrow();

  await submitReport(DESCRIPTION);

  await screen.findByText('Thanks for telling us');
  return JSON.stringify(fakeServer.getRequests('POST /issues')[0]?.body);
}

it('attaches a log that names a failed request', async () => {
  const sentReport = await submitReportAfterFailedRequest();

  expect(sentReport).toContain('/chats/chat-1/messages');
});

it('omits the session token and message text from the log', async () => {
  const sentReport = await submitReportAfterFailedRequest();

  expect(sentReport).not.toMatch(new RegExp(`Private text|${TEST_SESSION_TOKEN}`));
});

it('keeps the description when sending fails', async () => {
  fakeServer.stubTimeout('POST /issues');
  await renderScreen(<ReportIssueScreen />);

  await submitReport(DESCRIPTION);

  await screen.findByText(/taking too long/);
  expect(screen.getByLabelText('What happened?')).toHaveDisplayValue(DESCRIPTION);
});

it('refuses a screenshot over the size limit', async () => {
  const file = {
    uri: 'file:///a.png',
    name: 'a.png',
    mimeType: 'image/png',
    sizeBytes: 20 * 1024 * 1024,
    width: null,
    height: null,
  };
  const filePicker: FilePicker = { pickFile: () => Promise.resolve({ type: 'picked', file }) };
  await renderScreen(<ReportIssueScreen />, { services: { filePicker } });

  await userEvent.press(screen.getByText('Add a screenshot'));

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'This picture is 20 MB. You can send up to 16 MB.',
  );
});
