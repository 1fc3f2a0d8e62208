import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '../../utils/mergeClassNames';
import { Card } from './Card';

export function Divider({ className }: { className?: string }): ReactElement {
  return <View className={mergeClassNames('h-px bg-border', className)} />;
}

interface ListGroupProps extends PropsWithChildren {
  /** `plain` omits the card, as inside a Sheet. */
  variant?: 'card' | 'plain';
  className?: string;
}

/** Rows separated by dividers. */
export function ListGroup({ variant = 'card', className, children }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ));
  if (variant === 'plain') return <View className={className}>{rows}</View>;
  return <Card className={mergeClassNames('py-0', className)}>{rows}</Card>;
}
