import { getEffectiveAccents, type BeatAccent } from '../rhythm/accents';
import { getVoicesAt } from '../rhythm/pattern';
import { applySwing } from '../rhythm/swing';
import type { SongContent } from '../setlist/song';
import type { ClickLevel, ClickTimbre, Hit, Layer } from '../sound/types';
import type { Segment, SegmentTiming } from './types';

const TRIPLET_SUBDIVISION = 3;

function getBeatLevel(accent: BeatAccent, beatIndex: number): ClickLevel | null {
  if (accent === 'silent') return null;
  if (accent === 'normal') return 'beat';
  return beatIndex === 0 ? 'downbeat' : 'accent';
}

function getClickHits(content: SongContent, timing: SegmentTiming, timbre: ClickTimbre): Hit[] {
  const { subdivision } = content;
  const { beatsPerBar, stepsPerBar, swing } = timing;
  const hits: Hit[] = [];
  getEffectiveAccents(content).forEach((accent, beatIndex) => {
    for (let clickIndex = 0; clickIndex < subdivision; clickIndex++) {
      const level = clickIndex === 0 ? getBeatLevel(accent, beatIndex) : 'subdivision';
      if (!level) continue;
      const gridSteps = (beatIndex + clickIndex / subdivision) * (stepsPerBar / beatsPerBar);
      // Triplets do not form pairs, so swing leaves them even.
      const steps = subdivision === TRIPLET_SUBDIVISION ? gridSteps : applySwing(gridSteps, swing);
      hits.push({ phase: steps / stepsPerBar, sound: { layer: 'click', timbre, level } });
    }
  });
  return hits;
}

function getDrumHits({ pattern }: SongContent, { stepsPerBar, swing }: SegmentTiming): Hit[] {
  const hits: Hit[] = [];
  for (let stepIndex = 0; stepIndex < stepsPerBar; stepIndex++) {
    const voices = getVoicesAt(pattern, stepIndex);
    const phase = applySwing(stepIndex, swing) / stepsPerBar;
    if (voices.length > 0) hits.push({ phase, sound: { layer: 'drums', voices } });
  }
  return hits;
}

/** Returns one bar of `layer`, in time order. */
export function getBarHits({ content, timing, hasClick, hasDrums }: Segment, layer: Layer): Hit[] {
  if (layer === 'drums') return hasDrums ? getDrumHits(content, timing) : [];
  if (timing.isCountIn) {
    return getClickHits({ ...content, subdivision: 1, accents: [] }, timing, 'countIn');
  }
  return hasClick ? getClickHits(content, timing, content.clickSound) : [];
}

/** True when both segments repeat the same hits at the same tempo, from the same song object. */
export function hasSameBar(left: Segment, right: Segment): boolean {
  return (
    left.cursor.song === right.cursor.song &&
    left.cursor.sectionIndex === right.cursor.sectionIndex &&
    left.hasClick === right.hasClick &&
    left.hasDrums === right.hasDrums &&
    left.timing.isCountIn === right.timing.isCountIn &&
    left.timing.barSeconds === right.timing.barSeconds
  );
}
