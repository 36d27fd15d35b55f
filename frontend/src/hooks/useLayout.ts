import { useWindowDimensions } from 'react-native';

const TABLET_MIN_SIDE = 600;
/** Each column is then at least as wide as a small phone. */
const TWO_COLUMN_MIN_WIDTH = 720;

interface Layout {
  width: number;
  height: number;
  isTablet: boolean;
  isLandscape: boolean;
  hasTwoColumns: boolean;
}

/** Follows the window and not the device, so a split-screen tablet gets the phone layout. */
export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  return {
    width,
    height,
    isTablet: Math.min(width, height) >= TABLET_MIN_SIDE,
    isLandscape: width > height,
    hasTwoColumns: width >= TWO_COLUMN_MIN_WIDTH,
  };
}
