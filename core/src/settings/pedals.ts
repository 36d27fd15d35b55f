export const PEDAL_ACTIONS = [
  'togglePlayback',
  'nextSong',
  'previousSong',
  'stopOrAdvance',
  'increaseTempo',
  'decreaseTempo',
  'tapTempo',
  'toggleMute',
  'restartBar',
  'exitVamp',
  'findSong',
] as const;
export type PedalAction = (typeof PEDAL_ACTIONS)[number];

/** Maps a key code, as in `KeyboardEvent.code`, to its action. A key has at most one action. */
export type KeyBindings = Readonly<Record<string, PedalAction>>;

export const DEFAULT_KEY_BINDINGS: KeyBindings = {
  Space: 'togglePlayback',
  ArrowRight: 'nextSong',
  PageDown: 'nextSong',
  ArrowLeft: 'previousSong',
  PageUp: 'previousSong',
  ArrowUp: 'increaseTempo',
  ArrowDown: 'decreaseTempo',
  KeyT: 'tapTempo',
  KeyM: 'toggleMute',
  KeyR: 'restartBar',
  KeyV: 'exitVamp',
  KeyF: 'findSong',
};

export function listBoundKeys(bindings: KeyBindings, action: PedalAction): string[] {
  return Object.keys(bindings).filter((keyCode) => bindings[keyCode] === action);
}

export function bindKey(bindings: KeyBindings, keyCode: string, action: PedalAction): KeyBindings {
  return { ...bindings, [keyCode]: action };
}

export function unbindKey(bindings: KeyBindings, keyCode: string): KeyBindings {
  return Object.fromEntries(Object.entries(bindings).filter(([code]) => code !== keyCode));
}
