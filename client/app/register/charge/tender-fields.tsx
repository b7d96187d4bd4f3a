import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMoney } from '@kavua/common/format-money';
import { Card, FieldError, MoneyField, SectionHeader } from '@/components';

import { MethodFields } from '../method-fields';
import { selectableMethods } from '../payment-methods';
import { getRemainderAgorot, type TenderPart } from './tender-parts';

interface TenderFieldsProps {
  parts: TenderPart[];
  dueAgorot: number;
  /** Shows what is missing. */
  isValidated: boolean;
  onChange: (parts: TenderPart[]) => void;
}

export function TenderFields({
  parts,
  dueAgorot,
  isValidated,
  onChange,
}: TenderFieldsProps): ReactNode {
  const { t } = useTranslation();
  const isSplit = parts.length > 1;
  const PartFrame = isSplit ? Card : Fragment;
  const remainderAgorot = getRemainderAgorot(parts, dueAgorot);
  const splitAction = {
    label: t('register.charge.split'),
    onPress: () => onChange([...parts, {}]),
  };

  function changePart(index: number, change: TenderPart): void {
    onChange(parts.map((part, partIndex) => (partIndex === index ? { ...part, ...change } : part)));
  }

  function renderAmount({ amountAgorot }: TenderPart, index: number): ReactNode {
    const number = index + 1;
    const removeAction = {
      label: t('common.remove'),
      onPress: () => onChange(parts.filter((_, partIndex) => partIndex !== index)),
    };
    if (number === parts.length) {
      return (
        <>
          <SectionHeader
            title={t('register.charge.remainder', { amount: formatMoney(remainderAgorot) })}
            action={removeAction}
          />
          {remainderAgorot <= 0 && <FieldError message={t('register.charge.partsTooLarge')} />}
        </>
      );
    }
    return (
      <>
        <SectionHeader title={t('register.charge.part', { number })} action={removeAction} />
        <MoneyField
          isLabelHidden
          label={t('register.charge.partAmount', { number })}
          placeholder={t('register.amount')}
          value={amountAgorot}
          error={isValidated && !amountAgorot ? t('register.amountRequired') : undefined}
          onChange={(agorot) => changePart(index, { amountAgorot: agorot })}
        />
      </>
    );
  }

  return (
    <>
      <SectionHeader
        title={t('register.charge.paidBy')}
        action={parts.length < selectableMethods.length ? splitAction : undefined}
      />
      {parts.map((part, index) => (
        <PartFrame key={index}>
          {isSplit && renderAmount(part, index)}
          <MethodFields
            value={part}
            isValidated={isValidated}
            onChange={(choice) => changePart(index, choice)}
          />
        </PartFrame>
      ))}
    </>
  );
}
