import type { AppServices } from '@domain/ports/app-services';
import type { KeyValueStorage } from '@domain/ports/key-value-storage';

const writableHandles = new WeakMap<AppServices, KeyValueStorage>();

/**
 * Returns a handle to `services.storage`, and makes the writes of every earlier handle reject.
 *
 * Android can recreate the activity and keep the JavaScript runtime, so the app starts again while
 * a workflow such as a restore is still running. That workflow would commit outdated active slots
 * and photos that the new launch has removed. Rejecting its writes is equivalent to a kill, because
 * AsyncStorage runs the calls that it has already received in order.
 */
export function acquireStorage(services: AppServices): KeyValueStorage {
  const { storage } = services;

  async function runWrite(write: () => Promise<void>): Promise<void> {
    if (writableHandles.get(services) !== handle) {
      throw new Error('A later call of acquireStorage made this storage handle read-only');
    }
    await write();
  }

  const handle: KeyValueStorage = {
    get: (key) => storage.get(key),
    set: (key, value) => runWrite(() => storage.set(key, value)),
    remove: (key) => runWrite(() => storage.remove(key)),
    multiSet: (entries) => runWrite(() => storage.multiSet(entries)),
  };
  writableHandles.set(services, handle);
  return handle;
}
