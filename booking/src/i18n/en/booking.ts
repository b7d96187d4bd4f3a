export const time = {
  title: 'When suits you?',
  anyone: 'Anyone',
  staffFor: 'Who for {{service}}',
  date: 'Date',
  unavailableDate: '{{date}}, no free times',
  week: { show: 'Week', previous: 'Previous week', next: 'Next week' },
  month: { show: 'Month', previous: 'Previous month', next: 'Next month' },
  recommended: 'Recommended',
  morning: 'Morning',
  afternoon: 'Afternoon',
  evening: 'Evening',
  chooseHint: 'Choose a time',
  dayFull: 'No free times on this day',
  allFull: 'No free times right now',
  goToDate: 'Go to {{date}}',
  nothingFits: 'Nothing fits?',
  slotTaken: 'Slot just taken. Choose another time; we’ve kept your details.',
};

export const details = {
  title: 'Your details',
  intro: 'No account or password needed.',
  rebookingTitle: 'Welcome back',
  rebookingIntro: 'Verify your phone and we’ll bring up what you had last time.',
  name: 'Full name',
  nameRequired: 'Enter a name.',
  phone: 'Mobile number',
  phoneHint: 'We’ll send a code to this number by WhatsApp or SMS.',
  phoneRequired: 'Enter your mobile number.',
  sendCode: 'Send code',
  verificationExpired:
    'It’s been a while, so please verify your phone again. We’ve kept your details.',
};

export const code = {
  title: 'Enter your code',
  intro: 'We sent it to {{phone}} by WhatsApp or SMS.',
  label: '6-digit code',
  noCode: 'Didn’t get it?',
  resend: 'Send a new code',
  resendIn: 'Send a new code in {{time}}',
  resent: 'A new code is on its way.',
  wrongNumber: 'Wrong number?',
  changeNumber: 'Change it',
};

export const review = {
  booking: { title: 'Check and book', action: 'Book appointment' },
  waitlist: { title: 'Check and join', action: 'Join the waitlist' },
  recipient: 'Who is it for?',
  editName: 'Edit name',
  someoneElse: 'Someone else',
  marketingOptIn: 'Send me offers and a birthday greeting from {{business}}',
  deposit:
    'A {{amount}} deposit secures this appointment and comes off the price. We’ll hold your time while you pay.',
  cancelWindow_zero: 'Online changes and cancellations close when the appointment starts.',
  cancelWindow_one: 'Online changes and cancellations close an hour before the appointment.',
  cancelWindow_other:
    'Online changes and cancellations close {{count}} hours before the appointment.',
  afterWindow: {
    withoutDeposit: 'After that, please call us.',
    withDeposit: 'If you cancel after that, the deposit isn’t refunded.',
  },
  alreadyBooked:
    'Your earlier booking did go through: its details are in your messages. Continue only if you’d like a second appointment.',
  blocked: { title: 'Please call us to book', message: 'We can’t take this booking online.' },
};

export const waitlist = {
  title: 'Waitlist',
  join: 'Join the waitlist',
  intro: 'Choose the days that suit you. If a time frees up, we’ll message you.',
  service: 'Service to wait for',
  from: 'From',
  to: 'Until',
  joined: {
    title: 'You’re on the waitlist',
    message: 'If a time frees up we’ll message you, and you’ll have an hour to take it.',
    action: 'See other times',
  },
};

export const form = {
  title: 'Health declaration',
  intro: 'For {{name}}. It helps us keep the treatment safe.',
  yes: 'Yes',
  no: 'No',
  details: 'Details (optional)',
  answerRequired: 'Choose Yes or No.',
  signWithFinger: 'Sign with your finger',
  signatureArea: 'Signature area',
  signatureRequired: 'Add your signature.',
  clear: 'Clear',
  typeInstead: 'Type my name instead',
  drawInstead: 'Draw my signature instead',
  typedName: 'Type your full name to sign',
  privacy: 'Only {{business}}’s staff see your answers.',
  privacyAction: 'How they are kept',
  privacyTitle: 'How your answers are kept',
  signAndBook: 'Sign and book',
  signAndSend: 'Sign and send',
  signed: {
    title: 'Your declaration is signed',
    message:
      'Thank you. If anything about your health changes, please tell us before your treatment.',
  },
};
