import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { FormTemplate, SignedFormPage } from '@/services/api/generated/api';
import {
  confirmDialog,
  createTestBusiness,
  pressButton,
  renderApp,
  setUpTestServer,
  typeText,
} from '@/tests/support';
import { readFakeFile } from '@/tests/support/fakes/fake-files';

import { createClientFixture } from '../clients/client-file-support';

const server = setUpTestServer();

async function answerEveryQuestionNo() {
  const buttons = await screen.findAllByRole('button', { name: /^No: / });
  buttons.forEach((button) => fireEvent.press(button));
}

function drawSignature() {
  act(() =>
    fireGestureHandler(getByGestureTestId('signature'), [
      { state: State.BEGAN, x: 10, y: 80 },
      { state: State.ACTIVE, x: 60, y: 20 },
      { x: 120, y: 90 },
    ]),
  );
}

test("stores a form signed with a finger on the salon's device", async () => {
  const { owner, path, openFile } = await createClientFixture(server);
  await openFile('forms');

  await pressButton('Sign here');
  await answerEveryQuestionNo();
  await pressButton('Yes: Do you have any allergies?');
  await typeText('Details: Do you have any allergies?', 'PPD');
  drawSignature();
  await pressButton('Sign and save');
  await pressButton('Done');

  expect(await screen.findByText('Yes: PPD')).toBeOnTheScreen();
  expect((await owner.get<SignedFormPage>(`${path}/forms`)).forms[0].signatureKey).toBeDefined();
});

test('accepts a typed name instead of a drawing', async () => {
  await (await createClientFixture(server)).openFile('forms');

  await pressButton('Sign here');
  await answerEveryQuestionNo();
  await pressButton('Type my name instead');
  await typeText('Full name as your signature', 'Noa Cohen');
  await pressButton('Sign and save');

  expect(await screen.findByText('Thank you, Noa')).toBeOnTheScreen();
});

test('points out a missing signature', async () => {
  await (await createClientFixture(server)).openFile('forms');

  await pressButton('Sign here');
  await answerEveryQuestionNo();
  await pressButton('Sign and save');

  expect(await screen.findByText('Add your signature')).toBeOnTheScreen();
});

test("shows the form in the client's language", async () => {
  await (await createClientFixture(server, { language: 'he' })).openFile('forms');

  await pressButton('Sign here');

  expect(await screen.findByText('האם יש בעיית עור באזור הטיפול?')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'חתימה ושמירה' })).toBeOnTheScreen();
});

test('sends the link from the sheet of an appointment that lacks the form', async () => {
  const { owner, client, bookToday } = await createClientFixture(server);
  const { id: appointmentId } = await bookToday({ requiresHealthForm: true });
  await renderApp({
    server,
    user: owner,
    route: { name: 'AppointmentSheet', params: { appointmentId } },
  });

  await pressButton('Send link');
  await screen.findByText('The link is on its way');

  const message = await server.waitForMessage(({ type }) => type === 'form_request');
  expect(message.to).toBe(client.phone);
});

test('opens and shares the signed PDF', async () => {
  const { signAllergyForm, openFile } = await createClientFixture(server);
  await signAllergyForm();
  const { device } = await openFile('forms');

  await pressButton(/Health declaration/);
  await screen.findByTestId('pdf-viewer');
  await pressButton('Share PDF');

  await waitFor(() => expect(device.files.shareFile).toHaveBeenCalled());
  expect(readFakeFile(device.files.shareFile.mock.calls[0][0]).toString()).toMatch(/^%PDF-/);
});

test('saves an added question as a new version', async () => {
  const owner = await createTestBusiness(server);
  await renderApp({ server, user: owner, route: { name: 'FormQuestions' } });

  await pressButton('Add a question');
  await typeText('Question in English', 'Do you wear contact lenses?');
  await pressButton('Done');
  await pressButton('Save');
  await confirmDialog('Save');
  await screen.findByText('Saved');

  const { version, questions } = await owner.get<FormTemplate>('/form-template');
  expect([version, questions.at(-1)?.text.en]).toEqual([2, 'Do you wear contact lenses?']);
});

test('requires a question in at least one language', async () => {
  await renderApp({
    server,
    user: await createTestBusiness(server),
    route: { name: 'FormQuestions' },
  });

  await pressButton('Add a question');
  await pressButton('Done');

  expect(await screen.findAllByText('Fill this in')).toHaveLength(2);
});
