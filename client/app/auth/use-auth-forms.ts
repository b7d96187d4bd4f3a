import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useAppNavigation, useSubmit, useZodForm } from '@/hooks';
import {
  useRequestCodeMutation,
  useSignInMutation,
  useSignUpMutation,
  type CodePurpose,
  type SessionGrant,
  type SignInInput,
} from '@/services/api/generated/api';
import { useAppDispatch } from '@/store/hooks';
import { startSession } from '@/store/session-slice';

import { addressSchema, signInSchema, signUpSchema } from './auth-schemas';

interface AuthForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  submit: () => Promise<void>;
  isSubmitting: boolean;
}

const codeScreens = {
  sign_in: 'VerifyCode',
  password_reset: 'ResetPassword',
  invitation: 'AcceptInvitation',
} as const;

export type CodeRequestPurpose = keyof typeof codeScreens;

export function useStartSession(): (grant: SessionGrant) => void {
  const dispatch = useAppDispatch();
  return (grant) => dispatch(startSession(grant.token));
}

export function useSendCode(purpose: CodePurpose): (address: string) => Promise<unknown> {
  const [requestCode] = useRequestCodeMutation();
  return (address) => requestCode({ codeRequestInput: { address, purpose } }).unwrap();
}

/** Returns the form that signs in, or signs up, with a password. */
export function usePasswordForm(isSignUp: boolean): AuthForm<SignInInput> {
  const form = useZodForm(isSignUp ? signUpSchema : signInSchema, { email: '', password: '' });
  const [signIn] = useSignInMutation();
  const [signUp] = useSignUpMutation();
  const { submit, isSubmitting } = useSubmit(
    (input: SignInInput) =>
      (isSignUp ? signUp({ signUpInput: input }) : signIn({ signInInput: input })).unwrap(),
    { form, errorField: isSignUp ? 'email' : 'password', onSuccess: useStartSession() },
  );
  return { form, submit: form.handleSubmit(submit), isSubmitting };
}

/** Returns the form that sends a one-time code and opens the screen that takes it. */
export function useCodeRequestForm(
  purpose: CodeRequestPurpose,
  initialAddress = '',
): AuthForm<{ address: string }> {
  const navigation = useAppNavigation();
  const form = useZodForm(addressSchema, { address: initialAddress });
  const sendCode = useSendCode(purpose);
  const { submit, isSubmitting } = useSubmit(
    async ({ address }: { address: string }) => {
      await sendCode(address);
      navigation.navigate(codeScreens[purpose], { address });
    },
    { form, errorField: 'address' },
  );
  return { form, submit: form.handleSubmit(submit), isSubmitting };
}
