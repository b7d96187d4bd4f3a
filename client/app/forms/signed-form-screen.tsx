import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Screen } from '@/components';
import { RemotePdf } from '@/components/remote-pdf';
import { useFormatters, useSubmit } from '@/hooks';
import { useShareRemoteFile } from '@/hooks/use-share-remote-file';
import type { ScreenProps } from '@/navigation/param-lists';

const sharedFile = { name: 'health-declaration.pdf', mimeType: 'application/pdf' };

export function SignedFormScreen({ route }: ScreenProps<'SignedForm'>): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const shareFile = useShareRemoteFile();
  const { pdfKey, signedAt } = route.params;
  const path = `/media/${pdfKey}`;

  const { submit: sharePdf, isSubmitting } = useSubmit(() => shareFile(path, sharedFile));
  const shareButton = (
    <Button
      icon="share"
      label={t('forms.viewer.share')}
      requiresConnection
      isLoading={isSubmitting}
      onPress={sharePdf}
    />
  );

  return (
    <Screen
      title={t('forms.title')}
      subtitle={formatInstant(signedAt)}
      footer={shareButton}
      isScrollable={false}
    >
      <RemotePdf path={path} />
    </Screen>
  );
}
