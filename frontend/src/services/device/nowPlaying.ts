import { Platform } from 'react-native';
import {
  PlaybackNotificationManager,
  type PlaybackControlName,
  type PlaybackNotificationEventName,
} from 'react-native-audio-api';

import { logFailure } from './logFailure';
import type { NowPlaying, NowPlayingInfo, RemoteCommand } from './types';

const EVENT_COMMANDS: [PlaybackNotificationEventName, RemoteCommand][] = [
  ['playbackNotificationPlay', 'play'],
  ['playbackNotificationPause', 'stop'],
  ['playbackNotificationStop', 'stop'],
  ['playbackNotificationNextTrack', 'next'],
  ['playbackNotificationPreviousTrack', 'previous'],
  ['playbackNotificationDismissed', 'dismiss'],
];

type ControlState = [PlaybackControlName, boolean];

// iOS starts with these controls on, and draws them in place of Back and Next.
const IOS_CONTROL_STATES: ControlState[] = [
  ['skipForward', false],
  ['skipBackward', false],
  ['seekTo', false],
];

function listControlStates(info: NowPlayingInfo): ControlState[] {
  return [
    ['pause', true],
    ['nextTrack', info.hasNextSong],
    ['previousTrack', info.hasPreviousSong],
    ['play', true],
    ['stop', true],
    ...(Platform.OS === 'ios' ? IOS_CONTROL_STATES : []),
  ];
}

/**
 * On Android, showing the notification starts the foreground service. Media notifications are
 * exempt from the notification permission, so none is requested.
 */
export function createNowPlaying(): NowPlaying {
  // Each enableControl call posts the notification again, and Android limits the posting rate.
  const appliedStates = new Map<PlaybackControlName, boolean>();
  let lastOperation = Promise.resolve();

  // iOS runs these calls on a concurrent queue, where an older song could replace a newer one.
  function enqueueOperation(operation: () => Promise<void>): void {
    lastOperation = lastOperation.then(operation, operation);
    logFailure('Playback notification update', lastOperation);
  }

  async function showNotification(info: NowPlayingInfo): Promise<void> {
    await PlaybackNotificationManager.show({
      title: info.title,
      artist: info.subtitle,
      state: info.isPlaying ? 'playing' : 'paused',
      // The library's iOS code drops `state` and passes only the rate to the system.
      speed: info.isPlaying ? 1 : 0,
    });
    for (const [control, isEnabled] of listControlStates(info)) {
      if (appliedStates.get(control) === isEnabled) continue;
      await PlaybackNotificationManager.enableControl(control, isEnabled);
      appliedStates.set(control, isEnabled);
    }
  }

  async function hideNotification(): Promise<void> {
    await PlaybackNotificationManager.hide();
    appliedStates.clear();
  }

  return {
    show: (info) => enqueueOperation(() => showNotification(info)),
    hide: () => enqueueOperation(hideNotification),
    subscribe(listener) {
      const subscriptions = EVENT_COMMANDS.map(([eventName, command]) =>
        PlaybackNotificationManager.addEventListener(eventName, () => listener(command)),
      );
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
