import { describe, expect } from 'vitest';
import { addFaq } from '../../../test/assistant.ts';
import { it } from '../../../test/fixtures.ts';
import { REPLY_LANGUAGES } from '../../i18n/languages.ts';
import { assistantConfigSchema } from './schemas.ts';

describe('assistant config', () => {
  it('starts switched on, with booking and all languages allowed', async ({ owner }) => {
    const response = await owner.api.get('/assistant');

    expect(response.body).toMatchObject({
      isEnabled: true,
      mayBook: true,
      allowedLanguages: REPLY_LANGUAGES,
    });
  });

  it('has handoff keywords in the default language until the owner edits them', async ({
    owner,
  }) => {
    await owner.api.patch('/business').send({ defaultLanguage: 'es' });

    const response = await owner.api.get('/assistant');

    expect(assistantConfigSchema.parse(response.body).handoffKeywords).toContain('reembolso');
  });

  it('keeps an emptied keyword list empty', async ({ owner }) => {
    const response = await owner.api.patch('/assistant').send({ handoffKeywords: [] });

    expect(response.body).toMatchObject({ handoffKeywords: [] });
  });

  it('trims and deduplicates keywords', async ({ owner }) => {
    const response = await owner.api
      .patch('/assistant')
      .send({ handoffKeywords: [' Allergy ', 'allergy', 'burn'] });

    expect(response.body).toMatchObject({ handoffKeywords: ['Allergy', 'burn'] });
  });

  it('always allows the default language', async ({ owner }) => {
    const response = await owner.api.patch('/assistant').send({ allowedLanguages: ['de'] });

    expect(response.body).toMatchObject({ allowedLanguages: ['en', 'de'] });
  });

  it('refuses instructions of more than 2,000 characters', async ({ owner }) => {
    const response = await owner.api.patch('/assistant').send({ instructions: 'a'.repeat(2001) });

    expect(response.status).toBe(400);
    expect(response.body).toHaveProperty('fieldErrors.instructions');
  });

  it('sends no reply while the assistant is switched off', async ({ server, owner, chat }) => {
    await owner.api.patch('/assistant').send({ isEnabled: false });

    await chat.postCustomerMessage('Are you open today?');
    await server.runPendingJobs();

    expect(chat.getSentTexts()).toEqual([]);
  });
});

describe('setup checklist', () => {
  it('has no completed step for a new business', async ({ owner }) => {
    const response = await owner.api.get('/assistant/checklist');

    expect(response.body).toEqual({
      hasBusinessFacts: false,
      hasFaqs: false,
      isTested: false,
      hasCalendar: false,
      hasReminder: false,
    });
  });

  it('reports the steps that the owner has completed', async ({ owner }) => {
    await owner.api
      .patch('/business')
      .send({ openingHours: [{ weekday: 1, startTime: '09:00', endTime: '18:00' }] });
    await addFaq(owner);
    await owner.api
      .post('/assistant/test')
      .send({ messages: [{ sender: 'customer', body: 'Hello' }] });
    await owner.api.post('/integrations').send({ provider: 'built_in_calendar' });
    await owner.api
      .post('/follow-up-rules')
      .send({ trigger: 'reminder', hours: 24, template: 'See you soon!', enabled: true });

    const response = await owner.api.get('/assistant/checklist');

    expect(response.body).toEqual({
      hasBusinessFacts: true,
      hasFaqs: true,
      isTested: true,
      hasCalendar: true,
      hasReminder: true,
    });
  });
});
