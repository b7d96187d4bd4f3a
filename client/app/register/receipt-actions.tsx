import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '@/components';
import { useAppNavigation, useSubmit } from '@/hooks';
import { useShareRemoteFile } from '@/hooks/use-share-remote-file';
import {
  useIssueReceiptFileMutation,
  useSendReceiptMutation,
  type Payment,
} from '@/services/api/generated/api';
import { sizes, spacing } from '@/theme';

/** View, send and share. Renders nothing for a payment without a receipt. */
export function ReceiptActions({ payment }: { payment: Payment }): ReactNode {
  const { id, receipt, canSendReceipt } = payment;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const shareFile = useShareRemoteFile();
  const [sendReceipt] = useSendReceiptMutation();
  const [issueFile] = useIssueReceiptFileMutation();

  const sending = useSubmit(() => sendReceipt({ id }).unwrap(), {
    successMessage: t('register.receipt.sent'),
  });
  const sharing = useSubmit(async (name: string) => {
    const { path } = await issueFile({ id }).unwrap();
    await shareFile(path, { name, mimeType: 'application/pdf' });
  });
  if (!receipt) return null;

  const buttonProps = {
    variant: 'secondary',
    isSmall: true,
    isFlexible: true,
    requiresConnection: true,
    style: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.tiny },
  } as const;
  return (
    <Row gap={spacing.small} align="stretch">
      <Button
        {...buttonProps}
        icon="file-text"
        label={t('register.receipt.view')}
        onPress={() => navigation.navigate('ReceiptPdf', { paymentId: id })}
      />
      {canSendReceipt && (
        <Button
          {...buttonProps}
          icon="send"
          label={t('register.receipt.send')}
          isLoading={sending.isSubmitting}
          onPress={sending.submit}
        />
      )}
      <Button
        {...buttonProps}
        icon="share"
        label={t('common.share')}
        isLoading={sharing.isSubmitting}
        onPress={() => sharing.submit(`receipt-${receipt.number}.pdf`)}
      />
    </Row>
  );
}
