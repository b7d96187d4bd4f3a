import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Chip,
  ChipGrid,
  MoneyField,
  SectionHeader,
  SegmentedControl,
  TextField,
} from '@/components';
import type { Discount } from '@/services/api/generated/api';

const presetPercents = [0, 10, 20];
const percentPattern = /^\d{0,3}$/;

export const noDiscount: Discount = { type: 'amount', value: 0 };

interface DiscountFieldsProps {
  value: Discount;
  error?: string;
  onChange: (discount: Discount) => void;
}

export function DiscountFields(props: DiscountFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [isCustom, setIsCustom] = useState(false);

  function selectPreset(percent: number): void {
    setIsCustom(false);
    props.onChange(percent === 0 ? noDiscount : { type: 'percent', value: percent });
  }

  return (
    <>
      <SectionHeader title={t('register.totals.discount')} />
      <ChipGrid columnCount={presetPercents.length + 1}>
        {presetPercents.map((percent) => (
          <Chip
            key={percent}
            label={percent === 0 ? t('register.charge.noDiscount') : `${percent}%`}
            isSelected={!isCustom && props.value.value === percent}
            onPress={() => selectPreset(percent)}
          />
        ))}
        <Chip
          label={t('register.charge.otherDiscount')}
          isSelected={isCustom}
          onPress={() => setIsCustom(true)}
        />
      </ChipGrid>
      {isCustom && <CustomDiscountFields {...props} />}
    </>
  );
}

function CustomDiscountFields({
  value: { type, value },
  error,
  onChange,
}: DiscountFieldsProps): ReactNode {
  const { t } = useTranslation();
  const label = t(
    type === 'percent' ? 'register.charge.discountPercent' : 'register.charge.discountAmount',
  );
  const fieldProps = { label, error, placeholder: '0', isLabelHidden: true };

  return (
    <>
      <SegmentedControl<Discount['type']>
        options={[
          { value: 'amount', label: t('register.amount') },
          { value: 'percent', label: t('register.charge.percent') },
        ]}
        value={type}
        onChange={(newType) => onChange({ type: newType, value: 0 })}
      />
      {type === 'amount' ? (
        <MoneyField
          {...fieldProps}
          value={value}
          onChange={(agorot) => onChange({ type, value: agorot ?? 0 })}
        />
      ) : (
        <TextField
          {...fieldProps}
          prefix="%"
          inputMode="numeric"
          isLeftToRight
          value={value === 0 ? '' : String(value)}
          onChangeText={(text) =>
            percentPattern.test(text) && onChange({ type, value: Number(text) })
          }
        />
      )}
    </>
  );
}
