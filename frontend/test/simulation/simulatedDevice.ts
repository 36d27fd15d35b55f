import { flushPromises, launchDevice } from '../dataStores';
import { createFakeAccountServices } from '../fakes/account';
import { createIdGenerator } from '../fakes/clock';
import { createFakeStorage } from '../fakes/storage';
import { createConnection } from './connection';

/** A phone across launches. `app` is the running instance. */
export async function createSimulatedDevice({ index, server, clock, onUpload }) {
  const { credentials } = createFakeAccountServices(null);
  const createId = createIdGenerator(index);

  const device = {
    index,
    app: null,
    connection: null,
    network: { mode: 'online' },
    clockOffsetMs: 0,
    clock: { now: () => clock.now() + device.clockOffsetMs },
    /** True once a write was attempted after `faults.remainingWriteCount` reached 0. */
    hasCrashed: false,
    launch,
    async syncChanges() {
      device.app.services.device.lifecycle.emit(true);
      await flushPromises();
    },
  };

  async function launch() {
    device.connection?.close();
    const connection = createConnection(server, device.network, onUpload);
    const storage = createFakeStorage(new Map(device.app?.services.storage.items));
    const detectCrash =
      (write) =>
      (...parameters) => {
        if (storage.faults.remainingWriteCount <= 0 && device.connection === connection) {
          device.hasCrashed = true;
          connection.close();
        }
        return write(...parameters);
      };
    Object.assign(device, { connection, hasCrashed: false });
    device.app = await launchDevice({
      clock: device.clock,
      createId,
      storage: {
        ...storage,
        setItem: detectCrash(storage.setItem),
        removeItem: detectCrash(storage.removeItem),
      },
      account: { backend: connection.backend, credentials },
    });
    await flushPromises();
  }

  await launch();
  return device;
}
