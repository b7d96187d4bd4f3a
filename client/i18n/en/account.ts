export const account = {
  title: 'Account',
  language: 'Language',
  languageRestart: 'The app restarts to switch',
  verified: 'Verified',
  verification: {
    title: 'Verify your email.',
    message: 'It keeps your account yours if you forget your password.',
    action: 'Verify',
    done: 'Your email is verified',
  },
  password: {
    change: 'Change password',
    create: 'Set a password',
    createHint: 'Sign in without waiting for a code',
    current: 'Current password',
    otherDevices: 'Your other devices will be signed out.',
  },
  businesses: {
    title: 'Your businesses',
    current: 'Current',
    switch: 'Switch',
    switchTo: 'Switch to {{name}}',
    add: 'Add a business',
    addHint: 'Another branch or a salon of your own',
  },
  join: {
    title: 'Join a business',
    hint: 'Accept an invitation with a code',
    message: 'Enter the phone or email that got the invitation.',
    done: "You've joined the team",
  },
  signOut: {
    title: 'Sign out?',
    message:
      'The calendar and clients saved on this device will be cleared. They stay in your account.',
    pendingPhotos_one:
      "1 photo hasn't uploaded yet. It will only reach the client's file when you sign in on this device again.",
    pendingPhotos_other:
      "{{count}} photos haven't uploaded yet. They will only reach the client files when you sign in on this device again.",
  },
  deletion: {
    title: 'Delete account',
    message:
      "Your login is deleted and you're signed out on every device. Where you're on someone's team, your name stays on your calendar and past sales.",
    closesTitle: '{{name}} will close.',
    closesMessage: "You're its only owner. To keep it open, first make someone else an owner.",
    booking: 'The booking page and messages stop',
    team: 'Your team loses access',
    appointments_one: '1 upcoming appointment is cancelled',
    appointments_other: '{{count}} upcoming appointments are cancelled',
    appointmentsHint: "Clients aren't told. Let them know and return their deposits first.",
    clients: 'Client files are erased',
    clientsHint: 'With their notes, photos and health declarations',
    records: 'Payments and receipts stay on record',
    recordsHint: "You won't be able to open them, so export them from Reports first.",
    passwordHint: "To confirm it's you",
    codeHint: "We'll send a code to {{address}} to confirm it's you.",
    submit: 'Delete my account',
    confirmTitle: 'Delete your account?',
    confirmMessage: "This can't be undone.",
    done: 'Your account was deleted',
  },
} as const;
