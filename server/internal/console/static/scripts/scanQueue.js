// Each scan has its own localStorage key, so two tabs never overwrite each other's scans.
const KEY_PREFIX = 'unsentScan:';

// The scans that localStorage refused, by scanId. They are lost when the page is unloaded.
const inMemoryScans = new Map();

/** Returns false if localStorage is full or blocked, in which case `scan` is queued in memory. */
export function storeScan(scan) {
  try {
    localStorage.setItem(KEY_PREFIX + scan.scanId, JSON.stringify(scan));
    return true;
  } catch {
    inMemoryScans.set(scan.scanId, scan);
    return false;
  }
}

export function deleteScan(scan) {
  const wasInMemory = inMemoryScans.delete(scan.scanId);
  if (!wasInMemory) localStorage.removeItem(KEY_PREFIX + scan.scanId);
}

/** Returns the scans that the server has not answered, oldest first. */
export function listScans() {
  return listStorageEntries()
    .filter(([key]) => key.startsWith(KEY_PREFIX))
    .map(([, value]) => JSON.parse(value))
    .concat([...inMemoryScans.values()])
    .sort((first, second) => first.scannedAt.localeCompare(second.scannedAt));
}

function listStorageEntries() {
  try {
    return Object.entries(localStorage);
  } catch {
    // Reading `localStorage` throws a SecurityError if the browser blocks site data.
    return [];
  }
}
