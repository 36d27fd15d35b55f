import type { NowPlaying, RemoteCommand } from './types';

const ACTION_COMMANDS: [MediaSessionAction, RemoteCommand][] = [
  ['play', 'play'],
  ['pause', 'stop'],
  ['stop', 'stop'],
  ['nexttrack', 'next'],
  ['previoustrack', 'previous'],
];

export function createNowPlaying(): NowPlaying {
  // Android's WebView, which in-app browsers use, has no Media Session API.
  const session = navigator.mediaSession as MediaSession | undefined;

  return {
    show({ title, subtitle, isPlaying }) {
      if (!session) return;
      session.metadata = new MediaMetadata({ title, artist: subtitle });
      session.playbackState = isPlaying ? 'playing' : 'paused';
    },

    hide() {
      if (!session) return;
      session.metadata = null;
      session.playbackState = 'none';
    },

    subscribe(listener) {
      for (const [action, command] of ACTION_COMMANDS) {
        session?.setActionHandler(action, () => listener(command));
      }
      return () => ACTION_COMMANDS.forEach(([action]) => session?.setActionHandler(action, null));
    },
  };
}
