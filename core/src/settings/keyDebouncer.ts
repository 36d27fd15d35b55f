import type { PedalAction } from './pedals';

export interface KeyEvent {
  /** As in `KeyboardEvent.code`, or the platform's number for a key without a name. */
  code: string;
  type: 'press' | 'repeat' | 'release';
  timestampMs: number;
}

const DEFAULT_DEBOUNCE_MS = 250;
/** Taps at 300 BPM are 200 ms apart. */
const TEMPO_DEBOUNCE_MS = 100;
/** A switch also bounces when it opens, however long it was held. */
const RELEASE_DEBOUNCE_MS = 40;

const TEMPO_ACTIONS: readonly PedalAction[] = ['increaseTempo', 'decreaseTempo', 'tapTempo'];

/** Returns a predicate that is true once for each deliberate press. Pass it every event. */
export function createKeyDebouncer(): (event: KeyEvent, action: PedalAction) => boolean {
  const blockedUntilMs = new Map<string, number>();

  return ({ code, type, timestampMs }, action) => {
    const deadlineMs = blockedUntilMs.get(code) ?? -Infinity;
    const pressDebounceMs = TEMPO_ACTIONS.includes(action)
      ? TEMPO_DEBOUNCE_MS
      : DEFAULT_DEBOUNCE_MS;
    const debounceMs = type === 'press' ? pressDebounceMs : RELEASE_DEBOUNCE_MS;
    // Rejected presses extend the deadline: some pedals repeat as press and release pairs.
    blockedUntilMs.set(code, Math.max(deadlineMs, timestampMs + debounceMs));
    return type === 'press' && timestampMs >= deadlineMs;
  };
}
