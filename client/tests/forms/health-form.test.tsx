import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { common } from '@/i18n/en/common';
import type { ClientFile, FormTemplate, SignedFormPage } from '@/services/api/generated/api';
import {
  confirmDialog,
  createTestBusiness,
  pressButton,
  renderApp,
  selectTab,
  setUpTestServer,
  typeText,
} from '@/tests/support';
import { readFakeFile } from '@/tests/support/fakes/fake-files';

import { createClientFixture, dropNextResponse } from '../clients/client-file-support';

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

test('scrolls to the first unanswered question', async () => {
  await (await createClientFixture(server)).openFile('forms');
  await pressButton('Sign here');
  await pressButton('No: Do you have any allergies?');
  fireEvent(screen.getByText('Any skin condition in the treated area?'), 'layout', {
    nativeEvent: { layout: { y: 312 } },
  });

  await pressButton('Sign and save');

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 300 });
});

test('keeps the answers and the signature across a change of language', async () => {
  await (await createClientFixture(server)).openFile('forms');
  await pressButton('Sign here');
  await answerEveryQuestionNo();
  drawSignature();

  await selectTab('עברית');
  await pressButton('חתימה ושמירה');

  expect(await screen.findByText('תודה, Noa')).toBeOnTheScreen();
});

test('asks again only the question that was reworded during signing', async () => {
  const { owner, openFile } = await createClientFixture(server);
  const [firstQuestion, ...otherQuestions] = (await owner.get<FormTemplate>('/form-template'))
    .questions;
  await openFile('forms');
  await pressButton('Sign here');
  await answerEveryQuestionNo();

  const rewordedQuestion = { ...firstQuestion, text: { en: 'Do you smoke?', he: '' } };
  await owner.put('/form-template', { questions: [rewordedQuestion, ...otherQuestions] });

  expect(await screen.findByRole('button', { name: 'No: Do you smoke?' })).not.toBeSelected();
  expect(screen.getAllByRole('button', { name: /^No: /, selected: true })).toHaveLength(
    otherQuestions.length,
  );
});

test('stores an answer that was corrected after a lost response', async () => {
  const { owner, path, openFile } = await createClientFixture(server);
  await openFile('forms');
  await pressButton('Sign here');
  await answerEveryQuestionNo();
  drawSignature();
  dropNextResponse(`${path}/forms`);
  await pressButton('Sign and save');
  await screen.findByText(common.errors.timeout);

  await pressButton('Yes: Do you have any allergies?');
  await pressButton('Sign and save');
  await screen.findByText(/already saved before your change/);
  await pressButton('Sign and save');

  await screen.findByText('Thank you, Noa');
  expect((await owner.get<ClientFile>(path)).healthAlerts).toHaveLength(1);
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
  expect(version).toBe(2);
  expect(questions.at(-1)?.text.en).toBe('Do you wear contact lenses?');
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
