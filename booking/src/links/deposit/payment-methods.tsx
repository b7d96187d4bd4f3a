import { formatPhone } from '@kavua/common/format-contact';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Box, Check, CreditCard, Smartphone, type Icon } from 'react-feather';
import { useTranslation } from 'react-i18next';

import type { PaymentDetails } from '@/api/generated/schema';
import { AnchorButton, Button } from '@/components/button';
import { Card, CardRow } from '@/components/card';
import { PhoneRow } from '@/components/contact-rows';
import type { PageTone } from '@/theme/tones';

export function PaymentMethods({ details }: { details: PaymentDetails }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <PaymentMethodRow
        icon={Smartphone}
        tone="blue"
        name={t('receipt.methods.bit')}
        recipient={formatPhone(details.bitPhone)}
        url={details.bitLink}
      />
      <PaymentMethodRow
        icon={Box}
        tone="violet"
        name={t('receipt.methods.paybox')}
        recipient={formatPhone(details.payboxPhone)}
        url={details.payboxLink}
      />
      <PaymentMethodRow
        icon={CreditCard}
        tone="success"
        name={t('receipt.methods.transfer')}
        recipient={details.bankDetails}
      />
      <PhoneRow title={t('deposit.arrange')} subtitle={t('deposit.arrangeHint')} />
    </Card>
  );
}

interface PaymentMethodRowProps {
  icon: Icon;
  tone: PageTone;
  name: string;
  /** A phone number or bank account. The row is hidden if both this and `url` are empty. */
  recipient: string;
  url?: string;
}

function PaymentMethodRow({ icon, tone, name, recipient, url }: PaymentMethodRowProps): ReactNode {
  const { t } = useTranslation();
  const [isCopied, setIsCopied] = useState(false);
  const recipientRef = useRef<HTMLElement>(null);
  if (!recipient && !url) return null;
  const copyLabel = t(isCopied ? 'deposit.copied' : 'deposit.copy');

  async function copyRecipient(): Promise<void> {
    try {
      await navigator.clipboard.writeText(recipient);
      setIsCopied(true);
    } catch {
      // An in-app browser can deny clipboard access, which leaves the system's Copy command.
      if (recipientRef.current) getSelection()?.selectAllChildren(recipientRef.current);
    }
  }

  return (
    <CardRow
      icon={icon}
      tone={tone}
      title={name}
      subtitle={recipient && <bdi ref={recipientRef}>{recipient}</bdi>}
    >
      {url ? (
        <AnchorButton
          variant="tinted"
          href={url}
          target="_blank"
          aria-label={`${t('deposit.open')}: ${name}`}
        >
          {t('deposit.open')}
        </AnchorButton>
      ) : (
        <Button
          variant="tinted"
          icon={isCopied ? Check : undefined}
          aria-label={`${copyLabel}: ${name}`}
          onClick={copyRecipient}
          onBlur={() => setIsCopied(false)}
        >
          {copyLabel}
        </Button>
      )}
    </CardRow>
  );
}
