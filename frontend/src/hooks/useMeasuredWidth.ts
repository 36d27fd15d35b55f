import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { GUTTER } from '../constants/tokens';

interface MeasuredWidth {
  width: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Until the first layout event, `width` is the window's width less two side margins. */
export function useMeasuredWidth(sideMargin = GUTTER): MeasuredWidth {
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width - 2 * sideMargin);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is hidden under another one reports a width of 0.
    if (layout.width > 0) setWidth(layout.width);
  }

  return { width, onLayout };
}
