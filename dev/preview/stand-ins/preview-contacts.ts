import type { Contacts } from '@/services/device/contacts';

export function createPreviewContacts(hasPermission: boolean): Contacts {
  return {
    requestPermission: async () => hasPermission,
    listContacts: async () => [
      { id: '1', name: 'Adi Mizrahi', phones: ['052-345-6701'] },
      { id: '2', name: 'רותם אשכנזי', phones: ['+972 54-345-6702'] },
    ],
  };
}
