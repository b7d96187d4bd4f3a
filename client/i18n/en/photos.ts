export const photos = {
  kinds: {
    before: 'Before',
    after: 'After',
  },
  photoOf: {
    before: 'Before photo',
    after: 'After photo',
  },
  addKind: {
    before: 'Add before',
    after: 'Add after',
  },
  add: 'Add a photo',
  camera: 'Take a photo',
  gallery: 'Choose from gallery',
  empty: 'No photos yet',
  emptyHint: 'Take a before and an after to compare results.',
  denied: {
    title: 'The camera is turned off for Kavua',
    message: 'Allow camera access in Settings to take before and after photos.',
  },
  states: {
    waiting: 'Waiting',
    uploading: 'Uploading',
    retrying: 'Will retry',
    rejected: 'Not uploaded',
  },
  pending: {
    message: 'It is kept on this device and uploads by itself.',
    retry: 'Try again now',
    move: 'Move to another client',
    rejected_one: "A photo couldn't be uploaded.",
    rejected_other: "{{count}} photos couldn't be uploaded.",
    review: 'Review',
  },
  compare: {
    title: 'Before and after',
    slider: 'Slider',
    both: 'Both photos',
    divider: 'Comparison divider',
  },
  delete: {
    action: 'Delete photo',
    before: 'Delete the before photo',
    after: 'Delete the after photo',
    title: 'Delete this photo?',
    message: "It can't be restored.",
    done: 'Photo deleted',
  },
} as const;
