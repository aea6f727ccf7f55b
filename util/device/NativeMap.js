export const NativeMap = null;
