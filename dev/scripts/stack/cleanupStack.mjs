/** Returns a stack of cleanup functions. `dispose` runs each once, in reverse order of `defer`. */
export function createCleanupStack() {
  const cleanups = [];

  async function dispose() {
    const cleanup = cleanups.pop();
    if (!cleanup) return;
    try {
      await cleanup();
    } finally {
      await dispose();
    }
  }

  return { defer: (cleanup) => cleanups.push(cleanup), dispose };
}
