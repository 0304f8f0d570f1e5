import { useState } from 'react';
import { useEntitlementStore } from '../../../hooks/useStores';
import type { BillingRequest, BillingResult } from '../../../store/entitlementStore';
import { describeBillingResult, type BillingNotice } from './describeBillingResult';

interface BillingResponse {
  request: BillingRequest;
  result: BillingResult;
}

interface BillingRequestState {
  /** Explains the last result, until the next request starts. */
  notice: BillingNotice | null;
  hasPurchaseFailed: boolean;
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
    hasPurchaseFailed:
      response?.request === 'purchase' &&
      (response.result === 'offline' || response.result === 'refused'),
    startRequest,
    clearNotice: () => setResponse(null),
  };
}
