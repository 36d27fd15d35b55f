import type { SongContent } from '@steady-set/core/setlist/song';
import type { ChannelRouting } from '@steady-set/core/settings/settings';
import { LAYERS, type Layer } from '@steady-set/core/sound/types';

import type { GraphContext, GraphNode, GraphParameter } from './outputTypes';

const RAMP_SECONDS = 0.012;

const PANS: Record<ChannelRouting, Record<Layer, number>> = {
  mixed: { click: 0, drums: 0 },
  clickLeft: { click: -1, drums: 1 },
  clickRight: { click: 1, drums: -1 },
};

export interface MonitorSettings {
  isMuted: boolean;
  routing: ChannelRouting;
}

export interface Mixer {
  getInput(songIndex: number, layer: Layer): GraphNode;
  /** Also applies the monitor settings to that song. */
  setVolumes(songIndex: number, song: SongContent): void;
  applyMonitorSettings(): void;
}

interface Channel {
  input: GraphNode;
  /** Held only so that the native node is not garbage-collected. */
  idleNode: GraphNode;
  volume: number;
  setPan: (pan: number) => void;
  setGain: (gain: number) => void;
}

/** Returns a setter that ramps `parameter`, because a step in a ringing sound is audible. */
function createRampSetter(context: GraphContext, parameter: GraphParameter): Channel['setGain'] {
  let previousValue = parameter.value;
  return (value) => {
    if (value === previousValue) return;
    const { currentTime } = context;
    parameter.cancelScheduledValues(currentTime);
    parameter.setValueAtTime(previousValue, currentTime);
    parameter.linearRampToValueAtTime(value, currentTime + RAMP_SECONDS);
    previousValue = value;
  };
}

/** A plain chain: native nodes process in place, so an output cannot feed two nodes. */
function createChannel(context: GraphContext): Channel {
  const pannerNode = context.createStereoPanner();
  const gainNode = context.createGain();
  pannerNode.connect(gainNode);
  gainNode.connect(context.destination);
  // A native node sleeps when its sources have finished, and its queue of 64 parameter events then
  // overflows. An input that never finishes keeps it draining.
  const idleNode = context.createGain();
  idleNode.connect(gainNode);
  return {
    input: pannerNode,
    idleNode,
    volume: 0,
    setPan: createRampSetter(context, pannerNode.pan),
    setGain: createRampSetter(context, gainNode.gain),
  };
}

/**
 * Consecutive songs alternate between two buses. A segue therefore has its own volumes from its
 * first frame, while the tails of the previous song keep theirs.
 */
export function createMixer(context: GraphContext, getSettings: () => MonitorSettings): Mixer {
  const evenBus = { click: createChannel(context), drums: createChannel(context) };
  const oddBus = { click: createChannel(context), drums: createChannel(context) };

  function getBus(songIndex: number): Record<Layer, Channel> {
    return songIndex % 2 === 0 ? evenBus : oddBus;
  }

  function applySettings(bus: Record<Layer, Channel>): void {
    const settings = getSettings();
    for (const layer of LAYERS) {
      const pan = PANS[settings.routing][layer];
      // A centred panner attenuates each side by 3 dB.
      const panCompensation = pan === 0 ? Math.SQRT2 : 1;
      bus[layer].setPan(pan);
      bus[layer].setGain(settings.isMuted ? 0 : bus[layer].volume * panCompensation);
    }
  }

  return {
    getInput: (songIndex, layer) => getBus(songIndex)[layer].input,
    setVolumes(songIndex, song) {
      const bus = getBus(songIndex);
      bus.click.volume = song.clickVolume;
      bus.drums.volume = song.drumVolume;
      applySettings(bus);
    },
    applyMonitorSettings() {
      applySettings(evenBus);
      applySettings(oddBus);
    },
  };
}
