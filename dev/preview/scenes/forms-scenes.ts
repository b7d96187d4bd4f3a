import type { Scene, SceneContext } from '../screenshots/scene';
import { openDemoClient, openNewClientFile } from './client-routes';

const signaturePointCount = 40;

async function drawSignature({ page, t }: SceneContext): Promise<void> {
  const pad = page.getByRole('img', { name: t('forms.sign.pad') });
  const { x, y } = await pad.evaluate((element) => {
    element.scrollIntoView({ block: 'center' });
    return element.getBoundingClientRect().toJSON();
  });
  await page.mouse.move(x + 40, y + 105);
  await page.mouse.down();
  for (let index = 1; index < signaturePointCount; index++) {
    const angle = index * 0.6;
    await page.mouse.move(x + 40 + index * 5 + 18 * Math.sin(angle), y + 75 + 30 * Math.cos(angle));
  }
  await page.mouse.up();
}

async function signForm(context: SceneContext): Promise<void> {
  const { page, tap, t } = context;
  await tap(t('forms.signHere'));
  for (const button of await page.getByRole('button', { name: `${t('forms.no')}: ` }).all()) {
    await button.click();
  }
  await drawSignature(context);
  await tap(t('forms.sign.submit'));
}

async function openSignedPdf({ tap, waitForPdf, t }: SceneContext): Promise<void> {
  await tap(t('forms.title'));
  await waitForPdf();
}

export const formsScenes: Scene[] = [
  { ...openDemoClient('ClientFile', 'forms'), name: 'list' },
  { ...openNewClientFile('forms'), name: 'empty' },
  {
    ...openDemoClient('SignForm'),
    name: 'unanswered',
    steps: ({ tap, t }) => tap(t('forms.sign.submit')),
  },
  {
    ...openDemoClient('SignForm'),
    name: 'other-language',
    steps: ({ tap, t, language }) =>
      tap(t(language === 'he' ? 'common.languages.en' : 'common.languages.he')),
  },
  { ...openDemoClient('SignForm'), name: 'signature', steps: drawSignature },
  { ...openNewClientFile('forms'), name: 'signed', steps: signForm },
  {
    ...openDemoClient('SignForm'),
    name: 'typed-name',
    steps: ({ tap, t }) => tap(t('forms.sign.typeInstead')),
  },
  {
    ...openDemoClient('ClientFile', 'forms'),
    name: 'pdf',
    steps: openSignedPdf,
  },
  { name: 'questions', route: { name: 'FormQuestions' } },
  {
    name: 'new-question',
    route: { name: 'FormQuestions' },
    steps: ({ tap, t }) => tap(t('forms.editor.add')),
  },
];
