import { BackendError } from '@steady-set/core/sync/backend';
import { vi } from 'vitest';

import { DAY_MS, flushPromises } from '../dataStores';
import { applyRandomEdit } from './userEdits';

export const EMAILS = ['drummer@example.com', 'bassist@example.com'];

const NETWORK_WEIGHTS = { online: 4, slow: 3, offline: 2, lossy: 1 };
const CLOCK_OFFSETS_MS = [0, 0, 90_000, -90_000, DAY_MS, -DAY_MS, 400 * DAY_MS, -400 * DAY_MS];

const STEP_WEIGHTS = {
  editLibrary: 40,
  enterForeground: 16,
  deliverReplies: 8,
  advanceSeconds: 8,
  changeNetwork: 8,
  scheduleCrash: 5,
  relaunch: 2,
  toggleStorageFailure: 3,
  changeClock: 3,
  advanceFortyDays: 1,
  signOut: 1,
  switchAccount: 3,
  deleteAccount: 1,
};

function ignoreBackendError(error) {
  if (!(error instanceof BackendError)) throw error;
}

/** Signs out first, except after a 401, when the app offers to sign in directly. */
export async function signIn(device, email) {
  const { app } = device;
  if (!app.account.needsSignIn) await app.account.signOut();
  await app.account.verifyCode(email, '000000').catch(ignoreBackendError);
  await flushPromises();
}

const STEPS = {
  editLibrary: (simulation, device) => applyRandomEdit(simulation, device.app),
  enterForeground: (simulation, device) => device.syncChanges(),
  deliverReplies: (simulation, device) => device.connection.deliverReplies(),
  advanceSeconds({ clock, random }) {
    const durationMs = random.nextInteger(20_000);
    clock.advance(durationMs);
    vi.advanceTimersByTime(durationMs);
  },
  changeNetwork: ({ random }, { network }) => (network.mode = random.pickWeighted(NETWORK_WEIGHTS)),
  scheduleCrash: ({ random }, { app }) =>
    (app.services.storage.faults.remainingWriteCount = random.nextInteger(4)),
  relaunch: (simulation, device) => device.launch(),
  toggleStorageFailure(simulation, { app }) {
    const { faults } = app.services.storage;
    return (faults.failsWrites = !faults.failsWrites);
  },
  changeClock: ({ random }, device) => (device.clockOffsetMs = random.pickItem(CLOCK_OFFSETS_MS)),
  async advanceFortyDays({ clock, server }) {
    clock.advance(40 * DAY_MS);
    await server.deleteExpiredData();
  },
  signOut: (simulation, { app }) => app.account.signOut(),
  async switchAccount({ random }, device) {
    const email = random.pickItem(EMAILS);
    await signIn(device, email);
    return email;
  },
  deleteAccount: (simulation, { app }) => app.account.deleteAccount().catch(ignoreBackendError),
};

/** Applies one random event to one device, and returns a line for the failure report. */
export async function applyRandomStep(simulation) {
  const { random, devices, history } = simulation;
  const device = random.pickItem(devices);
  const stepName = random.pickWeighted(STEP_WEIGHTS);
  const detail = await STEPS[stepName](simulation, device);
  await flushPromises();
  for (const { app, hasCrashed, launch } of devices) {
    if (!app.storage.hasFailedWrite) history.markSaved(app);
    if (hasCrashed) await launch();
  }
  return `device ${device.index}: ${stepName} ${detail ?? ''}`;
}
