import { screen, userEvent } from '@testing-library/react-native';

import { fakeServer, renderApp } from '../../../test';
import { stubAssistantRoutes } from '../../../test/assistant';
import type { SandboxReply } from '../../api/generated';

const REPLY: SandboxReply = {
  text: '¡Hola!',
  sources: { faqs: [], actions: [] },
  handoffReason: null,
  isActionSimulated: false,
  state: { customerLanguage: 'es' },
};

beforeEach(async () => {
  stubAssistantRoutes();
  fakeServer.stubResponse('POST /assistant/test', REPLY);
  await renderApp({ path: 'assistant?tab=test' });
});

async function sendQuestion(question: string): Promise<void> {
  await userEvent.paste(await screen.findByPlaceholderText('Write as a customer'), question);
  await userEvent.press(screen.getByRole('button', { name: 'Send' }));
}

it('sends the earlier messages and the returned state with the next question', async () => {
  await sendQuestion('Hola');
  await screen.findByText(REPLY.text);

  await sendQuestion('15:30');

  expect(fakeServer.getRequests('POST /assistant/test').at(-1)?.body).toEqual({
    messages: [
      { sender: 'customer', body: 'Hola' },
      { sender: 'ai', body: REPLY.text },
      { sender: 'customer', body: '15:30' },
    ],
    state: REPLY.state,
  });
});

it('answers a failed question on Retry', async () => {
  fakeServer.stubTimeout('POST /assistant/test');
  await sendQuestion('Hola');
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  fakeServer.stubResponse('POST /assistant/test', REPLY);
  await userEvent.press(retryButton);

  expect(await screen.findByText(REPLY.text)).toBeOnTheScreen();
});

it('offers to write an FAQ for a question that the assistant could not answer', async () => {
  fakeServer.stubResponse('POST /assistant/test', { ...REPLY, handoffReason: 'uncertain' });
  await sendQuestion('Do you do perms?');

  await userEvent.press(await screen.findByText('Teach it the answer'));

  expect(await screen.findByLabelText('Question')).toHaveDisplayValue('Do you do perms?');
});

it('keeps the conversation while another tab is open', async () => {
  await sendQuestion('Hola');

  await userEvent.press(screen.getByRole('tab', { name: 'FAQs' }));
  await userEvent.press(screen.getByRole('tab', { name: 'Test' }));

  expect(await screen.findByText(REPLY.text)).toBeOnTheScreen();
});

it('keeps an unsent question while another tab is open', async () => {
  await userEvent.paste(await screen.findByPlaceholderText('Write as a customer'), 'Hola');

  await userEvent.press(screen.getByRole('tab', { name: 'FAQs' }));
  await userEvent.press(screen.getByRole('tab', { name: 'Test' }));

  expect(screen.getByPlaceholderText('Write as a customer')).toHaveDisplayValue('Hola');
});

it('clears the conversation on Start over', async () => {
  await sendQuestion('Hola');
  await screen.findByText(REPLY.text);

  await userEvent.press(screen.getByRole('button', { name: 'Start over' }));

  expect(screen.queryByText(REPLY.text)).toBeNull();
});
