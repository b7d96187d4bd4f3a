import type { ReactNode } from 'react';

import type { ScreenProps } from '@/navigation/param-lists';
import { useVerifyCodeMutation } from '@/services/api/generated/api';

import { CodeEntryScreen } from './code-entry-screen';
import { useStartSession } from './use-auth-forms';

export function VerifyCodeScreen({ route }: ScreenProps<'VerifyCode'>): ReactNode {
  const { address } = route.params;
  const startSession = useStartSession();
  const [verifyCode] = useVerifyCodeMutation();

  return (
    <CodeEntryScreen
      address={address}
      purpose="sign_in"
      onSubmit={(code) => verifyCode({ codeVerificationInput: { address, code } }).unwrap()}
      onSuccess={startSession}
    />
  );
}
