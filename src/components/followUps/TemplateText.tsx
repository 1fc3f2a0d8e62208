import type { ReactElement } from 'react';

import { splitTemplate } from '../../utils/followUpTemplate';
import { Text, type TextProps } from '../ui';

/** A template with its placeholders highlighted. */
export function TemplateText({
  template,
  ...textProps
}: TextProps & { template: string }): ReactElement {
  return (
    <Text {...textProps}>
      {splitTemplate(template).map(({ text, variableName }, index) =>
        variableName === undefined ? (
          text
        ) : (
          <Text key={index} variant="inherit" tone="accent" weight="medium">
            {text}
          </Text>
        ),
      )}
    </Text>
  );
}
