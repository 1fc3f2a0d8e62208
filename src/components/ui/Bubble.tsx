import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import type { Tone } from '../../theme';
import { mergeClassNames } from '../../utils/mergeClassNames';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SENDER_CLASSES = {
  customer: 'self-start bg-surface',
  ai: 'self-end bg-accentSurface',
  staff: 'self-end bg-inverse',
  system: 'self-end border border-border',
};

export type BubbleSender = keyof typeof SENDER_CLASSES;

/** Returns the tone of text and icons inside a bubble from `sender`. */
export function getBubbleTone(sender: BubbleSender): Tone {
  return sender === 'staff' ? 'onInverse' : 'default';
}

interface BubbleProps extends ViewProps {
  sender: BubbleSender;
  /** Plain text, drawn after `children`. */
  text?: string;
  /** False rounds all four corners, for a bubble that another from the same sender follows. */
  hasTail?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function Bubble({
  sender,
  text,
  hasTail = true,
  className,
  children,
  ...containerProps
}: BubbleProps): ReactElement {
  const Container = containerProps.onPress || containerProps.onLongPress ? Touchable : View;
  const tailClassName = sender === 'customer' ? 'rounded-bl-md' : 'rounded-br-md';
  return (
    <Container
      className={mergeClassNames(
        'max-w-[80%] rounded-[20px] px-3.5 py-2.5',
        SENDER_CLASSES[sender],
        hasTail && tailClassName,
        className,
      )}
      {...containerProps}
    >
      {children}
      {text !== undefined && (
        <Text variant="bubble" tone={getBubbleTone(sender)}>
          {text}
        </Text>
      )}
    </Container>
  );
}
