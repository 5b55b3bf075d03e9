import type { Product } from '@/adapters/billing';
import type { SubscriptionTerm } from '@/services/generated/api';

const termsLongestFirst = [
  { term: 'm12', monthCount: 12 },
  { term: 'm3', monthCount: 3 },
  { term: 'm1', monthCount: 1 },
] as const;

export interface TermOffer {
  term: SubscriptionTerm;
  formattedPrice: string;
  /** Null for the monthly term. */
  formattedMonthlyPrice: string | null;
  /** Against paying month by month. */
  savingPercent: number;
}

/** The subscription terms that the store sells, longest first. */
export function listTermOffers(products: Product[]): TermOffer[] {
  const findProduct = (term: SubscriptionTerm) => products.find(({ id }) => id === term);
  const basePrice = findProduct('m1')?.price;

  return termsLongestFirst.flatMap(({ term, monthCount }) => {
    const product = findProduct(term);
    if (!product) return [];
    const monthlyPrice = product.price / monthCount;
    const formatter = new Intl.NumberFormat(undefined, {
      style: 'currency',
      currency: product.currencyCode,
    });
    return {
      term,
      formattedPrice: product.formattedPrice,
      formattedMonthlyPrice: monthCount > 1 ? formatter.format(monthlyPrice) : null,
      savingPercent: basePrice
        ? Math.max(0, Math.round(100 - (100 * monthlyPrice) / basePrice))
        : 0,
    };
  });
}
