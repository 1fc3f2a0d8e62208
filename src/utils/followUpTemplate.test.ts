import { fillTemplate, insertVariable } from './followUpTemplate';

describe('fillTemplate', () => {
  const values = new Map([['customer', 'Sofia']]);

  it.each(['{customer}', '{ Customer }', '{{customer}}'])('fills %s', (placeholder) => {
    expect(fillTemplate(`Hi ${placeholder}!`, values)).toBe('Hi Sofia!');
  });

  it('leaves an unknown placeholder as typed', () => {
    expect(fillTemplate('Hi {Name}!', values)).toBe('Hi {Name}!');
  });
});

describe('insertVariable', () => {
  it.each([
    { position: 'after a word', template: 'Hi', start: 2, end: 2, expected: 'Hi {date}' },
    { position: 'before a word', template: 'ok', start: 0, end: 0, expected: '{date} ok' },
    { position: 'before punctuation', template: 'On !', start: 3, end: 3, expected: 'On {date}!' },
    {
      position: 'over a selection',
      template: 'On Monday',
      start: 3,
      end: 9,
      expected: 'On {date}',
    },
    {
      position: 'after the placeholder around the caret',
      template: '{time}',
      start: 3,
      end: 3,
      expected: '{time} {date}',
    },
  ])('inserts $position', ({ template, start, end, expected }) => {
    expect(insertVariable(template, { start, end }, 'date').template).toBe(expected);
  });
});
