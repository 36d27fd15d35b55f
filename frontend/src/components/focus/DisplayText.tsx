import type { ComponentProps, ReactElement } from 'react';

import { Text } from '../ui/Text';

const DEFAULT_LINE_HEIGHT_RATIO = 1.15;

interface DisplayTextProps extends Omit<ComponentProps<typeof Text>, 'variant' | 'style'> {
  fontSize: number;
  lineHeightRatio?: number;
}

/** Text that is already as large as the screen allows, so it ignores the system's text size. */
export function DisplayText({
  fontSize,
  lineHeightRatio = DEFAULT_LINE_HEIGHT_RATIO,
  ...props
}: DisplayTextProps): ReactElement {
  const style = {
    fontSize: Math.floor(fontSize),
    lineHeight: Math.round(fontSize * lineHeightRatio),
    // Tight lines would otherwise clip the first line's accents and the last line's descenders.
    paddingVertical: Math.round(fontSize * (DEFAULT_LINE_HEIGHT_RATIO - lineHeightRatio)),
  };
  return <Text variant="display" allowFontScaling={false} style={style} {...props} />;
}
