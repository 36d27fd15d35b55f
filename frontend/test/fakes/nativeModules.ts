// Stands in for the Swift and Kotlin halves of the device libraries, so that tests run their real
// JavaScript. Import it before any of those libraries.
import { AppState, NativeModules } from 'react-native';

const BUILT_IN_OUTPUTS = [
  { id: '2', name: 'Phone', category: 'Built-in Earpiece' },
  { id: '3', name: 'Phone', category: 'Built-in Speaker' },
];

function createState() {
  return {
    subscriptions: [],
    sessionCategory: null,
    isInCall: false,
    /** On Android, this is also whether the app holds audio focus. */
    isObservingInterruptions: false,
    externalOutputs: [],
    notification: null,
    pendingNotificationCallCount: 0,
    maxPendingNotificationCallCount: 0,
    keyViewCount: 0,
    isKeyViewFocused: false,
    keepAwakeTags: new Set(),
    hapticStyles: [],
  };
}

export const nativeState = createState();

export function emitNativeEvent(eventName, payload = {}) {
  nativeState.subscriptions
    .filter((subscription) => subscription.eventName === eventName && !subscription.isRemoved)
    .forEach((subscription) => subscription.listener(payload));
}

function addListener(eventName, listener) {
  const subscription = { eventName, listener, isRemoved: false };
  nativeState.subscriptions.push(subscription);
  return { remove: () => (subscription.isRemoved = true) };
}

globalThis.AudioEventEmitter = {
  addAudioEventListener: addListener,
  removeAudioEventListener: (_eventName, subscription) => subscription.remove(),
};

NativeModules.AudioAPIModule = {
  install: () => true,
  setAudioSessionOptions(category) {
    nativeState.sessionCategory = category;
  },
  async setAudioSessionActivity() {
    if (nativeState.isInCall) throw new Error('Failed to set audio session active state');
  },
  observeAudioInterruptions(_focusType, isEnabled) {
    nativeState.isObservingInterruptions = isEnabled;
  },
  getDevicesInfo: async () => ({
    availableInputs: [],
    currentInputs: [],
    currentOutputs: [],
    availableOutputs: [...BUILT_IN_OUTPUTS, ...nativeState.externalOutputs],
  }),
  async showNotification(_type, _key, { control, enabled, ...info }) {
    nativeState.pendingNotificationCallCount += 1;
    nativeState.maxPendingNotificationCallCount = Math.max(
      nativeState.maxPendingNotificationCallCount,
      nativeState.pendingNotificationCallCount,
    );
    await Promise.resolve();
    nativeState.notification = { controls: {}, ...nativeState.notification, ...info };
    if (control) nativeState.notification.controls[control] = enabled;
    nativeState.pendingNotificationCallCount -= 1;
    return { success: true };
  },
  async hideNotification() {
    nativeState.notification = null;
    return { success: true };
  },
};

Object.assign(globalThis.expo.modules, {
  CallState: { isInCall: () => nativeState.isInCall },
  ExpoKeyEvent: {
    addListener,
    startListening() {
      nativeState.keyViewCount += 1;
      nativeState.isKeyViewFocused = true;
    },
    stopListening() {
      nativeState.keyViewCount = Math.max(0, nativeState.keyViewCount - 1);
      nativeState.isKeyViewFocused = false;
    },
  },
  ExpoKeepAwake: {
    activate: async (tag) => nativeState.keepAwakeTags.add(tag),
    deactivate: async (tag) => nativeState.keepAwakeTags.delete(tag),
  },
  ExpoHaptics: { impactAsync: async (style) => nativeState.hapticStyles.push(style) },
});

beforeEach(() => {
  Object.assign(nativeState, createState());
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((eventName, listener) => addListener(`appState.${eventName}`, listener));
});
