export const appointment = {
  booked: {
    title: 'You’re booked',
    message: 'See you soon, {{name}}. We’re sending the details to your phone.',
  },
  moved: { title: 'Your appointment is moved', message: 'See you at the new time, {{name}}.' },
  confirmed: { title: 'Thanks for confirming', message: 'We’re expecting you, {{name}}.' },
  upcoming: {
    title: 'Your appointment',
    message: 'We’re looking forward to seeing you, {{name}}.',
  },
  confirmArrival: 'I’ll be there',
  addToCalendar: 'Add to calendar',
  reschedule: 'Reschedule',
  cancel: 'Cancel',
  bookAgain: 'Book a new appointment',
  beforeDeadline: {
    withoutDeposit: 'You can reschedule or cancel here until {{deadline}}.',
    withDeposit: 'Cancel by {{deadline}} and the deposit is refunded.',
  },
  afterDeadline: {
    withoutDeposit:
      'Need to reschedule or cancel? It’s too close to the appointment to do that online, so please call us.',
    withDeposit:
      'Need to reschedule or cancel? It’s too close to the appointment to do that online, so please call us. A paid deposit isn’t refunded for a late cancellation.',
  },
  ended: {
    client: { title: 'Your appointment is cancelled', message: 'We hope to see you another time.' },
    business: {
      title: 'We had to cancel this appointment',
      message: 'We’re sorry about that. You’re welcome to choose another time.',
    },
    hold_expired: {
      title: 'Your hold has ended',
      message:
        'The deposit wasn’t confirmed in time, so the appointment was released. If you did pay, please call us.',
    },
    no_show: { title: 'We missed you', message: 'You’re welcome to choose another time.' },
    past: { title: 'This appointment has passed', message: 'We’d love to see you again.' },
  },
};

export const cancellation = {
  title: 'Cancel this appointment?',
  message: 'Your time on {{time}} will be offered to others.',
  deposit: {
    paid: 'The business will refund your {{amount}} deposit.',
    requested: 'If you’ve already sent the {{amount}} deposit, call the business about a refund.',
  },
  action: 'Cancel appointment',
  dismiss: 'Keep appointment',
};

export const reschedule = {
  title: 'Choose a new time',
  intro: 'You’re booked for {{time}}. That stays yours until you move it.',
  action: 'Move to {{time}}',
};

export const deposit = {
  title: 'Pay the {{amount}} deposit',
  countdown: 'We’re holding your time for',
  label: 'Deposit',
  dueNow: 'Deposit now',
  dueLater: 'At your visit',
  open: 'Open',
  copy: 'Copy',
  copied: 'Copied',
  arrange: 'Arrange it with us',
  arrangeHint: 'Cash or another way',
  claim: 'I’ve paid',
  claimed: {
    title: 'We’re checking your payment',
    message:
      'Your time is held until {{deadline}}. This page will show when the deposit is confirmed.',
  },
  statuses: {
    paid: 'Paid, and comes off the price',
    refund_due: 'The business will refund it',
    refunded: 'Refunded',
    forfeited: 'Not refunded after a late cancellation or a no-show',
  },
};

export const offer = {
  countdown: 'This offer ends in',
  accept: 'Book this time',
  decline: 'No, thanks',
  viewAppointment: 'View my appointment',
  pending: {
    title: 'A time just opened up',
    message: 'You’re next on the waitlist. It’s yours once you book it.',
  },
  accepted: { title: 'You took this offer', message: 'Your appointment has all the details.' },
  declined: {
    title: 'Thanks for letting us know',
    message: 'You keep your place on the waitlist for the days you chose.',
  },
  expired: {
    title: 'This offer has ended',
    message: 'You keep your place on the waitlist for the days you chose.',
  },
  withdrawn: {
    title: 'This time is no longer free',
    message: 'Sorry about that. You’re welcome to look for another time.',
  },
};

export const optOut = {
  title: 'Stop marketing messages?',
  doneTitle: 'You’re unsubscribed',
  message:
    'You won’t get offers or greetings from {{business}}. Messages about your appointments will still arrive.',
  action: 'Unsubscribe',
};

export const receipt = {
  titles: {
    receipt: 'Receipt {{number}}',
    refund_receipt: 'Refund receipt {{number}}',
    tax_invoice_receipt: 'Tax invoice-receipt {{number}}',
    credit_note: 'Credit note {{number}}',
  },
  methods: {
    cash: 'Cash',
    bit: 'Bit',
    paybox: 'PayBox',
    transfer: 'Bank transfer',
    card_terminal: 'Card',
    deposit_credit: 'Deposit paid earlier',
  },
  quantity: 'Quantity: {{quantity}}',
  discount: 'Discount',
  received: 'Paid',
  refunded: 'Refunded',
  vat: 'Includes {{amount}} VAT at {{percent}}%',
  voided: 'This document was voided.',
  download: 'Download PDF',
};
