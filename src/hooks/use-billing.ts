import { useQuery } from '@tanstack/react-query';
import { HOUR_MS } from '@/constants/durations';
import { useDependencies } from '@/context/dependencies';
import { getSubscription, listPointPacks } from '@/services/billing.service';

export const subscriptionQueryKey = ['subscription'];

export function useProducts() {
  const { billing } = useDependencies();
  return useQuery({
    queryKey: ['products'],
    queryFn: () => billing.getProducts(),
    staleTime: HOUR_MS,
  });
}

/** The packs that the store sells, each with its price. */
export function usePointPackOffers() {
  const { apiClient, billing } = useDependencies();
  return useQuery({
    queryKey: ['pointPackOffers'],
    async queryFn({ signal }) {
      const [packs, products] = await Promise.all([
        listPointPacks(apiClient, signal),
        billing.getProducts(),
      ]);
      return packs.flatMap((pack) => {
        const product = products.find(({ id }) => id === pack.id);
        return product ? [{ ...pack, formattedPrice: product.formattedPrice }] : [];
      });
    },
    staleTime: HOUR_MS,
  });
}

export function useSubscription() {
  const { apiClient } = useDependencies();
  return useQuery({
    queryKey: subscriptionQueryKey,
    queryFn: ({ signal }) => getSubscription(apiClient, signal),
    meta: { isPersisted: true },
  });
}
