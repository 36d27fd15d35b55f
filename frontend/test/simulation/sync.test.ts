import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { FAKE_TIMEOUTS } from '../dataStores';
import { runSimulation } from './runSimulation';

const RUN_COUNT = Number(process.env.SIMULATION_RUNS ?? 300);
const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const BATCH_SIZE = 50;

const batches = Array.from({ length: Math.ceil(RUN_COUNT / BATCH_SIZE) }, (_, index) => [
  FIRST_SEED + index * BATCH_SIZE,
  FIRST_SEED + Math.min((index + 1) * BATCH_SIZE, RUN_COUNT) - 1,
]);

beforeEach(() => void vi.useFakeTimers(FAKE_TIMEOUTS));
afterEach(() => void vi.useRealTimers());

test.each(batches)(
  'three devices converge and lose nothing, seeds %i to %i',
  async (firstSeed, lastSeed) => {
    const failures = [];
    for (let seed = firstSeed; seed <= lastSeed; seed++)
      await runSimulation(seed).catch((error) => failures.push(error.message));
    expect(failures).toEqual([]);
  },
);
