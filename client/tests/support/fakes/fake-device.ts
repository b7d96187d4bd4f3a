import { randomUUID } from 'node:crypto';
import NodeWebSocket from 'ws';

import type { Language } from '@kavua/common/language';
import type { DeviceServices } from '@/services/device/device-services';

import { createMemoryDocuments } from '../../../../dev/memory-documents';
import { testNow } from '../test-server';
import { createFakeConnectivity } from './fake-connectivity';
import { createFakeContacts } from './fake-contacts';
import { createFakeFiles } from './fake-files';
import { createFakeImagePicker } from './fake-image-picker';
import { FakePdfViewer } from './fake-pdf-viewer';
import { FakePicker } from './fake-picker';
import { createFakeSpeechInput } from './fake-speech-input';
import { createFakeStorage } from './fake-storage';

export type FakeDevice = ReturnType<typeof createFakeDevice>;

/** Returns a device whose actions are Jest mocks and whose clock is fixed at `testNow`. */
export function createFakeDevice() {
  return {
    secureStorage: createFakeStorage(),
    cacheStorage: createFakeStorage(),
    clock: { getTime: jest.fn(() => Date.parse(testNow)) },
    connectivity: createFakeConnectivity(),
    contacts: createFakeContacts(),
    documents: createMemoryDocuments(),
    files: createFakeFiles(),
    imagePicker: createFakeImagePicker(),
    locale: { language: 'en' as Language, applyDirection: jest.fn(async () => {}) },
    pickers: { DatePicker: FakePicker, TimePicker: FakePicker },
    speechInput: createFakeSpeechInput(),
    system: {
      openUrl: jest.fn(async () => {}),
      openSettings: jest.fn(async () => {}),
      copyText: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
    },
    PdfViewer: FakePdfViewer,
    WebSocket: NodeWebSocket as unknown as typeof WebSocket,
    createUuid: () => randomUUID(),
  } satisfies DeviceServices;
}
