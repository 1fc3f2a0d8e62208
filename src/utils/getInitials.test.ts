import { getInitials } from './getInitials';

it.each([
  ['Juniper Hair Studio', 'JH'],
  ['мария иванова', 'МИ'],
  ['🌸 élise', 'É'],
  ['+1 415 555 0134', ''],
])('abbreviates "%s" as "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
