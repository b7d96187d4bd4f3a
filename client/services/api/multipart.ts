import type { Files, LocalFile } from '@/services/device/files';

interface FilePart {
  localFile: LocalFile;
}

/** Wraps `file` for a body field that the generated endpoints type as `Blob`. */
export function toFilePart(file: LocalFile): Blob {
  const filePart: FilePart = { localFile: file };
  return filePart as unknown as Blob;
}

function isFilePart(value: unknown): value is FilePart {
  return typeof value === 'object' && value !== null && 'localFile' in value;
}

export function hasFilePart(body: unknown): body is object {
  return typeof body === 'object' && body !== null && Object.values(body).some(isFilePart);
}

/** Encodes `body` as a form. A value that is neither a file nor a string is sent as JSON. */
export async function buildFormData(body: object, files: Files): Promise<FormData> {
  const formData = new FormData();
  for (const [fieldName, value] of Object.entries(body)) {
    if (isFilePart(value)) {
      await files.appendToForm(formData, fieldName, value.localFile);
    } else if (value !== undefined) {
      formData.append(fieldName, typeof value === 'string' ? value : JSON.stringify(value));
    }
  }
  return formData;
}
