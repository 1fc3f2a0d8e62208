import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../../test';
import { registerNativeStyles } from '../../../test/nativeStyles';
import { updatePreferences } from '../../stores/preferencesStore';
import { COLORS_BY_SCHEME } from '../../theme';
import { Bubble } from './Bubble';
import { Button } from './Button';
import { PickerModal } from './PickerModal';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TextField } from './TextField';

const { light, dark } = COLORS_BY_SCHEME;

beforeEach(registerNativeStyles);

it('gives text one font family and a line height in points', async () => {
  await renderScreen(<Text variant="title">Hello</Text>);

  expect(screen.getByText('Hello')).toHaveStyle({
    fontFamily: 'Lexend_600SemiBold',
    fontSize: 18,
    lineHeight: 24,
  });
});

it('prefers an inline style to a class', async () => {
  await renderScreen(<Text style={{ fontSize: 62 }}>Hello</Text>);

  expect(screen.getByText('Hello')).toHaveStyle({ fontSize: 62, color: light.text });
});

it('applies arbitrary values and a 16-point rem', async () => {
  await renderScreen(<Bubble testID="bubble" sender="ai" text="Hello" />);

  expect(screen.getByTestId('bubble')).toHaveStyle({
    maxWidth: '80%',
    borderRadius: 20,
    paddingLeft: 14,
  });
});

it('dims a button while it is pressed', async () => {
  await renderScreen(<Button label="Save" onPress={jest.fn()} />);

  fireEvent(screen.getByRole('button'), 'pressIn');

  // The CSS compiler stores numbers in single precision.
  expect(screen.getByRole('button')).toHaveStyle({ opacity: Math.fround(0.6) });
});

it('keeps an input mounted when focus changes the classes of its frame', async () => {
  await renderScreen(<TextField label="Name" />);
  const input = screen.getByLabelText('Name');

  fireEvent(input, 'focus');

  expect(input).toBeOnTheScreen();
});

it.each([
  { container: 'screen', element: <Text>Hello</Text> },
  { container: 'sheet', element: <Sheet isOpen title="Hello" onClose={jest.fn()} /> },
  {
    container: 'modal',
    element: (
      <PickerModal
        isOpen
        title="Hello"
        options={[]}
        value={null}
        onChange={jest.fn()}
        onClose={jest.fn()}
      />
    ),
  },
])('recolors text in an open $container when the appearance changes', async ({ element }) => {
  await renderScreen(element);
  const text = await screen.findByText('Hello');

  act(() => updatePreferences({ appearance: 'dark' }));

  expect(text).toHaveStyle({ color: dark.text });
});
