import { splitTextAtLinks } from './textLinks';

describe('splitTextAtLinks', () => {
  it.each([
    ['See example.com/prices.', ['https://example.com/prices']],
    ['Write to ana@example.com', ['mailto:ana@example.com']],
    ['Звоните +49 30 901820', ['tel:+4930901820']],
    ['Call (415) 555-0142 or see https://example.com', ['tel:+14155550142', 'https://example.com']],
    ['https://wa.me/14155550142', ['https://wa.me/14155550142']],
    ['15:30 on 2027-01-15 for $140', []],
    ['file:///etc/hosts', []],
  ])('finds the links of "%s"', (text, expectedUrls) => {
    expect(splitTextAtLinks(text, 'US').flatMap(({ url }) => url ?? [])).toEqual(expectedUrls);
  });

  it('keeps every character', () => {
    const text = '😀 example.com, or +1 415 555 0142!';

    expect(
      splitTextAtLinks(text, null)
        .map((segment) => segment.text)
        .join(''),
    ).toBe(text);
  });
});
