import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../test';
import { stubHardwareBack } from '../../../test/hardwareBack';
import { Sheet } from './Sheet';
import { Text } from './Text';

it('consumes the hardware back button and asks to be closed', async () => {
  const { pressBack } = stubHardwareBack();
  const onClose = jest.fn();
  await renderScreen(<Sheet isOpen onClose={onClose} title="Options" />);
  await screen.findByText('Options');

  const isConsumed = await pressBack();

  expect(isConsumed).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});

it('hides the screen under it from screen readers', async () => {
  await renderScreen(
    <>
      <Text>Chats</Text>
      <Sheet isOpen onClose={jest.fn()} title="Options" />
    </>,
  );

  await screen.findByText('Options');

  expect(screen.queryByText('Chats')).toBeNull();
});
