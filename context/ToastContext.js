import { createContext, useContext, useMemo, useRef, useState } from 'react';

const ToastStateContext = createContext(null);
const ToastActionsContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [bottomOffset, setBottomOffset] = useState(0);
  const nextIdRef = useRef(0);

  const state = useMemo(() => ({ toast, bottomOffset }), [toast, bottomOffset]);
  const actions = useMemo(
    () => ({
      showToast: (message, action) => setToast({ id: nextIdRef.current++, message, action }),
      hideToast: (id) => setToast((current) => (current?.id === id ? null : current)),
      setBottomOffset,
    }),
    [],
  );

  return (
    <ToastActionsContext.Provider value={actions}>
      <ToastStateContext.Provider value={state}>{children}</ToastStateContext.Provider>
    </ToastActionsContext.Provider>
  );
}

/**
 * @returns {{
 *   showToast: (message: string, action?: { label: string, onPress: () => void }) => void,
 *   hideToast: (id: number) => void,
 *   setBottomOffset: (offset: number) => void,
 * }}
 */
export function useToast() {
  return useContext(ToastActionsContext);
}

export function useToastState() {
  return useContext(ToastStateContext);
}
