import { isolateLeftToRight } from '@kavua/common/language';
import { useId, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocation } from 'wouter';

import { verifyBookingCode } from '@/api/booking-api';
import { Form } from '@/components/form';
import { InlineAction } from '@/components/inline-action';
import { ErrorNotice } from '@/components/notice';
import { TextField } from '@/components/fields';
import { WriteButton } from '@/components/write-button';
import { useAction } from '@/hooks/use-action';
import { Page } from '@/layout/page';
import { PageTitle } from '@/layout/page-title';
import { TopBar } from '@/layout/top-bar';

import { DraftSummary } from '../draft-summary';
import { useBooking } from '../use-booking';
import styles from './code-step.module.css';
import { ResendCode } from './resend-code';

const codeLength = 6;

export function CodeStep(): ReactElement {
  const { t } = useTranslation();
  const { business, draft, updateDraft } = useBooking();
  const [, navigate] = useLocation();
  const formId = useId();
  const [code, setCode] = useState('');
  const isRebooking = draft.goal === 'rebooking';

  const verifyCode = useAction(async (completeCode: string) => {
    const input = { phone: draft.phone, code: completeCode };
    updateDraft({ verification: await verifyBookingCode(business.profile.slug, input) });
  });
  const codeError = verifyCode.error?.fields.code;

  function changeCode(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, codeLength);
    if (digits === code) return;
    setCode(digits);
    verifyCode.clearError();
    if (digits.length === codeLength) void verifyCode.run(digits);
  }

  return (
    <Page
      header={<TopBar backPath="/details" progress={isRebooking ? undefined : 0.62} />}
      aside={!isRebooking && <DraftSummary />}
      actions={
        <WriteButton
          type="submit"
          form={formId}
          disabled={code.length < codeLength}
          isPending={verifyCode.isPending}
        >
          {t('common.continue')}
        </WriteButton>
      }
    >
      <PageTitle>{t('code.title')}</PageTitle>
      <p className="secondary">
        {t('code.intro', { phone: isolateLeftToRight(draft.phone.trim()) })}
      </p>
      <Form id={formId} onSubmit={() => verifyCode.run(code)}>
        <TextField
          label={t('code.label')}
          error={codeError}
          className={styles.code}
          dir="ltr"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          value={code}
          onChange={changeCode}
        />
        {!codeError && <ErrorNotice error={verifyCode.error} />}
      </Form>
      <div>
        <ResendCode onResend={() => changeCode('')} />
        <InlineAction
          prompt={t('code.wrongNumber')}
          onClick={() => navigate('/details', { replace: true })}
        >
          {t('code.changeNumber')}
        </InlineAction>
      </div>
    </Page>
  );
}
