import { execa } from 'execa';
import { REPOSITORY_DIRECTORY } from './paths.mjs';

/** Runs the project's Expo CLI without telemetry, and offline unless EXPO_OFFLINE is set. */
export function runExpo(args, { env, ...options } = {}) {
  return execa('expo', args, {
    cwd: REPOSITORY_DIRECTORY,
    preferLocal: true,
    env: { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1', ...env },
    ...options,
  });
}
