import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddRow, ListCard, Sheet } from '@/components';
import { useDisclosure } from '@/hooks';
import type { PaymentLine } from '@/services/api/generated/api';

import { PaymentLineRow } from '../payment-line-row';
import type { DraftLine } from './draft-line';
import { ItemPicker } from './item-picker';
import { LineSheet } from './line-sheet';

interface SaleLinesProps {
  lines: DraftLine[];
  /** The server's version of `lines`, which knows the redemptions. */
  pricedLines?: PaymentLine[];
  onChange: (lines: DraftLine[]) => void;
}

export function SaleLines({ lines, pricedLines, onChange }: SaleLinesProps): ReactNode {
  const { t } = useTranslation();
  const picker = useDisclosure();
  const [editedIndex, setEditedIndex] = useState<number>();
  // After a line is added or removed, the last preview describes other lines.
  const shownLines: PaymentLine[] = pricedLines?.length === lines.length ? pricedLines : lines;

  function removeEditedLine(): void {
    setEditedIndex(undefined);
    onChange(lines.filter((_, index) => index !== editedIndex));
  }

  return (
    <>
      <ListCard>
        {shownLines.map((line, index) => (
          <PaymentLineRow key={index} line={line} onPress={() => setEditedIndex(index)} />
        ))}
        <AddRow label={t('register.charge.addItem')} onPress={picker.open} />
      </ListCard>
      <Sheet
        isOpen={picker.isOpen}
        isFullHeight
        title={t('register.picker.title')}
        onClose={picker.close}
      >
        <ItemPicker
          isInSheet
          initialKind="product"
          staffId={lines[0].staffId}
          onSelect={(line) => {
            picker.close();
            onChange([...lines, line]);
          }}
        />
      </Sheet>
      {editedIndex !== undefined && (
        <LineSheet
          line={lines[editedIndex]}
          isRedemption={shownLines[editedIndex].punchCardVisit !== undefined}
          onChange={(change) =>
            onChange(
              lines.map((line, index) => (index === editedIndex ? { ...line, ...change } : line)),
            )
          }
          onRemove={removeEditedLine}
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </>
  );
}
