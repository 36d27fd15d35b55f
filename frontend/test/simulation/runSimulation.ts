import assert from 'node:assert/strict';

import { vi } from 'vitest';

import { createRandom } from '../../../core/test/random';
import { createMemoryBackend } from '../../../dev/memoryBackend';
import { flushPromises } from '../dataStores';
import { createFakeClock } from '../fakes/clock';
import { createHistory } from './history';
import { createSimulatedDevice } from './simulatedDevice';
import { applyRandomStep, EMAILS, signIn } from './steps';

const DEVICE_COUNT = 3;
const STEP_COUNT = 80;
/** One round uploads, one returns names that the server had erased, and one downloads them. */
const FINAL_ROUND_COUNT = 3;

async function createSimulation(seed) {
  const random = createRandom(seed);
  const clock = createFakeClock();
  const backend = createMemoryBackend({ clock, pageSize: random.pickItem([3, 10, 250]) });
  const emailsByToken = new Map();
  const server = {
    ...backend,
    signIn(email) {
      const session = backend.signIn(email);
      emailsByToken.set(session.token, email);
      return session;
    },
  };

  const uploadersBySetlistId = new Map();
  function onUpload(token, { setlists, songs }) {
    for (const record of [...setlists, ...songs]) {
      const setlistId = record.setlistId ?? record.id;
      const uploaders = uploadersBySetlistId.get(setlistId) ?? new Set();
      uploadersBySetlistId.set(setlistId, uploaders.add(emailsByToken.get(token)));
    }
  }

  const createDevice = (index) => createSimulatedDevice({ index, server, clock, onUpload });
  let textCount = 0;
  return {
    random,
    clock,
    server,
    uploadersBySetlistId,
    createDevice,
    devices: await Promise.all(
      Array.from({ length: DEVICE_COUNT }, (_, index) => createDevice(index)),
    ),
    history: createHistory(),
    createUniqueText: () => `text ${random.nextInteger(10)}-${++textCount}`,
  };
}

async function clearFaults({ devices, history }) {
  for (const { app, network, connection } of devices) {
    Object.assign(app.services.storage.faults, {
      failsWrites: false,
      remainingWriteCount: Infinity,
    });
    network.mode = 'online';
    connection.deliverReplies();
    assert(await app.storage.flushWrites());
    history.markSaved(app);
  }
  await flushPromises();
}

async function syncAllDevices(devices) {
  for (let round = 0; round < FINAL_ROUND_COUNT; round++) {
    for (const device of devices) await device.syncChanges();
  }
}

function listOwnSetlists({ library, account }) {
  return library.setlists.filter(
    ({ id }) => library.documents.get(id).ownerId === account.account.userId,
  );
}

/** Compares each signed-in device with a new device that downloads the same account. */
async function assertConvergence({ devices, createDevice }, email) {
  const members = devices.filter(
    ({ app }) => app.account.account?.email === email && !app.account.needsSignIn,
  );
  if (members.length === 0) return;
  const newDevice = await createDevice(DEVICE_COUNT);
  await signIn(newDevice, email);
  for (const { app, index } of members) {
    assert.equal(app.account.syncError, null);
    assert.deepEqual(
      listOwnSetlists(app),
      newDevice.app.library.setlists,
      `Device ${index} diverged`,
    );
  }
}

async function assertOutcome(simulation) {
  const { devices, history, uploadersBySetlistId } = simulation;
  // Incremental syncs come first, because the full exchange of a sign-in would hide their errors.
  await clearFaults(simulation);
  await syncAllDevices(devices);
  for (const email of EMAILS) await assertConvergence(simulation, email);

  // With each account signed in everywhere in turn, every edit must reach every device.
  for (const email of EMAILS) {
    for (const device of devices) await signIn(device, email);
    await syncAllDevices(devices);
  }
  for (const device of devices) await device.launch();
  const { setlists, documents } = devices[0].app.library;
  for (const { app, index } of devices)
    assert.deepEqual(app.library.setlists, setlists, `Device ${index} diverged after sign-in`);
  history.assertNoLostEdit({ documents, setlists });
  history.assertNoLostOrder(documents);
  for (const [setlistId, uploaders] of uploadersBySetlistId)
    assert.equal(uploaders.size, 1, `Setlist ${setlistId} was uploaded to two accounts`);
}

/** Throws an error that lists the steps if the run for `seed` ends wrongly. Needs fake timers. */
export async function runSimulation(seed) {
  const simulation = await createSimulation(seed);
  const stepLog = [];
  try {
    for (const device of simulation.devices) {
      if (simulation.random.nextBoolean(0.85)) await signIn(device, EMAILS[0]);
    }
    while (stepLog.length < STEP_COUNT) stepLog.push(await applyRandomStep(simulation));
    await assertOutcome(simulation);
  } catch (error) {
    throw new Error(`Seed ${seed}: ${error.message}\n${stepLog.join('\n')}`, { cause: error });
  } finally {
    vi.clearAllTimers();
  }
}
