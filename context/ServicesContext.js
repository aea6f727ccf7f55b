import { createContext, useContext } from 'react';

/**
 * @typedef {object} KeyValueStorage
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 */

/**
 * Everything that the app needs from the device. The entry point supplies the implementations.
 *
 * @typedef {object} Services
 * @property {string} apiUrl
 * @property {string} appVersion
 * @property {{ now: () => number }} clock Returns Unix milliseconds.
 * @property {KeyValueStorage} storage
 * @property {KeyValueStorage & { isDeletedOnUninstall?: boolean }} secureStorage
 * @property {{ subscribe: (listener: (isOnline: boolean) => void) => () => void,
 *   openSocket: (url: string) => WebSocket }} network
 * @property {{ setTheme: (theme: 'system' | 'light' | 'dark') => void }} appearance
 * @property {{ brighten: () => Promise<void>, restore: () => Promise<void> }} display
 *   `brighten` also keeps the screen awake.
 * @property {{ open: (url: string) => Promise<unknown> }} links Rejects when no app handles `url`.
 * @property {{ open: (url: string) => Promise<unknown> }} browser The in-app browser.
 * @property {{ addEvent: (event: object) => Promise<unknown> }} calendar
 * @property {{ shareText: (message: string) => Promise<unknown> }} sharing
 * @property {{ tap: () => void }} haptics
 * @property {{ prefetch: (url: string) => Promise<boolean>,
 *   clearCache: () => Promise<unknown> }} images
 * @property {{ hide: () => void }} splashScreen
 * @property {import('react').ComponentType | null} NativeMap Null where no map can be mounted.
 */

const ServicesContext = createContext(null);

export const ServicesProvider = ServicesContext.Provider;

/** @returns {Services} */
export function useServices() {
  return useContext(ServicesContext);
}
