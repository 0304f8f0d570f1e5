import { useState } from 'react';
import { useEntitlementStore } from '../../../hooks/useStores';
import type { BillingRequest, BillingResult } from '../../../store/entitlementStore';
import { canRetry, describeBillingResult, type BillingNotice } from './describeBillingResult';

interface BillingResponse {
  request: BillingRequest;
  result: BillingResult;
}

interface BillingRequestState {
  /** Explains the last result, until the next request starts. */
  notice: BillingNotice | null;
  /** The request that "Try again" repeats. */
  failedRequest: BillingRequest | null;
  startRequest(request: BillingRequest): Promise<void>;
  clearNotice(): void;
}

export function useBillingRequest(): BillingRequestState {
  const sendRequest = useEntitlementStore(state => state.sendRequest);
  const [response, setResponse] = useState<BillingResponse | null>(null);

  async function startRequest(request: BillingRequest): Promise<void> {
    setResponse(null);
    setResponse({ request, result: await sendRequest(request) });
  }

  return {
    notice: response && describeBillingResult(response.request, response.result),
    failedRequest: response && canRetry(response.result) ? response.request : null,
    startRequest,
    clearNotice: () => setResponse(null),
  };
}
