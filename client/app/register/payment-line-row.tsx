import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMoney } from '@kavua/common/format-money';
import { joinDetails } from '@kavua/common/join-details';
import { isolateLeftToRight } from '@kavua/common/language';
import { ListRow, type IconName } from '@/components';
import { useStaff } from '@/hooks';
import type { PaymentLine } from '@/services/api/generated/api';
import type { ToneName } from '@/theme';

export const lineIcons: Record<PaymentLine['kind'], { icon: IconName; tone: ToneName }> = {
  service: { icon: 'scissors', tone: 'violet' },
  product: { icon: 'package', tone: 'warning' },
  punch_card: { icon: 'credit-card', tone: 'teal' },
  deposit: { icon: 'shield', tone: 'success' },
};

export function PaymentLineRow({
  line,
  onPress,
}: {
  line: PaymentLine;
  onPress?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { kind, description, quantity, unitPriceAgorot, punchCardVisit } = line;
  const member = useStaff().staffById.get(line.staffId);

  return (
    <ListRow
      icon={lineIcons[kind].icon}
      tone={kind === 'service' ? member?.color : lineIcons[kind].tone}
      title={description}
      subtitle={joinDetails(
        kind === 'deposit' && t('register.payment.kinds.deposit'),
        kind === 'product'
          ? isolateLeftToRight(`${quantity} × ${formatMoney(unitPriceAgorot)}`)
          : member?.name,
        punchCardVisit !== undefined && t('register.punchCardVisit', { visit: punchCardVisit }),
      )}
      value={formatMoney(quantity * unitPriceAgorot)}
      onPress={onPress}
    />
  );
}
