import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/dialog';
import { InlineAction } from '@/components/inline-action';
import { useProfile } from '@/hooks/use-profile';

export function PrivacyNote({ privacyNotice }: { privacyNotice: string }): ReactElement {
  const { t } = useTranslation();
  const { name } = useProfile();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <InlineAction
        prompt={t('form.privacy', { business: name })}
        aria-haspopup="dialog"
        onClick={() => setIsOpen(true)}
      >
        {t('form.privacyAction')}
      </InlineAction>
      {isOpen && (
        <Dialog
          title={t('form.privacyTitle')}
          dismissLabel={t('common.close')}
          onClose={() => setIsOpen(false)}
        >
          <p className="secondary">{privacyNotice}</p>
        </Dialog>
      )}
    </>
  );
}
