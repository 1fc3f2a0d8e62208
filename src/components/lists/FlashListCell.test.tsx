import { render, screen } from '@testing-library/react-native';
import { z } from 'zod';

import { FlashListCell } from './FlashListCell';

/** Returns the view's present handler, which a layout event that is already queued will call. */
function getQueuedHandler(): () => unknown {
  return z.function().parse(screen.root.props.onLayout);
}

it('passes a late layout event to the current handler only', () => {
  const staleHandler = jest.fn();
  const currentHandler = jest.fn();
  render(<FlashListCell onLayout={staleHandler} />);
  const deliverEvent = getQueuedHandler();
  screen.rerender(<FlashListCell onLayout={currentHandler} />);

  deliverEvent();

  expect(currentHandler).toHaveBeenCalledTimes(1);
  expect(staleHandler).not.toHaveBeenCalled();
});

it('drops a layout event that arrives after unmounting', () => {
  const handler = jest.fn();
  render(<FlashListCell onLayout={handler} />);
  const deliverEvent = getQueuedHandler();
  screen.unmount();

  deliverEvent();

  expect(handler).not.toHaveBeenCalled();
});
