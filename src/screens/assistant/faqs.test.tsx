import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createCurrentUser, fakeServer, renderApp } from '../../../test';
import { FAQS, stubAssistantRoutes } from '../../../test/assistant';

const FAQS_PATH = 'assistant?tab=faqs';

beforeEach(stubAssistantRoutes);

it('finds an FAQ by a word of its answer, whatever the case and accents', async () => {
  await renderApp({ path: FAQS_PATH });

  await userEvent.paste(await screen.findByPlaceholderText('Search FAQs'), ' CAFE ');

  expect(screen.getByText('Where can I park?')).toBeOnTheScreen();
  expect(screen.queryByText('How can I pay?')).toBeNull();
});

it('opens the editor with a starter question filled in', async () => {
  fakeServer.stubResponse('GET /faqs', { items: [], nextCursor: null });
  fakeServer.stubResponse('GET /starter-questions', {
    items: [{ question: 'Do you take walk-ins?' }],
    nextCursor: null,
  });
  await renderApp({ path: FAQS_PATH });

  await userEvent.press(await screen.findByText('Do you take walk-ins?'));

  expect(await screen.findByLabelText('Question')).toHaveDisplayValue('Do you take walk-ins?');
});

it('approves a suggestion with the owner’s edits', async () => {
  const question = 'Do you sell gift cards?';
  fakeServer.stubResponse('GET /faq-suggestions', {
    items: [{ id: 'suggestion-1', question, answer: 'Yes.' }],
    nextCursor: null,
  });
  fakeServer.stubResponse('POST /faq-suggestions/:id/approve');
  await renderApp({ path: FAQS_PATH });

  await userEvent.press(await screen.findByRole('button', { name: 'Edit' }));
  await userEvent.paste(await screen.findByLabelText('Answer'), 'Yes, from $25.');
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() =>
    expect(fakeServer.getRequests('POST /faq-suggestions/suggestion-1/approve')).toMatchObject([
      { body: { question, answer: 'Yes, from $25.' } },
    ]),
  );
});

describe('a refused save', () => {
  async function submitRefusedAnswer(): Promise<void> {
    fakeServer.stubError('PATCH /faqs/:id', 422, {
      code: 'faq_length_limit',
      message: 'Your FAQs are full.',
    });
    await renderApp({ path: 'faq-editor?faqId=faq-1' });

    await userEvent.paste(await screen.findByLabelText('Answer'), 'On the street.');
    await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  }

  it('shows the reason', async () => {
    await submitRefusedAnswer();

    expect(await screen.findByText('Your FAQs are full.')).toBeOnTheScreen();
  });

  it('keeps the typed answer', async () => {
    await submitRefusedAnswer();
    await screen.findByText('Your FAQs are full.');

    expect(screen.getByLabelText('Answer')).toHaveDisplayValue('On the street.');
  });
});

it('updates only the unedited fields when the open FAQ changes on the server', async () => {
  const { emitServerEvent } = await renderApp({ path: 'faq-editor?faqId=faq-1' });
  await userEvent.paste(await screen.findByLabelText('Question'), 'Is there parking?');

  fakeServer.stubResponse('GET /faqs', {
    items: FAQS.map((faq) => ({ ...faq, answer: 'In the garage.' })),
    nextCursor: null,
  });
  emitServerEvent({ type: 'resource.changed', resource: 'faqs' });

  expect(await screen.findByDisplayValue('In the garage.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Question')).toHaveDisplayValue('Is there parking?');
});

it('deletes an FAQ after a confirmation', async () => {
  fakeServer.stubResponse('DELETE /faqs/:id');
  await renderApp({ path: 'faq-editor?faqId=faq-1' });

  await userEvent.press(await screen.findByRole('button', { name: 'Delete FAQ' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Delete' }));

  await waitFor(() => expect(fakeServer.getRequests('DELETE /faqs/faq-1')).toHaveLength(1));
});

it('shows staff an FAQ without a way to change it', async () => {
  await renderApp({
    path: 'faq-editor?faqId=faq-1',
    currentUser: createCurrentUser({ role: 'staff' }),
  });

  expect(await screen.findByText('Behind the café.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});
