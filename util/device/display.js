import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import { createTaskQueue } from '../async/taskQueue';

const KEEP_AWAKE_TAG = 'badge';
const MAX_BRIGHTNESS = 1;

// Overlapping calls could save the raised brightness as the user's own.
const enqueueTask = createTaskQueue();
let savedBrightness = null;

async function raiseBrightness() {
  savedBrightness ??= await getBrightnessAsync();
  await setBrightnessAsync(MAX_BRIGHTNESS);
}

async function restoreBrightness() {
  if (savedBrightness === null) return;
  // Android overrides the brightness of the window only; iOS changes the system's value.
  if (Platform.OS === 'android') await restoreSystemBrightnessAsync();
  else await setBrightnessAsync(savedBrightness);
  savedBrightness = null;
}

async function enqueueTasks(...tasks) {
  await Promise.all(tasks.map(enqueueTask));
}

export const display = {
  brighten: () => enqueueTasks(raiseBrightness, () => activateKeepAwakeAsync(KEEP_AWAKE_TAG)),
  restore: () => enqueueTasks(restoreBrightness, () => deactivateKeepAwake(KEEP_AWAKE_TAG)),
};
