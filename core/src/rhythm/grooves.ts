import isEqual from 'fast-deep-equal';

import type { Pattern } from './pattern';
import { getStepsPerBar, type Signature } from './signature';
import { getWrittenBeats, type GroupedMeter } from './stepGroups';
import { SWING_RANGE, type SwingFields } from './swing';

type GrooveName =
  | 'rock'
  | 'disco'
  | 'funk'
  | 'halfTime'
  | 'shuffle'
  | 'polka'
  | 'march'
  | 'samba'
  | 'waltz'
  | 'ballad'
  | 'blues'
  | 'jig';

/** Each voice has one word per written beat, where `x` is a hit and `.` is an empty step. */
export interface Groove {
  name: GrooveName;
  hihat: string;
  snare: string;
  kick: string;
}

interface GrooveFields extends GroupedMeter, SwingFields {
  pattern: Pattern;
}

type GroovePatch = Partial<Pick<GrooveFields, 'pattern' | 'swing' | 'swingUnit'>>;

/** Two thirds: a triplet feel. */
const SHUFFLE_SWING = 67;

// In 7/8 every word has three eighths, and is cut to two where the song's grouping says so.
// prettier-ignore
export const GROOVES: Record<Signature, readonly Groove[]> = {
  '2/4': [
    { name: 'rock',     hihat: 'x.x. x.x.', snare: '.... x...', kick: 'x... ....' },
    { name: 'polka',    hihat: '..x. ..x.', snare: '..x. ..x.', kick: 'x... x...' },
    { name: 'march',    hihat: '.... ....', snare: 'x.xx x.x.', kick: 'x... x...' },
    { name: 'samba',    hihat: 'xxxx xxxx', snare: 'x..x ..x.', kick: 'x..x x..x' },
    { name: 'shuffle',  hihat: 'x.x. x.x.', snare: '.... x...', kick: 'x... ..x.' },
  ],
  '3/4': [
    { name: 'waltz',    hihat: 'x... x... x...', snare: '.... x... x...', kick: 'x... .... ....' },
    { name: 'ballad',   hihat: 'x.x. x.x. x.x.', snare: '.... .... x...', kick: 'x... .... ....' },
    { name: 'funk',     hihat: 'xxxx xxxx xxxx', snare: '.... x... .x..', kick: 'x..x ..x. ....' },
    { name: 'shuffle',  hihat: 'x... x.x. x...', snare: '.... .... x...', kick: 'x... .... ..x.' },
  ],
  '4/4': [
    { name: 'rock',     hihat: 'x.x. x.x. x.x. x.x.', snare: '.... x... .... x...', kick: 'x... .... x.x. ....' },
    { name: 'disco',    hihat: '..x. ..x. ..x. ..x.', snare: '.... x... .... x...', kick: 'x... x... x... x...' },
    { name: 'funk',     hihat: 'x.x. x.x. x.x. x.x.', snare: '.... x..x .x.. x...', kick: 'x..x .... ..x. .x..' },
    { name: 'halfTime', hihat: 'x.x. x.x. x.x. x.x.', snare: '.... .... x... ....', kick: 'x... ..x. .... ....' },
    { name: 'shuffle',  hihat: 'x.x. x.x. x.x. x.x.', snare: '.... x... .... x...', kick: 'x... ..x. x... ..x.' },
  ],
  '5/4': [
    { name: 'rock',     hihat: 'x.x. x.x. x.x. x.x. x.x.', snare: '.... x... .... .... x...', kick: 'x... .... x... x... ....' },
    { name: 'funk',     hihat: 'x.x. x.x. x.x. x.x. x.x.', snare: '.... x..x .... .x.. x...', kick: 'x..x .... x.x. ..x. ....' },
    { name: 'shuffle',  hihat: 'x... x.x. x... x.x. x...', snare: '..x. .... x... .... x...', kick: 'x... .... .... x... ....' },
  ],
  '6/8': [
    { name: 'ballad',   hihat: 'x.x.x. x.x.x.', snare: '...... x.....', kick: 'x..... ......' },
    { name: 'blues',    hihat: 'x.xxx. x.x.x.', snare: '...... x.....', kick: 'x...x. ....x.' },
    { name: 'jig',      hihat: 'x..... x.....', snare: '..x.x. ..x.x.', kick: 'x..... x.....' },
    { name: 'shuffle',  hihat: 'x.xxx. x.xxx.', snare: '...... x.....', kick: 'x....x .....x' },
  ],
  '7/8': [
    { name: 'rock',     hihat: 'x.x.x. x.x.x. x.x.x.', snare: '...... x..... ....x.', kick: 'x..... ...... x.x...' },
    { name: 'funk',     hihat: 'x.x.x. x.x.x. x.x.x.', snare: '...... x..x.. ....x.', kick: 'x..x.. ...... x.x...' },
    { name: 'shuffle',  hihat: 'x.xxx. x.xxx. x.xxx.', snare: '...... x..... ......', kick: 'x..... ...... x.....' },
  ],
};

export function isSwungGroove(groove: Groove): boolean {
  return groove.name === 'shuffle';
}

function createGroovePattern(groove: Groove, meter: GroupedMeter): Pattern {
  const beats = getWrittenBeats(meter);
  const parseVoice = (text: string): boolean[] =>
    text
      .split(' ')
      .flatMap((word, beatIndex) => [...word.slice(0, beats[beatIndex]?.stepCount)])
      .map((character) => character === 'x');
  return {
    stepsPerBar: getStepsPerBar(meter.signature),
    kick: parseVoice(groove.kick),
    snare: parseVoice(groove.snare),
    hihat: parseVoice(groove.hihat),
  };
}

/** Returns the starter groove that has exactly the song's hits. */
export function findGroove(song: GrooveFields): Groove | undefined {
  return GROOVES[song.signature].find((groove) =>
    isEqual(createGroovePattern(groove, song), song.pattern),
  );
}

/** The shuffle sets swing. Other grooves remove the shuffle's swing and keep any other amount. */
export function createGroovePatch(groove: Groove, song: GrooveFields): GroovePatch {
  const pattern = createGroovePattern(groove, song);
  if (isSwungGroove(groove)) return { pattern, swing: SHUFFLE_SWING, swingUnit: 'eighth' };
  return song.swing === SHUFFLE_SWING ? { pattern, swing: SWING_RANGE.min } : { pattern };
}
