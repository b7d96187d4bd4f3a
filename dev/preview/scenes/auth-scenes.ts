import { createUniqueEmail } from '../../test-api';
import type { Scene, SceneContext } from '../screenshots/scene';

async function requestCode({ fill, tap, t }: SceneContext): Promise<void> {
  await fill(t('auth.address'), createUniqueEmail());
  await tap(t('auth.sendCode'));
}

async function submitUnknownLogin({ fill, tap, t }: SceneContext): Promise<void> {
  await fill(t('auth.address'), createUniqueEmail());
  await fill(t('auth.password'), 'wrong-password');
  await tap(t('auth.signIn'));
}

const scenes: Scene[] = [
  { name: 'sign-in' },
  { name: 'by-code', steps: ({ tap, t }) => tap(t('auth.withCode')) },
  { name: 'wrong-password', steps: submitUnknownLogin },
  {
    name: 'submitting',
    prepare: ({ hangRequests }) => hangRequests('/auth/login'),
    steps: submitUnknownLogin,
  },
  { name: 'offline', steps: ({ goOffline }) => goOffline() },
  { name: 'sign-up', steps: ({ tap, t }) => tap(t('auth.openSignUp')) },
  {
    name: 'sign-up-invalid',
    steps: async ({ fill, tap, t }) => {
      await tap(t('auth.openSignUp'));
      await fill(t('auth.email'), 'dana@studio');
      await fill(t('auth.password'), 'short');
      await tap(t('auth.signUp'));
    },
  },
  {
    name: 'wrong-code',
    steps: async (context) => {
      await context.tap(context.t('auth.withCode'));
      await requestCode(context);
      await context.fill(context.t('auth.code'), '123456');
    },
  },
  { name: 'forgot-password', steps: ({ tap, t }) => tap(t('auth.forgotPassword')) },
  {
    name: 'reset-password',
    steps: async (context) => {
      await context.tap(context.t('auth.forgotPassword'));
      await requestCode(context);
      await context.fill(context.t('auth.code'), '123');
    },
  },
];

export const authScenes = scenes.map((scene): Scene => ({ ...scene, login: 'signedOut' }));
