import type { Scene, SceneContext } from '../screenshots/scene';

const route = { name: 'Assistant' } as const;

async function askQuestion({ fill, tap, t }: SceneContext, question: string): Promise<void> {
  await fill(t('assistant.question'), question);
  await tap(t('assistant.send'));
}

async function holdMicrophone({ page, t, waitUntilIdle }: SceneContext): Promise<void> {
  await page.getByRole('button', { name: t('assistant.holdToTalk') }).hover();
  await page.mouse.down();
  await waitUntilIdle();
}

async function speakQuestion(context: SceneContext): Promise<void> {
  await holdMicrophone(context);
  await context.page.mouse.up();
}

export const assistantScenes: Scene[] = [
  { name: 'welcome', route },
  { name: 'listening', route, steps: holdMicrophone },
  { name: 'answer', route, steps: speakQuestion },
  { name: 'microphone-denied', route, deniesPermissions: true, steps: speakQuestion },
  {
    name: 'no-match',
    route,
    steps: (context) =>
      askQuestion(context, context.language === 'he' ? 'מה מזג האוויר?' : 'Will it rain?'),
  },
  {
    name: 'no-access',
    login: 'reception',
    route,
    steps: (context) => askQuestion(context, context.t('reports.title')),
  },
];
