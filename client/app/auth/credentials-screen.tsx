import { useRoute } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Column,
  FormPasswordField,
  FormTextField,
  Row,
  Screen,
  ScreenIntro,
  SegmentedControl,
  Text,
} from '@/components';
import { useAppNavigation } from '@/hooks';

import { AddressField, emailInputProps } from './address-field';
import { useCodeRequestForm, usePasswordForm } from './use-auth-forms';
import { WelcomeCard } from './welcome-card';

/** Sign in and Sign up, each by password or by one-time code. */
export function CredentialsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isSignUp = useRoute().name === 'SignUp';
  const [method, setMethod] = useState<'password' | 'code'>('password');
  const passwordForm = usePasswordForm(isSignUp);
  const codeForm = useCodeRequestForm('sign_in');
  const { control, getValues, setFocus } = passwordForm.form;
  const activeForm = method === 'password' ? passwordForm : codeForm;
  const passwordLabel = t(isSignUp ? 'auth.signUp' : 'auth.signIn');

  function selectMethod(selectedMethod: typeof method): void {
    if (!codeForm.form.getValues('address')) codeForm.form.setValue('address', getValues('email'));
    setMethod(selectedMethod);
  }

  const footer = (
    <>
      <Button
        label={method === 'password' ? passwordLabel : t('auth.sendCode')}
        requiresConnection
        isLoading={activeForm.isSubmitting}
        onPress={activeForm.submit}
      />
      {!isSignUp && (
        <Row canWrap justify="center" gap={6}>
          <Text color="textSecondary">{t('auth.newHere')}</Text>
          <Button
            variant="link"
            isSmall
            label={t('auth.openSignUp')}
            onPress={() => navigation.navigate('SignUp')}
          />
        </Row>
      )}
    </>
  );

  return (
    <Screen header={isSignUp ? 'back' : 'none'} isCard footer={footer}>
      {isSignUp ? (
        <ScreenIntro title={t('auth.signUpTitle')} message={t('auth.signUpMessage')} />
      ) : (
        <WelcomeCard />
      )}
      <SegmentedControl
        value={method}
        onChange={selectMethod}
        options={
          [
            { value: 'password', label: t('auth.withPassword') },
            { value: 'code', label: t('auth.withCode') },
          ] as const
        }
      />
      {method === 'password' ? (
        <>
          <FormTextField
            {...emailInputProps}
            control={control}
            name="email"
            label={t(isSignUp ? 'auth.email' : 'auth.address')}
            textContentType="username"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('password')}
          />
          <FormPasswordField
            control={control}
            name="password"
            label={t('auth.password')}
            hint={isSignUp ? t('auth.passwordHint') : undefined}
            autoComplete={isSignUp ? 'new-password' : 'current-password'}
            returnKeyType="go"
            onSubmitEditing={() => passwordForm.submit()}
          />
          {!isSignUp && (
            <Column align="flex-end">
              <Button
                variant="link"
                isSmall
                label={t('auth.forgotPassword')}
                onPress={() =>
                  navigation.navigate('ForgotPassword', { address: getValues('email') })
                }
              />
            </Column>
          )}
        </>
      ) : (
        <>
          <AddressField control={codeForm.form.control} onSubmit={codeForm.submit} />
          <Banner icon="user-plus" message={t('auth.invitationHint')} />
        </>
      )}
    </Screen>
  );
}
