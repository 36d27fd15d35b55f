import { resolveLanguage } from '@steady-set/core/settings/language';
import type { i18n as I18n } from 'i18next';

import type { DeviceServices } from '../../services/device/types';
import type { Stores } from '../createStores';
import { connectNowPlaying } from './connectNowPlaying';

function connectLanguage(device: DeviceServices, { settings }: Stores, i18n: I18n): void {
  function applyLanguage(): void {
    const setting = settings.getState().settings.language;
    const language = resolveLanguage(setting, device.locale.getLanguageCodes());
    device.locale.setDocumentLanguage?.(language);
    if (language !== i18n.language) void i18n.changeLanguage(language);
  }

  applyLanguage();
  settings.subscribe((state, previousState) => {
    if (state.settings.language !== previousState.settings.language) applyLanguage();
  });
  // Android does not restart the app when the system language changes.
  device.lifecycle.subscribe(applyLanguage);
}

function connectKeepAwake(device: DeviceServices, { settings, playback }: Stores): void {
  let releaseLock: (() => void) | null = null;

  function updateLock(): void {
    if (settings.getState().settings.keepAwake && playback.getState().source !== null) {
      releaseLock ??= device.keepAwake.acquireLock();
    } else {
      releaseLock?.();
      releaseLock = null;
    }
  }

  settings.subscribe(updateLock);
  playback.subscribe(updateLock);
}

interface DeviceConnection {
  /** Call when the root view unmounts. Android keeps the process after the app is swiped away. */
  handleAppClosed: () => void;
}

/** Binds the device to the stores for the life of the process, whichever screen is open. */
export function connectDevice(
  device: DeviceServices,
  stores: Stores,
  i18n: I18n,
): DeviceConnection {
  connectLanguage(device, stores, i18n);
  connectKeepAwake(device, stores);
  const hideMediaControls = connectNowPlaying(device, stores, i18n);
  return {
    handleAppClosed() {
      stores.playback.getState().stop();
      hideMediaControls();
    },
  };
}
