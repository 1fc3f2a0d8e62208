import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Banner, Notice } from './Banner';
import { FormError } from './ErrorState';

const announceSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

beforeEach(() => announceSpy.mockClear());

it('announces the title and message of a banner', () => {
  render(<Banner title="Not connected" message="Ask the owner." />);

  expect(announceSpy.mock.calls).toEqual([['Not connected\nAsk the owner.']]);
});

it('does not repeat the announcement when only the title changes', () => {
  render(<Banner title="Waiting, 1 min" announcement="Waiting" />);

  screen.rerender(<Banner title="Waiting, 2 min" announcement="Waiting" />);

  expect(announceSpy.mock.calls).toEqual([['Waiting']]);
});

it('does not announce a notice by default', () => {
  render(<Notice title="Prices come from your calendar" />);

  expect(announceSpy).not.toHaveBeenCalled();
});

it('announces a form error', () => {
  render(<FormError message="Wrong password" />);

  expect(announceSpy.mock.calls).toEqual([['Wrong password']]);
});
