import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Chip,
  ChipGrid,
  ListRow,
  MoneyField,
  Row,
  Sheet,
  Stepper,
  SwitchRow,
  Text,
} from '@/components';
import { useStaff } from '@/hooks';

import type { DraftLine } from './draft-line';

interface LineSheetProps {
  line: DraftLine;
  isRedemption: boolean;
  onChange: (change: Partial<DraftLine>) => void;
  onRemove: () => void;
  onClose: () => void;
}

/** Edits a sale line. Each change applies at once. */
export function LineSheet({
  line,
  isRedemption,
  onChange,
  onRemove,
  onClose,
}: LineSheetProps): ReactNode {
  const { t } = useTranslation();
  const { activeStaff } = useStaff();
  const [originalPriceAgorot] = useState(line.unitPriceAgorot);
  const [typedPriceAgorot, setTypedPriceAgorot] = useState<number | null>(originalPriceAgorot);

  function changePrice(agorot: number | null): void {
    setTypedPriceAgorot(agorot);
    onChange({ unitPriceAgorot: agorot ?? originalPriceAgorot });
  }

  return (
    <Sheet
      isOpen
      title={line.description}
      onClose={onClose}
      footer={
        <Row>
          <Button isFlexible variant="secondary" label={t('common.remove')} onPress={onRemove} />
          <Button isFlexible label={t('common.done')} onPress={onClose} />
        </Row>
      }
    >
      {(isRedemption || line.skipPunchCard !== undefined) && (
        <SwitchRow
          icon="credit-card"
          tone="teal"
          title={t('register.line.usePunchCard')}
          value={!line.skipPunchCard}
          onChange={(isUsed) => onChange({ skipPunchCard: !isUsed })}
        />
      )}
      {!isRedemption && (
        <MoneyField
          label={t('register.line.price')}
          placeholder={String(originalPriceAgorot / 100)}
          value={typedPriceAgorot}
          onChange={changePrice}
        />
      )}
      {line.kind === 'product' && (
        <ListRow
          title={t('register.line.quantity')}
          action={
            <Stepper
              label={t('register.line.quantity')}
              min={1}
              max={99}
              value={line.quantity}
              onChange={(quantity) => onChange({ quantity })}
            />
          }
        />
      )}
      <Text weight="medium">{t('register.line.staff')}</Text>
      <ChipGrid>
        {activeStaff.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            isSelected={id === line.staffId}
            onPress={() => onChange({ staffId: id })}
          />
        ))}
      </ChipGrid>
    </Sheet>
  );
}
