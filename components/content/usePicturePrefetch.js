export function usePicturePrefetch() {}
