import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { DeviceServices } from '../device-services';
import { nativeConnectivity } from './native-connectivity';
import { nativeContacts } from './native-contacts';
import { nativeDocuments } from './native-documents';
import { nativeFiles } from './native-files';
import { nativeImagePicker } from './native-image-picker';
import { nativeLocale } from './native-locale';
import { NativePdfViewer } from './native-pdf-viewer';
import { nativePickers } from './native-pickers';
import { nativeSecureStorage } from './native-secure-storage';
import { nativeSpeechInput } from './native-speech-input';
import { nativeSystem } from './native-system';

export const nativeDevice: DeviceServices = {
  secureStorage: nativeSecureStorage,
  cacheStorage: AsyncStorage,
  clock: { getTime: Date.now },
  connectivity: nativeConnectivity,
  contacts: nativeContacts,
  documents: nativeDocuments,
  files: nativeFiles,
  imagePicker: nativeImagePicker,
  locale: nativeLocale,
  pickers: nativePickers,
  speechInput: nativeSpeechInput,
  system: nativeSystem,
  PdfViewer: NativePdfViewer,
  WebSocket,
  createUuid: randomUUID,
};
