import { AudioManager } from 'react-native-audio-api';

import { logFailure } from './logFailure';

// These outputs come and go without carrying the click, as when a smartwatch leaves range.
const IGNORED_CATEGORIES = [
  'Built-in Earpiece',
  'Bluetooth SCO',
  'Other (18)', // AudioDeviceInfo.TYPE_TELEPHONY
  'Other (25)', // AudioDeviceInfo.TYPE_REMOTE_SUBMIX, used by screen recorders
];

export interface OutputMonitor {
  pollOutputs(): void;
  stop(): void;
}

async function listOutputIds(): Promise<string[]> {
  const { availableOutputs } = await AudioManager.getDevicesInfo();
  return availableOutputs
    .filter((output) => !IGNORED_CATEGORIES.includes(output.category))
    .map((output) => output.id);
}

/**
 * Detects a disconnected output on Android, where the audio library emits no route change and
 * does not say which output is in use. Any output that leaves the list counts as lost.
 */
export function startOutputMonitor(onOutputLost: () => void): OutputMonitor {
  let previousIds: string[] = [];
  let isStopped = false;

  async function compareOutputs(): Promise<void> {
    const currentIds = await listOutputIds();
    const hasLostOutput = previousIds.some((id) => !currentIds.includes(id));
    previousIds = currentIds;
    if (hasLostOutput && !isStopped) onOutputLost();
  }

  function pollOutputs(): void {
    logFailure('getDevicesInfo', compareOutputs());
  }

  pollOutputs();
  return {
    pollOutputs,
    stop() {
      isStopped = true;
    },
  };
}
