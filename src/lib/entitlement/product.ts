export const PLANS = {
  annual: { productId: 'sidelight.pro.annual', label: 'Annual', period: 'year', monthCount: 12 },
  monthly: { productId: 'sidelight.pro.monthly', label: 'Monthly', period: 'month', monthCount: 1 },
} as const;

export type Plan = (typeof PLANS)[keyof typeof PLANS];

/** A subscription as the store sells it. */
export type Product = {
  id: string;
  /** In units of the user's currency, for comparing plans. */
  price: number;
  /** The store's localized text, such as "$24.99". */
  displayPrice: string;
};

export type Offer = Plan & {
  displayPrice: string;
  /** Against paying monthly, rounded down; 0 when there is no saving. */
  savingPercent: number;
};

export function findPlan(productId: string | null): Plan | undefined {
  return Object.values(PLANS).find((plan) => plan.productId === productId);
}

/** The plans that the store sells, in the order of `PLANS`. */
export function listOffers(products: Product[]): Offer[] {
  const monthlyPrice = products.find(({ id }) => id === PLANS.monthly.productId)?.price;

  return Object.values(PLANS).flatMap((plan) => {
    const product = products.find(({ id }) => id === plan.productId);
    if (!product) return [];
    const priceRatio = monthlyPrice ? product.price / (monthlyPrice * plan.monthCount) : 1;
    const savingPercent = Math.max(0, Math.floor(100 - 100 * priceRatio));
    return { ...plan, displayPrice: product.displayPrice, savingPercent };
  });
}
