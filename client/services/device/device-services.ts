import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { Contacts } from './contacts';
import type { DateTimePickers } from './date-time-pickers';
import type { Documents } from './documents';
import type { Files } from './files';
import type { ImagePicker } from './image-picker';
import type { Locale } from './locale';
import type { PdfViewer } from './pdf-viewer';
import type { SpeechInput } from './speech-input';
import type { KeyValueStorage } from './storage';
import type { System } from './system';

/** Everything that the app needs from the device. Components read it with `useDevice`. */
export interface DeviceServices {
  secureStorage: KeyValueStorage;
  cacheStorage: KeyValueStorage;
  clock: Clock;
  connectivity: Connectivity;
  contacts: Contacts;
  documents: Documents;
  files: Files;
  imagePicker: ImagePicker;
  locale: Locale;
  pickers: DateTimePickers;
  speechInput: SpeechInput;
  system: System;
  PdfViewer: PdfViewer;
  WebSocket: typeof WebSocket;
  createUuid: () => string;
}
