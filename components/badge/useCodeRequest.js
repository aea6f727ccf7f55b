import { useServices } from '../../context/ServicesContext';
import { getRetryDelayMs, requestCode } from '../../util/api/accountApi';
import { SECOND_MS } from '../../util/time/durations';
import { useSignInRequest } from './useSignInRequest';

/** The server accepts one request for an address in this interval. */
const RESEND_DELAY_MS = 30 * SECOND_MS;

/**
 * Requests a code by email. `onDelivery` receives `{ resendAtMs, isRateLimited }`. A rate limit is
 * not an error: it means that codes were sent earlier, and the latest may still be valid.
 */
export function useCodeRequest({ onDelivery, onInvalidEmail, onRetry }) {
  const { clock } = useServices();

  function reportDelivery(delayMs, isRateLimited) {
    onDelivery({ resendAtMs: clock.now() + delayMs, isRateLimited });
  }

  const { sendRequest, ...status } = useSignInRequest({
    onSuccess: () => reportDelivery(RESEND_DELAY_MS, false),
    onErrorCode: {
      invalid_email: onInvalidEmail,
      too_many_code_requests: (error) =>
        reportDelivery(getRetryDelayMs(error) ?? RESEND_DELAY_MS, true),
    },
    onRetry,
  });

  return { ...status, sendCode: (email) => sendRequest((api) => requestCode(api, { email })) };
}
