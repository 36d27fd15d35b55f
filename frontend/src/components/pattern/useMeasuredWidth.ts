import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

const SCREEN_GUTTER = 16;

interface MeasuredWidth {
  width: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Until the first layout event, `width` is that of a view spanning the screen's gutters. */
export function useMeasuredWidth(): MeasuredWidth {
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width - 2 * SCREEN_GUTTER);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is hidden under another one reports a width of 0.
    if (layout.width > 0) setWidth(layout.width);
  }

  return { width, onLayout };
}
