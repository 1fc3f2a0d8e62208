import { describe, expect } from 'vitest';
import { connectChannel } from '../../../test/chats.ts';
import { getThursdayTime, it, NO_REPLY_RULE, REMINDER_RULE } from '../../../test/follow-ups.ts';
import { PRESET_TEMPLATES } from './presets.ts';
import { MAX_RULE_COUNT } from './rules.ts';
import { followUpTrigger } from '../../db/schema/follow-ups.ts';
import { listPlaceholderNames, VARIABLES_BY_TRIGGER } from './template-text.ts';

describe('a new rule', () => {
  it.for([0, 721, 1.5])('is refused with hours %d', async (hours, { owner }) => {
    const response = await owner.api
      .post('/follow-up-rules')
      .send({ ...NO_REPLY_RULE, hours })
      .expect(400);

    expect(response.body).toHaveProperty('fieldErrors.hours');
  });

  it('is refused with the name of an unknown variable', async ({ owner }) => {
    const response = await owner.api
      .post('/follow-up-rules')
      .send({ ...REMINDER_RULE, template: 'Hi {nickname}' })
      .expect(400);

    expect(response.body).toHaveProperty(
      'fieldErrors.template',
      expect.stringContaining('{nickname}'),
    );
  });

  it('is refused with the name of a visit variable in a no_reply text', async ({ owner }) => {
    const response = await owner.api
      .post('/follow-up-rules')
      .send({ ...NO_REPLY_RULE, template: 'See you on {date}' })
      .expect(400);

    expect(response.body).toHaveProperty('fieldErrors.template', expect.stringContaining('{date}'));
  });

  it('is refused with the field of an invalid translation', async ({ owner }) => {
    const translations = [{ language: 'es', template: 'Hola {nombre}' }];

    const response = await owner.api
      .post('/follow-up-rules')
      .send({ ...REMINDER_RULE, translations })
      .expect(400);

    expect(response.body).toHaveProperty(['fieldErrors', 'translations.0.template']);
  });

  it('has its variables stored in one spelling', async ({ owner }) => {
    const response = await owner.api
      .post('/follow-up-rules')
      .send({ ...REMINDER_RULE, template: ' Hi { Customer }, {{DATE}}! ' });

    expect(response.body).toMatchObject({ template: 'Hi {customer}, {date}!' });
  });

  it('is refused beyond MAX_RULE_COUNT', async ({ owner, followUps }) => {
    for (let index = 0; index < MAX_RULE_COUNT; index++) await followUps.createRule(NO_REPLY_RULE);

    const response = await owner.api.post('/follow-up-rules').send(NO_REPLY_RULE);

    expect(response.body).toMatchObject({ code: 'rule_limit' });
  });
});

describe("a rule's scheduled job", () => {
  it('moves when the hours are edited', async ({ followUps, chat }) => {
    const ruleId = await followUps.createRule(NO_REPLY_RULE);
    await followUps.sendStaffMessage(chat);

    await followUps.updateRule(ruleId, { hours: 3 });

    expect(await followUps.listJobs()).toMatchObject([
      { state: 'scheduled', dueAt: getThursdayTime('15:00') },
    ]);
  });

  it('is sent with the edited text', async ({ followUps, chat }) => {
    const ruleId = await followUps.createRule(NO_REPLY_RULE);
    await followUps.sendStaffMessage(chat);

    await followUps.updateRule(ruleId, { template: 'Any questions?' });
    await followUps.dispatchAt(getThursdayTime('13:00'));

    expect(chat.getSentTexts().at(-1)).toBe('Any questions?');
  });

  it('is cancelled when the rule is disabled', async ({ followUps, chat }) => {
    const ruleId = await followUps.createRule(NO_REPLY_RULE);
    await followUps.sendStaffMessage(chat);

    await followUps.updateRule(ruleId, { enabled: false });

    expect(await followUps.listJobs()).toMatchObject([
      { state: 'cancelled', reason: 'rule_disabled' },
    ]);
  });

  it('is cancelled when the trigger changes', async ({ followUps, chat }) => {
    const ruleId = await followUps.createRule(NO_REPLY_RULE);
    await followUps.sendStaffMessage(chat);

    await followUps.updateRule(ruleId, { trigger: 'post_visit' });

    expect(await followUps.listJobs()).toMatchObject([
      { state: 'cancelled', reason: 'rule_changed' },
    ]);
  });

  it('is cancelled when the rule is deleted', async ({ owner, followUps, chat }) => {
    const ruleId = await followUps.createRule(NO_REPLY_RULE);
    await followUps.sendStaffMessage(chat);

    await owner.api.delete(`/follow-up-rules/${ruleId}`).expect(204);

    expect(await followUps.listJobs()).toMatchObject([
      { state: 'cancelled', reason: 'rule_deleted' },
    ]);
  });

  it('moves when the quiet hours are edited', async ({ owner, followUps, chat }) => {
    await followUps.createRule(NO_REPLY_RULE);
    await followUps.sendStaffMessage(chat);

    await owner.api.put('/quiet-hours').send({ startTime: '12:30', endTime: '16:00' }).expect(200);

    expect(await followUps.listJobs()).toMatchObject([{ dueAt: getThursdayTime('16:00') }]);
  });
});

describe("the editor's options", () => {
  it('name only the connected channels that have a messaging window', async ({ server, owner }) => {
    await connectChannel(server, owner.businessId, 'telegram_bot');
    await connectChannel(server, owner.businessId, 'instagram');

    const response = await owner.api.get('/follow-up-options');

    expect(response.body).toMatchObject({
      limitedChannels: [{ kind: 'instagram', messagingWindowHours: 24, supportsTemplates: false }],
    });
  });

  it.for(followUpTrigger.enumValues)(
    'have %s presets with valid variables in every language',
    (trigger) => {
      const names = Object.values(PRESET_TEMPLATES).flatMap((templates) =>
        listPlaceholderNames(templates[trigger]),
      );

      expect(VARIABLES_BY_TRIGGER[trigger]).toEqual(expect.arrayContaining(names));
    },
  );
});
