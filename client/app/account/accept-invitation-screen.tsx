import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeEntryScreen } from '@/app/auth/code-entry-screen';
import type { ScreenProps } from '@/navigation/param-lists';
import { useAcceptInvitationMutation } from '@/services/api/generated/api';

import { useResetApiCache } from './use-reset-api-cache';

/** On success the session is in another business, whose navigator replaces this screen. */
export function AcceptInvitationScreen({ route }: ScreenProps<'AcceptInvitation'>): ReactNode {
  const { t } = useTranslation();
  const { address } = route.params;
  const [acceptInvitation] = useAcceptInvitationMutation();
  const resetApiCache = useResetApiCache();

  return (
    <CodeEntryScreen
      address={address}
      purpose="invitation"
      onSubmit={(code) => acceptInvitation({ codeVerificationInput: { address, code } }).unwrap()}
      successMessage={t('account.join.done')}
      onSuccess={resetApiCache}
    />
  );
}
