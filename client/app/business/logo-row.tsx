import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, ListCard, ListRow, Row } from '@/components';
import { useBusiness, useDevice, useSubmit, useToast } from '@/hooks';
import { useDeleteLogoMutation, useUploadLogoMutation } from '@/services/api/generated/api';
import { toFilePart } from '@/services/api/multipart';
import { spacing } from '@/theme';

import { BusinessLogo } from './business-logo';

const maxLogoDimension = 1024;

/** Shows the logo, and saves a change to it at once. */
export function LogoRow(): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const { imagePicker } = useDevice();
  const hasLogo = useBusiness().logoPath !== undefined;
  const [uploadLogo] = useUploadLogoMutation();
  const [deleteLogo] = useDeleteLogoMutation();

  const replacement = useSubmit(async () => {
    const result = await imagePicker.pickImage('gallery', maxLogoDimension);
    if (result.status !== 'picked') return;
    await uploadLogo({ body: { file: toFilePart(result.file) } }).unwrap();
    showSuccess(t('business.logo.saved'));
  });
  const removal = useSubmit(() => deleteLogo().unwrap(), {
    confirmation: {
      title: t('business.logo.removeTitle'),
      message: t('business.logo.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    },
    successMessage: t('business.logo.removed'),
  });

  return (
    <ListCard>
      <ListRow
        leading={<BusinessLogo size={56} />}
        title={t('business.logo.title')}
        subtitle={hasLogo ? undefined : t('business.logo.hint')}
        action={
          <Row gap={spacing.tiny}>
            <Button
              variant="tinted"
              isSmall
              label={t(hasLogo ? 'business.logo.change' : 'business.logo.add')}
              requiresConnection
              isLoading={replacement.isSubmitting}
              onPress={replacement.submit}
            />
            {hasLogo && (
              <IconButton
                icon="trash-2"
                label={t('business.logo.remove')}
                requiresConnection
                isDisabled={removal.isSubmitting}
                onPress={removal.submit}
              />
            )}
          </Row>
        }
      />
    </ListCard>
  );
}
