import '@/i18n/add-deferred-texts';

import { formatPhone } from '@kavua/common/format-contact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/dialog';
import { useProfile } from '@/hooks/use-profile';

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
  const profile = useProfile();
  const values = { business: profile.name, phone: formatPhone(profile.phone) };
  return (
    <Dialog title={t(`statements.${statement}`)} dismissLabel={t('common.close')} onClose={onClose}>
      {sectionsByStatement[statement].map((section) => (
        <section key={section}>
          <h3>{t(`statements.${section}.title`)}</h3>
          <p className="secondary">{t(`statements.${section}.body`, values)}</p>
        </section>
      ))}
    </Dialog>
  );
}
