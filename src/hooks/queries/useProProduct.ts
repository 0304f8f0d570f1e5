import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { BillingError, type Billing, type ProProduct } from '../../services/billing/Billing';
import { useServices } from '../useAppStore';

const PRODUCT_TIMEOUT_MS = 10_000;

/** The subscription's title, price and period, from the store. */
export function useProProduct(): UseQueryResult<ProProduct> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['proProduct'],
    queryFn: () => getProductWithTimeout(billing),
    // The price depends on the store account, so each paywall requests it again.
    gcTime: 0,
  });
}

function getProductWithTimeout(billing: Billing): Promise<ProProduct> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new BillingError('offline')), PRODUCT_TIMEOUT_MS);
    billing
      .getProduct()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
