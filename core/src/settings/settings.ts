import { z } from 'zod';

import type { NumericRange } from '../clamp';
import { LANGUAGE_SETTINGS } from './language';
import { DEFAULT_KEY_BINDINGS, PEDAL_ACTIONS } from './pedals';

export const FLASH_LEVELS = ['off', 'low', 'high'] as const;

export const CHANNEL_ROUTINGS = ['mixed', 'clickLeft', 'clickRight'] as const;
export type ChannelRouting = (typeof CHANNEL_ROUTINGS)[number];

export const VISUAL_DELAY_RANGE_MS: NumericRange = { min: 0, max: 500 };
export const VISUAL_DELAY_STEP_MS = 5;

/** A missing or invalid field takes its default, and the other fields are kept. */
export const settingsSchema = z.object({
  language: z.enum(LANGUAGE_SETTINGS).catch('system'),
  flash: z.enum(FLASH_LEVELS).catch('high'),
  keepAwake: z.boolean().catch(true),
  channelRouting: z.enum(CHANNEL_ROUTINGS).catch('mixed'),
  visualDelayMs: z.int().min(VISUAL_DELAY_RANGE_MS.min).max(VISUAL_DELAY_RANGE_MS.max).catch(0),
  hapticBeat: z.boolean().catch(false),
  keyBindings: z.record(z.string(), z.enum(PEDAL_ACTIONS)).catch(DEFAULT_KEY_BINDINGS),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
