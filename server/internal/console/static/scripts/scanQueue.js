// Each scan has its own localStorage key, so two tabs never overwrite each other's scans.
const KEY_PREFIX = 'unsentScan:';

export function storeScan(scan) {
  localStorage.setItem(KEY_PREFIX + scan.scanId, JSON.stringify(scan));
}

export function deleteScan(scan) {
  localStorage.removeItem(KEY_PREFIX + scan.scanId);
}

/** Returns the scans that the server has not answered, oldest first. */
export function listScans() {
  return Object.entries(localStorage)
    .filter(([key]) => key.startsWith(KEY_PREFIX))
    .map(([, value]) => JSON.parse(value))
    .sort((first, second) => first.scannedAt.localeCompare(second.scannedAt));
}
