import { fireEvent, screen } from '@testing-library/react-native';

import {
  confirmDialog,
  createTestBusiness,
  pickTime,
  pressButton,
  renderApp,
  selectTab,
  setUpTestServer,
  toggleSwitch,
  typeText,
} from '@/tests/support';

const server = setUpTestServer();

async function openReminderTemplate({ isTablet = false } = {}): Promise<void> {
  await renderApp({
    server,
    user: await createTestBusiness(server),
    isTablet,
    route: { name: 'MessageTemplates' },
  });
  await pressButton('Reminder');
}

test('saves the reminder lead time, the birthday greeting and quiet hours', async () => {
  const owner = await createTestBusiness(server);
  await renderApp({ server, user: owner, route: { name: 'MessageSettings' } });

  await pressButton('Send the reminder');
  await pressButton('48 hours before');
  await toggleSwitch('Birthday greeting');
  await toggleSwitch('Quiet hours');
  await pickTime('From', '22:00');
  await pressButton('Save');

  await screen.findByText('Saved');
  expect(await owner.get('/message-settings')).toEqual({
    reminderHours: 48,
    birthdayOn: false,
    quietHours: { startMinute: 22 * 60, endMinute: 8 * 60 },
  });
});

test('previews a template with its SMS count', async () => {
  await openReminderTemplate();

  await typeText('Message', 'See you at {time}, {name}! {link}');

  expect(await screen.findByText(/^See you at 10:30, Noa! .http/)).toBeOnTheScreen();
  expect(screen.getByText('One WhatsApp message, or 1 SMS')).toBeOnTheScreen();
});

test('inserts a placeholder at the cursor', async () => {
  await openReminderTemplate();
  await typeText('Message', 'Hi ! {link}');
  fireEvent(screen.getByLabelText('Message'), 'selectionChange', {
    nativeEvent: { selection: { start: 3, end: 3 } },
  });

  await pressButton('Insert name');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hi {name}! {link}');
});

test('names an unknown placeholder', async () => {
  await openReminderTemplate();

  await typeText('Message', 'Hi {nickname} {link}');

  expect(await screen.findByText(/^\{nickname\} isn’t a detail we can fill in/)).toBeOnTheScreen();
});

test('marks a saved template as edited', async () => {
  await openReminderTemplate();

  await typeText('Message', 'See you soon: {link}');
  await pressButton('Save');

  expect(await screen.findByText('Edited')).toBeOnTheScreen();
});

test('resets a template to its default', async () => {
  await openReminderTemplate();
  await typeText('Message', 'See you soon: {link}');

  await pressButton('Reset to default');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue(/^Hi \{name\}, a reminder from/);
});

test('keeps a saved template open beside the list on a tablet', async () => {
  await openReminderTemplate({ isTablet: true });

  await typeText('Message', 'See you soon: {link}');
  await pressButton('Save');

  expect(await screen.findByText('Edited')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('See you soon: {link}');
});

test('asks before a change of language discards a template on a tablet', async () => {
  await openReminderTemplate({ isTablet: true });
  await typeText('Message', 'See you soon: {link}');

  await selectTab('עברית');
  await confirmDialog('Discard');

  expect(await screen.findByText('Templates open here')).toBeOnTheScreen();
});
