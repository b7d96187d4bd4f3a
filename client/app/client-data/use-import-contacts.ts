import { useState } from 'react';

import { useSubmit } from '@/hooks';
import { useImportContactsMutation, type ImportResult } from '@/services/api/generated/api';
import type { DeviceContact } from '@/services/device/contacts';

const batchSize = 250;

interface ContactImport {
  importContacts: (contacts: DeviceContact[]) => Promise<void>;
  isImporting: boolean;
  /** From 0 to 1. */
  progress: number;
  result: ImportResult | undefined;
}

/** Imports in batches. Repeating it after a failure is safe, because known clients are skipped. */
export function useImportContacts(): ContactImport {
  const [importBatch] = useImportContactsMutation();
  const [progress, setProgress] = useState(0);
  const [result, setResult] = useState<ImportResult>();

  async function importAllBatches(contacts: DeviceContact[]): Promise<ImportResult> {
    const total: ImportResult = { addedCount: 0, skippedRows: [] };
    for (let offset = 0; offset < contacts.length; offset += batchSize) {
      setProgress(offset / contacts.length);
      const batch = contacts
        .slice(offset, offset + batchSize)
        .map(({ name, phones }) => ({ name, phones }));
      const { addedCount, skippedRows } = await importBatch({
        contactImportInput: { contacts: batch },
      }).unwrap();
      total.addedCount += addedCount;
      total.skippedRows.push(...skippedRows);
    }
    return total;
  }

  const { submit, isSubmitting } = useSubmit(importAllBatches, { onSuccess: setResult });
  return { importContacts: submit, isImporting: isSubmitting, progress, result };
}
