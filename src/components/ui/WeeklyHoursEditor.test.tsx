import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '../../../test';
import type { WeeklyInterval } from '../../utils/weeklyHours';
import { WeeklyHoursEditor } from './WeeklyHoursEditor';

const MONDAY = { weekday: 1, startTime: '10:00', endTime: '13:00' };

async function renderEditor(value: WeeklyInterval[]): Promise<jest.Mock> {
  const onChange = jest.fn();
  await renderScreen(<WeeklyHoursEditor value={value} onChange={onChange} />);
  return onChange;
}

it('opens a day with the hours of the first open day', async () => {
  const onChange = await renderEditor([MONDAY]);

  await userEvent.press(screen.getByRole('switch', { name: 'Sunday' }));

  expect(onChange).toHaveBeenCalledWith([MONDAY, { ...MONDAY, weekday: 0 }]);
});

it('changes a time through the picker', async () => {
  const onChange = await renderEditor([MONDAY]);

  await userEvent.press(screen.getByLabelText(/^Monday, until/));
  await userEvent.press(await screen.findByText(':30'));
  await userEvent.press(screen.getByText(/^Use /));

  expect(onChange).toHaveBeenCalledWith([{ ...MONDAY, endTime: '13:30' }]);
});

it('adds an interval after a break', async () => {
  const onChange = await renderEditor([MONDAY]);

  await userEvent.press(screen.getByLabelText('Monday: add hours after a break'));

  expect(onChange).toHaveBeenCalledWith([
    MONDAY,
    { weekday: 1, startTime: '14:00', endTime: '15:00' },
  ]);
});

it('copies the first open day to the other open days only', async () => {
  const onChange = await renderEditor([
    MONDAY,
    { weekday: 3, startTime: '08:00', endTime: '20:00' },
  ]);

  await userEvent.press(screen.getByText('Copy Monday to the other days'));

  expect(onChange).toHaveBeenCalledWith([MONDAY, { ...MONDAY, weekday: 3 }]);
});

it('marks an end that precedes its start', async () => {
  await renderEditor([{ ...MONDAY, endTime: '09:00' }]);

  expect(screen.getByRole('alert')).toHaveTextContent('The end must be later than the start.');
});

it('marks overlapping intervals', async () => {
  await renderEditor([MONDAY, { weekday: 1, startTime: '12:00', endTime: '15:00' }]);

  expect(screen.getByRole('alert')).toHaveTextContent('These hours overlap.');
});
