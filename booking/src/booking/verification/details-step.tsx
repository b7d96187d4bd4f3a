import { useId, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocation } from 'wouter';

import { requestBookingCode } from '@/api/booking-api';
import { Form } from '@/components/form';
import { ErrorNotice, Notice } from '@/components/notice';
import { TextField } from '@/components/fields';
import { WriteButton } from '@/components/write-button';
import { useAction } from '@/hooks/use-action';
import { Page } from '@/layout/page';
import { PageTitle } from '@/layout/page-title';
import { TopBar } from '@/layout/top-bar';

import { getGoalPath, getVerifiedPath } from '../draft';
import { DraftSummary } from '../draft-summary';
import { NameField } from '../name-field';
import { useBooking } from '../use-booking';

export function DetailsStep(): ReactElement {
  const { t } = useTranslation();
  const { business, draft, updateDraft } = useBooking();
  const [, navigate] = useLocation();
  const formId = useId();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isRebooking = draft.goal === 'rebooking';
  const isPhoneMissing = !draft.phone.trim();

  const sendCode = useAction(async () => {
    await requestBookingCode(business.profile.slug, { phone: draft.phone });
    updateDraft({ redirectReason: undefined });
    navigate('/code');
  });
  const phoneError =
    isSubmitted && isPhoneMissing ? t('details.phoneRequired') : sendCode.error?.fields.phone;

  async function submitDetails(): Promise<void> {
    setIsSubmitted(true);
    if (isPhoneMissing || (!isRebooking && !draft.name.trim())) return;
    if (draft.verification) navigate(getVerifiedPath(draft));
    else await sendCode.run();
  }

  function changePhone(phone: string): void {
    sendCode.clearError();
    updateDraft({ phone, verification: undefined, clientId: undefined });
  }

  return (
    <Page
      header={<TopBar backPath={getGoalPath(draft)} progress={isRebooking ? undefined : 0.5} />}
      aside={!isRebooking && <DraftSummary />}
      actions={
        <WriteButton type="submit" form={formId} isPending={sendCode.isPending}>
          {t(draft.verification ? 'common.continue' : 'details.sendCode')}
        </WriteButton>
      }
    >
      <PageTitle>{t(isRebooking ? 'details.rebookingTitle' : 'details.title')}</PageTitle>
      <p className="secondary">{t(isRebooking ? 'details.rebookingIntro' : 'details.intro')}</p>
      {draft.redirectReason === 'verificationExpired' && (
        <Notice tone="warning" role="alert">
          {t('details.verificationExpired')}
        </Notice>
      )}
      <Form id={formId} onSubmit={submitDetails}>
        {!isRebooking && (
          <NameField
            isSubmitted={isSubmitted}
            onChange={(name) => updateDraft({ name, clientId: undefined })}
          />
        )}
        <TextField
          label={t('details.phone')}
          hint={draft.verification ? undefined : t('details.phoneHint')}
          error={phoneError}
          type="tel"
          autoComplete="tel"
          maxLength={40}
          required
          value={draft.phone}
          onChange={changePhone}
        />
        {!phoneError && <ErrorNotice error={sendCode.error} />}
      </Form>
      {!isRebooking && (
        <div className="narrow-only">
          <DraftSummary />
        </div>
      )}
    </Page>
  );
}
