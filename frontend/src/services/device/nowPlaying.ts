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

/** Android starts with every control off. iOS starts with the skip controls on, which hide Next. */
function listControlStates(info: NowPlayingInfo): [PlaybackControlName, boolean][] {
  return [
    ['play', true],
    ['pause', true],
    ['stop', true],
    ['nextTrack', info.hasNextSong],
    ['previousTrack', info.hasPreviousSong],
    ['skipForward', false],
    ['skipBackward', false],
    ['seekTo', false],
  ];
}

/**
 * On Android, showing the notification starts the foreground service. Media notifications are
 * exempt from the notification permission, so none is requested.
 */
export function createNowPlaying(): NowPlaying {
  // Each enableControl call posts the notification again, and Android limits the posting rate.
  const appliedStates = new Map<PlaybackControlName, boolean>();

  return {
    show(info) {
      logFailure(
        'PlaybackNotificationManager.show',
        PlaybackNotificationManager.show({
          title: info.title,
          artist: info.subtitle,
          state: info.isPlaying ? 'playing' : 'paused',
          // The library's iOS code drops `state` and passes only the rate to the system.
          speed: info.isPlaying ? 1 : 0,
        }),
      );
      for (const [control, isEnabled] of listControlStates(info)) {
        if (appliedStates.get(control) === isEnabled) continue;
        appliedStates.set(control, isEnabled);
        logFailure('enableControl', PlaybackNotificationManager.enableControl(control, isEnabled));
      }
    },

    hide() {
      appliedStates.clear();
      logFailure('PlaybackNotificationManager.hide', PlaybackNotificationManager.hide());
    },

    subscribe(listener) {
      const subscriptions = EVENT_COMMANDS.map(([eventName, command]) =>
        PlaybackNotificationManager.addEventListener(eventName, () => listener(command)),
      );
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
