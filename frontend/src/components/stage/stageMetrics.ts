import { clampToRange } from '@steady-set/core/clamp';

import { GUTTER } from '../../constants/tokens';
import type { Size } from '../../hooks/useSafeSize';

export const SONG_BAR_HEIGHT = 72;

// Sizes of the parts that do not scale. The beat bar and the dial share the remaining space.
const HEADER_HEIGHT = 48;
const STATUS_ROW_HEIGHT = 48;
const OPTIONS_HEIGHT = 212;
const TRANSPORT_HEIGHT = 88;
const PATTERN_GRID_HEIGHT = 180;
const CURRENT_SONG_HEIGHT = 64;
const GAP = 8;
/** The − and + buttons with their gaps. */
const DIAL_SIDES_WIDTH = 128;

const MIN_DIAL_SIZE = 140;
const MAX_DIAL_SIZE = 300;

interface StageMetrics {
  beatBarHeight: number;
  dialSize: number;
}

function fitDialSize(tempoPanel: Size): number {
  const size = Math.min(tempoPanel.width - DIAL_SIDES_WIDTH, tempoPanel.height - STATUS_ROW_HEIGHT);
  return Math.floor(clampToRange(size, { min: MIN_DIAL_SIZE, max: MAX_DIAL_SIZE }));
}

export function getPhonePortraitMetrics({ width, height }: Size): StageMetrics {
  const sharedHeight =
    height - HEADER_HEIGHT - OPTIONS_HEIGHT - TRANSPORT_HEIGHT - SONG_BAR_HEIGHT - 2 * GAP;
  const beatBarHeight = Math.round(clampToRange(sharedHeight * 0.29, { min: 64, max: 128 }));
  const dialSize = fitDialSize({ width: width - 2 * GUTTER, height: sharedHeight - beatBarHeight });
  return { beatBarHeight, dialSize };
}

export function getPhoneLandscapeMetrics({ width, height }: Size): StageMetrics {
  const beatBarHeight = Math.round(clampToRange(height * 0.16, { min: 52, max: 96 }));
  const dialSize = fitDialSize({
    width: width / 2 - 2 * GUTTER,
    height: height - beatBarHeight - SONG_BAR_HEIGHT - 3 * GAP,
  });
  return { beatBarHeight, dialSize };
}

export function getTabletMetrics({ width, height }: Size): StageMetrics & { panelWidth: number } {
  const isLandscape = width > height;
  const panelWidth = Math.round(
    clampToRange(width * (isLandscape ? 0.32 : 0.44), { min: 260, max: 420 }),
  );
  const controlsWidth = width - panelWidth - 2 * GUTTER;
  const sharedHeight = height - HEADER_HEIGHT - PATTERN_GRID_HEIGHT - TRANSPORT_HEIGHT - 5 * GAP;
  const beatBarHeight = Math.round(
    clampToRange(sharedHeight * (isLandscape ? 0.3 : 0.19), { min: 72, max: 200 }),
  );
  const controlsHeight = sharedHeight - beatBarHeight;
  const dialSize = fitDialSize(
    isLandscape
      ? { width: (controlsWidth - 3 * GAP) / 2, height: controlsHeight }
      : {
          width: controlsWidth,
          height: controlsHeight - OPTIONS_HEIGHT - CURRENT_SONG_HEIGHT - 2 * GAP,
        },
  );
  return { beatBarHeight, dialSize, panelWidth };
}
