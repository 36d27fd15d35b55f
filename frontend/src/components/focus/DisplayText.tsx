import type { ComponentProps, ReactElement } from 'react';

import { Text } from '../ui/Text';
import { LINE_HEIGHT_RATIO } from './fitFontSize';

interface DisplayTextProps extends Omit<ComponentProps<typeof Text>, 'variant' | 'style'> {
  fontSize: number;
}

/** Text that is already as large as the screen allows, so it ignores the system's text size. */
export function DisplayText({ fontSize, ...props }: DisplayTextProps): ReactElement {
  const style = {
    fontSize: Math.floor(fontSize),
    lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
  };
  return <Text variant="display" allowFontScaling={false} style={style} {...props} />;
}
