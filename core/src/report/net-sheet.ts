import type { NetSheetInput } from '../contracts';

export type SellerCost = keyof NetSheetInput;

/** A seller's costs in the order shown. A `percent` is of the sale price. */
export const SELLER_COSTS: { key: SellerCost; label: string; unit: 'dollars' | 'percent' }[] = [
  { key: 'loanPayoff', label: 'Loan payoff', unit: 'dollars' },
  { key: 'listingFeePercent', label: 'Listing brokerage fee', unit: 'percent' },
  { key: 'buyerFeePercent', label: 'Buyer’s brokerage fee', unit: 'percent' },
  { key: 'concessions', label: 'Concessions to the buyer', unit: 'dollars' },
  { key: 'titleAndEscrow', label: 'Title and escrow', unit: 'dollars' },
  { key: 'transferTaxPercent', label: 'Transfer tax', unit: 'percent' },
  { key: 'proratedTax', label: 'Prorated property tax', unit: 'dollars' },
  { key: 'hoaDues', label: 'HOA dues', unit: 'dollars' },
  { key: 'repairs', label: 'Repairs', unit: 'dollars' },
];

export const hasCosts = (input: NetSheetInput = {}) =>
  SELLER_COSTS.some(({ key }) => input[key] !== undefined);

/** The costs that were entered, each to the dollar, and what they leave of `salePrice`. That may be negative. */
export function netSheetAt(salePrice: number, input: NetSheetInput) {
  const costs = SELLER_COSTS.flatMap((cost) => {
    const entered = input[cost.key];
    if (entered === undefined) return [];
    const amount = cost.unit === 'percent' ? Math.round((salePrice * entered) / 100) : entered;
    return [{ ...cost, entered, amount }];
  });
  return { salePrice, costs, net: costs.reduce((left, { amount }) => left - amount, salePrice) };
}
