import type { ReactElement } from 'react';

import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import type { PickerProps } from './PickerModal';
import { Sheet } from './Sheet';

/** A sheet for one choice among a few. */
export function PickerSheet<Value extends string>({
  options,
  value,
  onChange,
  ...sheetProps
}: PickerProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <ListGroup variant="plain">
        {options.map((option) => (
          <ListRow
            key={option.value}
            icon={option.icon}
            title={option.label}
            subtitle={option.description}
            isSelected={option.value === value}
            onPress={() => {
              sheetProps.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
