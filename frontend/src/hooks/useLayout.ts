import { useWindowDimensions } from 'react-native';

const TABLET_MIN_SIDE = 600;

interface Layout {
  width: number;
  height: number;
  isTablet: boolean;
  isLandscape: boolean;
}

/** Follows the window and not the device, so a split-screen tablet gets the phone layout. */
export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  return {
    width,
    height,
    isTablet: Math.min(width, height) >= TABLET_MIN_SIDE,
    isLandscape: width > height,
  };
}
