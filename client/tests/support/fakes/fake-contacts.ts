import type { Contacts } from '@/services/device/contacts';

export function createFakeContacts(): jest.Mocked<Contacts> {
  return {
    requestPermission: jest.fn().mockResolvedValue(true),
    listContacts: jest.fn().mockResolvedValue([]),
  };
}
