import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { FONT_SIZES } from '../../constants/tokens';

/** The wordmark's font file is a subset: it has only the space and the capitals A to Z. */
export function Wordmark({ fontSize = FONT_SIZES.heading }: { fontSize?: number }): ReactElement {
  return (
    <Text
      role="heading"
      aria-label="Steady Set"
      allowFontScaling={false}
      numberOfLines={1}
      className="font-wordmark tracking-[2px] text-primary"
      style={{ fontSize }}
    >
      STEADY <Text className="text-accent">SET</Text>
    </Text>
  );
}
