import { describe, expect } from 'vitest';
import { getResponseId } from '../../../test/booking.ts';
import { connectChannel, createChat, type TestChat } from '../../../test/chats.ts';
import { it as followUpIt, REMINDER_DUE_AT, REMINDER_RULE } from '../../../test/follow-ups.ts';
import { refreshPendingTemplates } from './platform-templates.ts';

interface WhatsAppReminder {
  chat: TestChat;
  ruleId: string;
  visitId: string;
  approvalPath: string;
  completeReview(status: 'APPROVED' | 'REJECTED'): Promise<void>;
}

/** A scheduled reminder for a WhatsApp customer whose messaging window has closed. */
const it = followUpIt.extend<{ reminder: WhatsAppReminder }>({
  reminder: async ({ server, owner, followUps, calendar }, use) => {
    const channel = await connectChannel(server, owner.businessId, 'whatsapp');
    const chat = await createChat(server, channel, {
      chat: { lastCustomerMessageAt: new Date('2027-01-10T12:00Z') },
    });
    const ruleId = await followUps.createRule({
      ...REMINDER_RULE,
      template: 'Hi {customer}, see you on {date}!',
    });
    const visitId = await calendar.bookVisit({ customerId: chat.customerId });
    const approvalPath = `/follow-up-rules/${ruleId}/approval`;
    await use({
      chat,
      ruleId,
      visitId,
      approvalPath,
      async completeReview(status) {
        await owner.api.post(approvalPath).expect(200);
        server.fakes.messengers.reviewTemplates(channel, status);
      },
    });
  },
});

describe('a follow-up outside the messaging window', () => {
  it('fails with that reason', async ({ followUps, reminder }) => {
    await followUps.dispatchAt(REMINDER_DUE_AT);

    expect(await followUps.listJobs({ chatId: reminder.chat.id })).toMatchObject([
      { state: 'failed', reason: 'window_closed' },
    ]);
  });

  it('is sent as an approved template', async ({ followUps, reminder }) => {
    await reminder.completeReview('APPROVED');

    await followUps.dispatchAt(REMINDER_DUE_AT);

    expect(reminder.chat.getSentTexts()).toEqual(['Hi Ana, see you on Friday, January 15!']);
  });

  it('fails if the text was edited after its approval', async ({ followUps, reminder }) => {
    await reminder.completeReview('APPROVED');
    await followUps.updateRule(reminder.ruleId, { template: 'Another text.' });

    await followUps.dispatchAt(REMINDER_DUE_AT);

    expect(await followUps.listJobs()).toMatchObject([
      { state: 'failed', reason: 'window_closed' },
    ]);
  });

  it("is sent in the customer's other chat if that one is open", async ({
    server,
    channel,
    followUps,
    reminder,
  }) => {
    const telegramChat = await createChat(server, channel, {
      chat: {
        customerId: reminder.chat.customerId,
        lastCustomerMessageAt: new Date('2026-12-01T12:00Z'),
      },
    });

    await followUps.dispatchAt(REMINDER_DUE_AT);

    expect(telegramChat.getSentTexts()).toHaveLength(1);
  });
});

describe('a request for approval', () => {
  it('submits the text with numbered placeholders', async ({ server, owner, reminder }) => {
    await owner.api.post(reminder.approvalPath).expect(200);

    expect(server.fakes.messengers.getAccount(reminder.chat.channel).templates).toMatchObject([
      { body: 'Hi {{1}}, see you on {{2}}!' },
    ]);
  });

  it.for(['{date} is your day!', 'See you on {date}'])(
    'refuses %j, which starts or ends with a variable',
    async (template, { owner, followUps, reminder }) => {
      await followUps.updateRule(reminder.ruleId, { template });

      const response = await owner.api.post(reminder.approvalPath);

      expect(response.body).toMatchObject({ code: 'dangling_variable' });
    },
  );

  it('submits only the texts that the platform does not have', async ({
    server,
    owner,
    followUps,
    reminder,
  }) => {
    await owner.api.post(reminder.approvalPath).expect(200);
    await followUps.updateRule(reminder.ruleId, {
      translations: [{ language: 'pt', template: 'Até {date}!' }],
    });

    await owner.api.post(reminder.approvalPath).expect(200);

    expect(server.fakes.messengers.getAccount(reminder.chat.channel).templates).toMatchObject([
      { language: 'en' },
      { language: 'pt_BR' },
    ]);
  });

  it.for(['APPROVED', 'REJECTED'] as const)(
    'reports the review result %s',
    async (status, { owner, reminder }) => {
      await reminder.completeReview(status);

      const response = await owner.api.get(reminder.approvalPath);

      expect(response.body).toEqual({ status: status.toLowerCase() });
    },
  );

  it('reports the last known status while the platform is unreachable', async ({
    server,
    owner,
    reminder,
  }) => {
    await owner.api.post(reminder.approvalPath).expect(200);
    server.fakes.messengers.setUnreachable(reminder.chat.channel, true);

    const response = await owner.api.get(reminder.approvalPath);

    expect(response.body).toEqual({ status: 'pending' });
  });
});

describe("a visit's isReminderUndeliverable", () => {
  it('is true if the window will be closed', async ({ owner, reminder }) => {
    const response = await owner.api.get(`/visits/${reminder.visitId}`);

    expect(response.body).toMatchObject({ isReminderUndeliverable: true });
  });

  it('is false once the template is approved', async ({ server, owner, reminder }) => {
    await reminder.completeReview('APPROVED');
    await refreshPendingTemplates(server.dependencies);

    const response = await owner.api.get(`/visits/${reminder.visitId}`);

    expect(response.body).toMatchObject({ isReminderUndeliverable: false });
  });

  it('is true for a customer without a chat', async ({ owner, followUps, calendar }) => {
    await followUps.createRule(REMINDER_RULE);
    const customerId = getResponseId(
      await owner.api.post('/customers').send({ name: 'Mia Weber' }),
    );
    const visitId = await calendar.bookVisit({ customerId });

    const response = await owner.api.get(`/visits/${visitId}`);

    expect(response.body).toMatchObject({ isReminderUndeliverable: true });
  });
});
