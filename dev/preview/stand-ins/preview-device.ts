import { randomUUID } from 'expo-crypto';

import type { DeviceServices } from '@/services/device/device-services';
import type { KeyValueStorage } from '@/services/device/storage';

import { createMemoryDocuments } from '../../memory-documents';
import type { LaunchOptions } from '../launch-options';
import { previewConnectivity } from './preview-connectivity';
import { createPreviewContacts } from './preview-contacts';
import { previewFiles } from './preview-files';
import { createPreviewImagePicker } from './preview-image-picker';
import { applyDirection } from './preview-locale';
import { PreviewPdfViewer } from './preview-pdf-viewer';
import { previewPickers } from './preview-pickers';
import { createPreviewSpeechInput } from './preview-speech-input';

const browserStorage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

export function createPreviewDevice({
  now,
  language = 'en',
  deniesPermissions,
}: LaunchOptions): DeviceServices {
  const hasPermission = !deniesPermissions;

  return {
    secureStorage: browserStorage,
    cacheStorage: browserStorage,
    clock: { getTime: () => (now ? Date.parse(now) : Date.now()) },
    connectivity: previewConnectivity,
    contacts: createPreviewContacts(hasPermission),
    documents: createMemoryDocuments(),
    files: previewFiles,
    imagePicker: createPreviewImagePicker(hasPermission),
    locale: { language, applyDirection },
    pickers: previewPickers,
    speechInput: createPreviewSpeechInput(hasPermission),
    system: {
      openUrl: async (url) => void window.open(url),
      openSettings: async () => window.alert('A phone opens its system settings here.'),
      copyText: (text) => navigator.clipboard.writeText(text),
      shareText: async (text) => window.alert(text),
    },
    PdfViewer: PreviewPdfViewer,
    WebSocket,
    createUuid: randomUUID,
  };
}
