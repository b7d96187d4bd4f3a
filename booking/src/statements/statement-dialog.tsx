import '@/i18n/add-deferred-texts';

import { formatPhone } from '@kavua/common/format-contact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/dialog';
import { useOptionalProfile } from '@/hooks/use-profile';

const sectionsByStatement = {
  privacy: ['controller', 'data', 'health', 'messages', 'device', 'rights'],
  accessibility: ['standard', 'features', 'limits', 'contact'],
} as const;

export type Statement = keyof typeof sectionsByStatement;

interface StatementDialogProps {
  statement: Statement;
  onClose: () => void;
}

export default function StatementDialog({
  statement,
  onClose,
}: StatementDialogProps): ReactElement {
  const { t } = useTranslation();
  const profile = useOptionalProfile();
  const business = profile?.name ?? t('statements.unknownBusiness');
  const contact = profile
    ? t('statements.businessPhone', {
        business,
        phone: preventLineBreaks(formatPhone(profile.phone)),
      })
    : business;
  return (
    <Dialog title={t(`statements.${statement}`)} dismissLabel={t('common.close')} onClose={onClose}>
      {sectionsByStatement[statement].map((section) => (
        <section key={section}>
          <h3>{t(`statements.${section}.title`)}</h3>
          <p className="secondary">{t(`statements.${section}.body`, { business, contact })}</p>
        </section>
      ))}
    </Dialog>
  );
}

/** Adds a word joiner after each hyphen, where a browser could otherwise wrap `phone`. */
function preventLineBreaks(phone: string): string {
  return phone.replaceAll('-', '-\u2060');
}
