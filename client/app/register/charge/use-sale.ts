import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';

import { isApiError, type ApiError } from '@/services/api/api-error';
import {
  usePreviewSaleQuery,
  type Appointment,
  type Client,
  type Discount,
  type SaleDraft,
  type SalePreview,
} from '@/services/api/generated/api';

import { noDiscount } from './discount-fields';
import { listAppointmentLines, toLineInput, type DraftLine } from './draft-line';
import type { TenderPart } from './tender-parts';

export type Buyer = Pick<Client, 'id' | 'name' | 'phone'>;

interface SaleValues {
  buyer?: Buyer;
  lines: DraftLine[];
  discount: Discount;
  parts: TenderPart[];
  sendReceipt: boolean;
}

export interface Sale extends SaleValues {
  changeValues: (change: Partial<SaleValues>) => void;
  hasChanges: boolean;
  draft: SaleDraft;
  /** The last totals from the server. They stay on screen while newer ones load. */
  preview?: SalePreview;
  /** Whether `preview` prices the current `draft`. */
  isPreviewCurrent: boolean;
  isPreviewFetching: boolean;
  previewError?: ApiError;
  retryPreview: () => void;
}

interface SaleOptions {
  appointment?: Appointment;
  initialBuyer?: Buyer;
  /** Stops the pricing, which the server refuses for an appointment that it has just charged. */
  isSubmitted: boolean;
}

/** Holds a sale being edited, and has the server price it. */
export function useSale({ appointment, initialBuyer, isSubmitted }: SaleOptions): Sale {
  const [initialLines] = useState(() => (appointment ? listAppointmentLines(appointment) : []));
  const [values, setValues] = useState<SaleValues>({
    buyer: initialBuyer,
    lines: initialLines,
    discount: noDiscount,
    parts: [{}],
    sendReceipt: true,
  });
  const { buyer, lines, discount, parts } = values;
  const draft = {
    appointmentId: appointment?.id,
    clientId: buyer?.id,
    lines: lines.map(toLineInput),
    discount,
  };
  const needsPreview = lines.length > 0 && !isSubmitted;
  const query = usePreviewSaleQuery(needsPreview ? { saleDraft: draft } : skipToken, {
    refetchOnMountOrArgChange: true,
  });

  return {
    ...values,
    changeValues: (change) => setValues((current) => ({ ...current, ...change })),
    hasChanges:
      lines !== initialLines ||
      discount.value > 0 ||
      parts.some((part) => part.reference || part.amountAgorot),
    draft,
    preview: lines.length > 0 ? query.data : undefined,
    isPreviewCurrent: query.currentData !== undefined && !query.error,
    isPreviewFetching: query.isFetching,
    previewError: isApiError(query.error) ? query.error : undefined,
    retryPreview: query.refetch,
  };
}
