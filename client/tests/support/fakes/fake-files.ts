import axios from 'axios';
import { Blob as NodeBlob } from 'node:buffer';

import type { Files, LocalFile } from '@/services/device/files';

/** Returns a file whose content is held in a data URI. */
export function createFakeFile(
  content: Buffer | string,
  target: Omit<LocalFile, 'uri'>,
): LocalFile {
  return {
    ...target,
    uri: `data:${target.mimeType};base64,${Buffer.from(content).toString('base64')}`,
  };
}

export function readFakeFile(file: LocalFile): Buffer {
  return Buffer.from(file.uri.split(',')[1], 'base64');
}

export function createFakeFiles(): jest.Mocked<Files> {
  return {
    pickDocument: jest.fn().mockResolvedValue(null),
    shareFile: jest.fn().mockResolvedValue(undefined),
    deleteDownloads: jest.fn(),
    downloadFile: jest.fn(async ({ uri, headers }, target) => {
      const response = await axios.get<Buffer>(uri, { headers, responseType: 'arraybuffer' });
      return createFakeFile(response.data, target);
    }),
    appendToForm: jest.fn(async (formData, fieldName, file) => {
      const blob = new NodeBlob([readFakeFile(file)], { type: file.mimeType });
      formData.set(fieldName, blob as Blob, file.name);
    }),
  };
}
