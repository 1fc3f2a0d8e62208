import { describe, expect, it } from 'vitest';
import { BOOKING_REPLY_FORMAT, replyOutputSchema, TEXT_REPLY_FORMAT } from './reply-output.ts';

describe.for([
  { description: 'with booking', format: BOOKING_REPLY_FORMAT },
  { description: 'without booking', format: TEXT_REPLY_FORMAT },
])('reply format $description', ({ format }) => {
  it('has no keyword that a model server’s grammar compiler may reject or mishandle', () => {
    expect(JSON.stringify(format.schema)).not.toMatch(
      /"(\$ref|allOf|oneOf|not|pattern|format|m(in|ax)Length|multipleOf|uniqueItems|propertyNames)":/,
    );
  });

  it('makes the model select its sources and action before it writes the reply', () => {
    expect(format.schema.required).toEqual([
      'faqIds',
      'isUncertain',
      'action',
      'reply',
      'translatedGreeting',
    ]);
  });
});

describe('replyOutputSchema', () => {
  it('accepts a handoff that omits the other fields', () => {
    expect(replyOutputSchema.parse({ isUncertain: true })).toMatchObject({
      reply: '',
      action: null,
    });
  });

  it('removes Markdown’s bold markers', () => {
    const output = replyOutputSchema.parse({ isUncertain: false, reply: 'It is **45**€.' });

    expect(output.reply).toBe('It is 45€.');
  });
});
