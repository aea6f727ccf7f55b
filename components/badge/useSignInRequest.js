import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';

import { useToast } from '../../context/ToastContext';
import { getErrorCode } from '../../util/api/apiClient';

function getFailureMessage(errorCode) {
  if (errorCode === 'mail_unavailable') return "We can't send codes right now. Try again shortly.";
  if (errorCode) return 'Sign-in is unavailable right now. Try again shortly.';
  return "Couldn't connect";
}

/**
 * Runs the requests of one sign-in step, one at a time. A reply that arrives after the step has
 * unmounted is dropped. An error without a handler shows a toast with a Retry action.
 *
 * @param {object} handlers
 * @param {(result: any) => void} handlers.onSuccess
 * @param {Record<string, (error: Error) => void>} handlers.onErrorCode Keyed by API error code.
 * @param {() => void} handlers.onRetry
 * @returns `sendRequest((api) => promise)`, `isPending` and `hasFailed`.
 */
export function useSignInRequest(handlers) {
  const dispatch = useDispatch();
  const { showToast } = useToast();
  const [status, setStatus] = useState('idle');
  const isPendingRef = useRef(false);
  const handlersRef = useRef(null);

  useEffect(() => {
    handlersRef.current = handlers;
    return () => {
      handlersRef.current = null;
    };
  });

  function handleError(error) {
    if (!handlersRef.current) return;
    const errorCode = getErrorCode(error);
    const handleErrorCode = handlersRef.current.onErrorCode[errorCode];
    setStatus(handleErrorCode ? 'idle' : 'failed');
    if (handleErrorCode) {
      handleErrorCode(error);
    } else {
      // The keyboard would cover the toast.
      Keyboard.dismiss();
      const onPress = () => handlersRef.current?.onRetry();
      showToast(getFailureMessage(errorCode), { label: 'Retry', onPress });
    }
  }

  async function sendRequest(callApi) {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setStatus('pending');
    try {
      const result = await dispatch((_dispatch, _getState, { api }) => callApi(api));
      setStatus('idle');
      handlersRef.current?.onSuccess(result);
    } catch (error) {
      handleError(error);
    } finally {
      isPendingRef.current = false;
    }
  }

  return { sendRequest, isPending: status === 'pending', hasFailed: status === 'failed' };
}
