import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { mergeClassNames } from '../../utils/mergeClassNames';

/** A Pressable with the button role and pressed feedback. */
export function Touchable({ className, ...pressableProps }: PressableProps): ReactElement {
  return (
    <Pressable
      accessibilityRole="button"
      className={mergeClassNames('active:opacity-60', className)}
      {...pressableProps}
    />
  );
}
