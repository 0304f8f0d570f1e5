import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import pTimeout from 'p-timeout';
import type { ProProduct } from '../../services/billing/Billing';
import { useServices } from '../useAppStore';

const PRODUCT_TIMEOUT_MS = 10_000;

/** The subscription's title, price and period, from the store. */
export function useProProduct(): UseQueryResult<ProProduct> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['proProduct'],
    queryFn: () => pTimeout(billing.getProduct(), { milliseconds: PRODUCT_TIMEOUT_MS }),
    // The price depends on the store account, so each paywall requests it again.
    gcTime: 0,
  });
}
