export interface Plan {
  id: string;
  period: 'month' | 'year';
  /** In the store's currency. It serves only to compare the plans. */
  price: number;
  /** The price as the store writes it, which is the one to show. */
  priceText: string;
}

/** How much less a yearly plan costs than twelve months, in percent, rounded down. */
export function savingOf(plan: Plan, plans: readonly Plan[]): number {
  const twelveMonths = 12 * (plans.find(({ period }) => period === 'month')?.price ?? 0);
  return plan.period === 'year' && plan.price < twelveMonths
    ? Math.floor((100 * (twelveMonths - plan.price)) / twelveMonths)
    : 0;
}
