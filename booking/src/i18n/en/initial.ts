// The texts of the first load.

export const common = {
  accessibility: 'Accessibility',
  address: 'Address',
  back: 'Back',
  call: 'Call',
  callBusiness: 'Call us',
  callPhone: 'Call {{phone}}',
  close: 'Close',
  continue: 'Continue',
  dateAtTime: '{{date}} at {{time}}',
  directions: 'Directions',
  languageName: 'English',
  loadFailed: 'We couldn’t load this',
  loading: 'Loading',
  offline: 'You’re offline',
  poweredBy: 'Booking by Kavua',
  privacy: 'Privacy',
  progress: 'Booking progress',
  retry: 'Try again',
  total: 'Total',
  withStaff: 'with {{name}}',
  errors: {
    offline: 'You’re offline. Check your connection and try again.',
    timeout: 'This is taking too long. Please try again.',
    unexpected: 'Something went wrong. Please try again.',
  },
  not_found: {
    title: 'We can’t find this page',
    message: 'Check that the link is complete, or ask the business for a new one.',
  },
  link_expired: {
    title: 'This link has expired',
    message:
      'Links stop working after a while, to protect your details. Ask the business for a new one.',
  },
};

export const services = {
  category: 'Category',
  chooseHint: 'Select your services',
  chooseTime: 'Choose a time',
  closed: 'Closed',
  closedNow: 'Closed now · book online any time',
  deposit: '{{amount}} deposit',
  fromPrice: 'from {{price}}',
  limit: 'You can book up to {{limit}} services in one visit.',
  openUntil: 'Open today until {{time}}',
  openingHours: 'Opening hours',
  otherCategory: 'Other',
  removed: 'A service that you chose is no longer available online.',
  services: 'Services',
  visitUs: 'Visit us',
  weekdays: ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'],
  yourVisit: 'Your visit',
  empty: {
    title: 'Online booking isn’t open yet',
    message: 'Give us a call and we’ll find you a time.',
  },
  rebooking: {
    prompt: 'Been here before? Find my usual',
    welcome: 'Welcome back, {{name}}',
    action: 'Book the same again',
    noHistory:
      'Your phone is verified. There’s no earlier visit to repeat, so choose a service below.',
  },
};
