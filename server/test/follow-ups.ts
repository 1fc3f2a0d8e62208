import { z } from 'zod';
import { followUpDispatchModule } from '../src/modules/follow-up-dispatch/index.ts';
import {
  jobSchema,
  type CreateRuleRequest,
  type UpdateRuleRequest,
} from '../src/modules/follow-ups/schemas.ts';
import { it as bookingIt, getResponseId } from './booking.ts';
import type { TestChat } from './chats.ts';
import { sendStaffMessage } from './messages.ts';

export const NO_REPLY_RULE: CreateRuleRequest = {
  trigger: 'no_reply',
  hours: 1,
  template: 'Still there?',
};
export const REMINDER_RULE: CreateRuleRequest = {
  trigger: 'reminder',
  hours: 20,
  template: 'See you soon.',
};
export const POST_VISIT_RULE: CreateRuleRequest = {
  trigger: 'post_visit',
  hours: 2,
  template: 'Thank you!',
};

/** When REMINDER_RULE is due for the test calendar's default visit, on Friday at 10:00. */
export const REMINDER_DUE_AT = '2027-01-14T14:00:00.000Z';

export const jobPageSchema = z.object({
  items: z.array(jobSchema.extend({ dueAt: z.string() })),
  nextCursor: z.string().nullable(),
});

interface TestFollowUps {
  /** Returns the rule's id. */
  createRule(rule: CreateRuleRequest): Promise<string>;
  updateRule(ruleId: string, changes: UpdateRuleRequest): Promise<void>;
  listJobs(query?: object): Promise<z.infer<typeof jobPageSchema>['items']>;
  sendStaffMessage(chat: TestChat): Promise<void>;
  /** Sets the clock to `time` and processes the jobs that are then due. */
  dispatchAt(time: string): Promise<void>;
}

export function getThursdayTime(time: string): string {
  return `2027-01-14T${time}:00.000Z`;
}

export const STAFF_TEXT = 'We have a free time on Friday.';

export const it = bookingIt.extend<{ followUps: TestFollowUps }>({
  followUps: ({ server, owner }, use) =>
    use({
      createRule: async (rule) =>
        getResponseId(await owner.api.post('/follow-up-rules').send(rule).expect(201)),
      async updateRule(ruleId, changes) {
        await owner.api.patch(`/follow-up-rules/${ruleId}`).send(changes).expect(200);
      },
      async listJobs(query = {}) {
        const response = await owner.api.get('/follow-up-jobs').query(query).expect(200);
        return jobPageSchema.parse(response.body).items;
      },
      async sendStaffMessage(chat) {
        await sendStaffMessage(server, owner, chat, { body: STAFF_TEXT });
      },
      async dispatchAt(time) {
        server.clock.setTime(new Date(time));
        await server.runPeriodicTasks(followUpDispatchModule.periodicTasks);
      },
    }),
});
