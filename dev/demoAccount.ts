import type { Pattern } from '@steady-set/core/rhythm/pattern';
import type { SongContent } from '@steady-set/core/setlist/song';

import type { ServerBackend } from '../backend/src/types';

export const DEMO_EMAIL = 'drummer@example.com';

// Fixed ids and an old timestamp make seeding repeatable: any later edit or deletion wins.
const SETLIST_ID = 'demo-setlist';
const UPDATED_AT = '2025-01-01T00:00:00.000Z';

function parsePattern(hihat: string, snare: string, kick: string): Pattern {
  const parseSteps = (steps: string): boolean[] => [...steps].map((step) => step === 'x');
  return {
    stepsPerBar: hihat.length,
    hihat: parseSteps(hihat),
    snare: parseSteps(snare),
    kick: parseSteps(kick),
  };
}

const SONGS: Partial<SongContent>[] = [
  {
    name: 'Night Market',
    bpm: 96,
    notes: 'Count four, guitar starts',
    drumBars: 2,
    pattern: parsePattern('x.x.x.x.x.x.x.x.', '....x.......x...', 'x.......x.x.....'),
  },
  {
    name: 'Paper Lanterns',
    bpm: 124,
    subdivision: 2,
    notes: 'Half-time in the bridge',
    pattern: parsePattern('..x...x...x...x.', '....x.......x...', 'x...x...x...x...'),
  },
  {
    name: 'Stone Garden',
    bpm: 168,
    signature: '6/8',
    notes: 'Brushes',
    pattern: parsePattern('x.x.x.x.x.x.', '......x.....', 'x...........'),
  },
  { name: 'Seven Stairs', bpm: 214, signature: '7/8', grouping: [2, 2, 3] },
  { name: 'Long Weekend', bpm: 88, signature: '3/4', countInBars: 2 },
  { name: 'Cedar Lane', bpm: 132, notes: 'Stop on the and of 4' },
];

export async function seedDemoSetlist(backend: ServerBackend, token: string): Promise<void> {
  await backend.sync(token, {
    since: null,
    setlists: [{ id: SETLIST_ID, name: 'Saturday set', updatedAt: UPDATED_AT }],
    songs: SONGS.map((song, position) => ({
      ...song,
      id: `demo-song-${position}`,
      setlistId: SETLIST_ID,
      position,
      updatedAt: UPDATED_AT,
    })),
  });
}
