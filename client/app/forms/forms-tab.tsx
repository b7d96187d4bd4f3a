import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Badge,
  Banner,
  Column,
  EmptyState,
  ListCard,
  ListRow,
  ListSkeleton,
  QueryView,
  SectionHeader,
} from '@/components';
import { LoadMoreButton } from '@/components/load-more-button';
import { useAppNavigation, useFormatters } from '@/hooks';
import { useGetClientFileQuery, type SignedForm } from '@/services/api/generated/api';

import { useListSignedFormPagesInfiniteQuery } from '../clients/client-file-api';
import { SigningActions } from './signing-actions';

export function FormsTab({ clientId }: { clientId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useListSignedFormPagesInfiniteQuery(clientId);
  const formStatus = useGetClientFileQuery({ id: clientId }).currentData?.formStatus;

  return (
    <QueryView query={query} isCompact skeleton={<ListSkeleton rowCount={2} />}>
      {({ pages }) => {
        const [latestForm, ...earlierForms] = pages.flatMap((page) => page.forms);
        if (!latestForm) {
          return (
            <Column justify="center" style={styles.emptyState}>
              <Column>
                <EmptyState
                  isCompact
                  icon="file-text"
                  title={t('forms.list.empty')}
                  message={t('forms.list.emptyHint')}
                />
                <SigningActions clientId={clientId} />
              </Column>
            </Column>
          );
        }
        return (
          <>
            <SignedFormCard form={latestForm} isCurrent={formStatus === 'current'} />
            {formStatus === 'outdated' ? (
              <Banner tone="warning" icon="file-text" title={t('forms.status.outdated')} />
            ) : (
              <SectionHeader title={t('forms.list.renew')} />
            )}
            <SigningActions clientId={clientId} />
            {earlierForms.length > 0 && <SectionHeader title={t('forms.list.earlier')} />}
            {earlierForms.map((form) => (
              <SignedFormCard key={form.id} form={form} />
            ))}
            <LoadMoreButton query={query} />
          </>
        );
      }}
    </QueryView>
  );
}

/** Shows the questions that were answered "yes", and opens the PDF for the rest. */
function SignedFormCard({ form, isCurrent }: { form: SignedForm; isCurrent?: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatInstant } = useFormatters();
  const { pdfKey, signedAt } = form;
  const yesAnswers = form.answers.filter((answer) => answer.isYes);

  return (
    <ListCard>
      <ListRow
        icon="file-text"
        isLeadingOptional
        title={t('forms.title')}
        subtitle={formatInstant(signedAt)}
        trailing={isCurrent && <Badge tone="success" label={t('forms.list.current')} />}
        hasChevron
        onPress={() => navigation.navigate('SignedForm', { pdfKey, signedAt })}
      />
      {yesAnswers.map(({ question, details, isAlert }, index) => (
        <ListRow
          key={index}
          icon={isAlert ? 'alert-triangle' : 'info'}
          tone={isAlert ? 'danger' : 'neutral'}
          title={question}
          subtitle={details ? `${t('forms.yes')}: ${details}` : t('forms.yes')}
        />
      ))}
      {yesAnswers.length === 0 && (
        <ListRow icon="check" tone="success" title={t('forms.list.allNo')} />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({ emptyState: { flexGrow: 1 } });
