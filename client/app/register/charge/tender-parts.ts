import type { SalePreview, Tender } from '@/services/api/generated/api';

import type { MethodChoice } from '../method-fields';

/** One way in which a sale is paid. The last part has no amount of its own: it takes the remainder. */
export interface TenderPart extends MethodChoice {
  amountAgorot?: number | null;
}

export function getRemainderAgorot(parts: TenderPart[], dueAgorot: number): number {
  return parts
    .slice(0, -1)
    .reduce((remainder, part) => remainder - (part.amountAgorot ?? 0), dueAgorot);
}

/** Returns the tenders of a sale, or null if a part lacks a method or a positive amount. */
export function toTenders(
  parts: TenderPart[],
  { dueAgorot, depositCreditAgorot }: Pick<SalePreview, 'dueAgorot' | 'depositCreditAgorot'>,
): Tender[] | null {
  const tenders: Tender[] =
    depositCreditAgorot > 0
      ? [{ method: 'deposit_credit', amountAgorot: depositCreditAgorot }]
      : [];
  if (dueAgorot === 0) return tenders;

  for (const [index, part] of parts.entries()) {
    const amountAgorot =
      index === parts.length - 1 ? getRemainderAgorot(parts, dueAgorot) : (part.amountAgorot ?? 0);
    if (!part.method || amountAgorot <= 0) return null;
    tenders.push({ method: part.method, reference: part.reference, amountAgorot });
  }
  return tenders;
}
