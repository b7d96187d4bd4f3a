import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getYear } from '@kavua/common/local-date';
import { Banner, Column } from '@/components';
import { useFormatters, useLanguage, useToday } from '@/hooks';
import { useGetClientFileQuery, type ClientFile } from '@/services/api/generated/api';
import { spacing } from '@/theme';

import { SigningActions } from './signing-actions';

interface HealthAlertProps {
  clientId: string;
  isFormMissing: boolean;
  /** The appointment's flag. It warns while the answers, which are never cached, cannot be loaded. */
  hasHealthAlert?: boolean;
}

/** Shows the client's flagged answers, and a missing form with the ways to have it signed. */
export function HealthAlert({
  clientId,
  isFormMissing,
  hasHealthAlert,
}: HealthAlertProps): ReactNode {
  const { t } = useTranslation();
  const file = useGetClientFileQuery({ id: clientId }).currentData;

  return (
    <>
      {file && <FlaggedAnswers file={file} />}
      {!file && hasHealthAlert && (
        <Banner tone="danger" icon="alert-triangle" title={t('forms.alert.title')} />
      )}
      {isFormMissing && (
        <Column gap={spacing.small}>
          <Banner
            tone="warning"
            icon="file-text"
            title={t(
              file?.formStatus === 'outdated' ? 'forms.status.outdated' : 'forms.status.missing',
            )}
            message={t('forms.alert.required')}
          />
          <SigningActions clientId={clientId} />
        </Column>
      )}
    </>
  );
}

function FlaggedAnswers({ file }: { file: ClientFile }): ReactNode {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { formatDate } = useFormatters();
  const today = useToday();
  const { healthAlerts, formSignedDate } = file;
  if (!formSignedDate || healthAlerts.length === 0) return null;

  const alertTexts = healthAlerts.map(({ label, details }) =>
    details ? `${label[language]}: ${details}` : label[language],
  );
  const isCurrentYear = getYear(formSignedDate) === getYear(today);
  const date = formatDate(formSignedDate, isCurrentYear ? 'monthDay' : 'monthDayYear');

  return (
    <Banner
      tone="danger"
      icon="alert-triangle"
      title={alertTexts.join(' · ').replace(/([^.?!])$/, '$1.')}
      message={t('forms.alert.declaredOn', { date })}
    />
  );
}
