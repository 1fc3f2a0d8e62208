import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { fakeServer, renderApp, setOnline } from '../../../test';
import type { FollowUpJob, FollowUpOptions, FollowUpRule } from '../../api/generated';

const rule: FollowUpRule = {
  id: 'rule-1',
  trigger: 'reminder',
  hours: 24,
  template: 'Hi {customer}, see you at',
  translations: [],
  enabled: true,
};

const options: FollowUpOptions = {
  languages: ['en', 'de'],
  triggers: {
    no_reply: { variables: ['customer'], presetHours: 4, presetTemplates: { en: 'Still there?' } },
    reminder: {
      variables: ['customer', 'business'],
      presetHours: 24,
      presetTemplates: { en: 'See you!', de: 'Bis bald!' },
    },
    post_visit: {
      variables: ['customer'],
      presetHours: 3,
      presetTemplates: { en: 'Thank you!', de: 'Danke!' },
    },
  },
  limitedChannels: [
    { kind: 'whatsapp', messagingWindowHours: 24, supportsTemplates: true },
    { kind: 'instagram', messagingWindowHours: 24, supportsTemplates: false },
  ],
};

beforeEach(() => {
  fakeServer.stubResponse('GET /follow-up-rules', { items: [rule], nextCursor: null });
  fakeServer.stubResponse('GET /follow-up-options', options);
  fakeServer.stubResponse('GET /quiet-hours', { startTime: '21:00', endTime: '09:00' });
  fakeServer.stubResponse('GET /follow-up-rules/:id/approval', { status: 'approved' });
});

describe('the follow-ups screen', () => {
  it('disables a rule with its switch', async () => {
    fakeServer.stubResponse('PATCH /follow-up-rules/:id', { ...rule, enabled: false });
    await renderApp({ path: 'follow-ups' });

    fireEvent(await screen.findByRole('switch', { name: 'Visit reminder' }), 'valueChange', false);

    await waitFor(() =>
      expect(fakeServer.getRequests('PATCH /follow-up-rules/:id')).toMatchObject([
        { body: { enabled: false } },
      ]),
    );
  });

  it('disables the switches while offline', async () => {
    await renderApp({ path: 'follow-ups' });
    const ruleSwitch = await screen.findByRole('switch', { name: 'Visit reminder' });

    setOnline(false);

    expect(ruleSwitch).toBeDisabled();
  });

  it('marks a rule that WhatsApp has not approved', async () => {
    fakeServer.stubResponse('GET /follow-up-rules/:id/approval', { status: 'not_submitted' });

    await renderApp({ path: 'follow-ups' });

    expect(await screen.findByText('Needs WhatsApp’s approval')).toBeOnTheScreen();
  });

  it('leads from an empty schedule to the rules', async () => {
    fakeServer.stubResponse('GET /follow-up-jobs', { items: [], nextCursor: null });
    await renderApp({ path: 'follow-ups' });
    await userEvent.press(await screen.findByText('Activity'));

    await userEvent.press(await screen.findByText('See your rules'));

    expect(await screen.findByRole('switch', { name: 'Visit reminder' })).toBeOnTheScreen();
  });

  it('explains why a follow-up failed', async () => {
    const job: FollowUpJob = {
      id: 'job-1',
      ruleId: rule.id,
      trigger: 'reminder',
      chatId: null,
      visitId: 'visit-1',
      customer: { id: 'customer-1', name: 'Mia Weber' },
      state: 'failed',
      dueAt: '2027-01-14T12:00:00.000Z',
      reason: 'no_chat',
    };
    fakeServer.stubResponse('GET /follow-up-jobs', ({ query }) => ({
      items: query.state === 'failed' ? [job] : [],
      nextCursor: null,
    }));
    await renderApp({ path: 'follow-ups' });

    await userEvent.press(await screen.findByText('Activity'));
    await userEvent.press(screen.getByText('Failed'));

    expect(await screen.findByText('This customer has no chat with you.')).toBeOnTheScreen();
  });
});

describe('the rule editor', () => {
  async function renderEditor(): Promise<void> {
    await renderApp({ path: `follow-up-editor?ruleId=${rule.id}` });
    await screen.findByText('WhatsApp approved this text');
  }

  it('previews an inserted variable', async () => {
    await renderEditor();

    await userEvent.press(screen.getByLabelText('Insert: Business'));

    expect(screen.getByTestId('template-preview')).toHaveTextContent(
      'Hi Sofia, see you at Juniper Hair Studio',
    );
  });

  it('describes the hours as a sentence', async () => {
    await renderEditor();

    fireEvent.changeText(screen.getByLabelText('Hours'), '50');

    expect(screen.getByText('2 days and 2 hours before the visit')).toBeOnTheScreen();
  });

  it('names the allowed range for too many hours', async () => {
    await renderEditor();

    fireEvent.changeText(screen.getByLabelText('Hours'), '721');

    expect(screen.getByText('Enter a whole number from 1 to 720.')).toBeOnTheScreen();
  });

  it("keeps the owner's text when the trigger changes", async () => {
    await renderEditor();

    await userEvent.press(screen.getByText('After a visit'));

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(rule.template);
  });

  it('replaces an unedited translation when the trigger changes', async () => {
    fakeServer.stubResponse('GET /follow-up-rules', {
      items: [{ ...rule, translations: [{ language: 'de', template: 'Bis bald!' }] }],
      nextCursor: null,
    });
    await renderEditor();

    await userEvent.press(screen.getByText('After a visit'));

    expect(screen.getByLabelText('Message in German')).toHaveDisplayValue('Danke!');
  });

  it('says that the rule of a link was deleted', async () => {
    await renderApp({ path: 'follow-up-editor?ruleId=rule-2' });

    expect(await screen.findByText('This follow-up was deleted')).toBeOnTheScreen();
  });

  it('closes after its rule is deleted', async () => {
    fakeServer.stubResponse('DELETE /follow-up-rules/:id');
    await renderEditor();

    await userEvent.press(screen.getByLabelText('Delete follow-up'));
    await userEvent.press(await screen.findByText('Delete'));

    expect(await screen.findByTestId('tab-Chats')).toBeOnTheScreen();
  });

  it('names a channel that the rule can never reach', async () => {
    await renderEditor();

    await userEvent.press(screen.getByText('No reply'));

    expect(screen.getByText('Can’t be sent on Instagram')).toBeOnTheScreen();
  });

  it('asks for a new approval once the text is edited', async () => {
    await renderEditor();

    fireEvent.changeText(screen.getByLabelText('Message'), 'Another text');

    expect(await screen.findByText('Send for approval')).toBeOnTheScreen();
  });

  it('leaves a new rule off when it is only sent for approval', async () => {
    await renderApp({ path: 'follow-up-editor' });

    await userEvent.press(await screen.findByText('Send for approval'));

    await waitFor(() =>
      expect(fakeServer.getRequests('POST /follow-up-rules')).toMatchObject([
        { body: { enabled: false } },
      ]),
    );
  });

  it("shows the server's refusal of a variable", async () => {
    const message = 'Foyer can’t fill in {nickname}.';
    fakeServer.stubError('PATCH /follow-up-rules/:id', 400, {
      code: 'unknown_variable',
      message,
      fieldErrors: { template: message },
    });
    await renderEditor();

    await userEvent.press(screen.getByLabelText('Save'));

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});
