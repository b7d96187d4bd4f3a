import { Contact, ContactField, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';

import type { Contacts } from '../contacts';
import { ensurePermission } from './ensure-permission';

export const nativeContacts: Contacts = {
  requestPermission: () => ensurePermission(getPermissionsAsync, requestPermissionsAsync),

  listContacts: async () => {
    const contacts = await Contact.getAllDetails([
      ContactField.FULL_NAME,
      ContactField.PHONES,
    ] as const);
    return contacts.map(({ id, fullName, phones }) => ({
      id,
      name: fullName ?? '',
      phones: phones.flatMap((phone) => phone.number ?? []),
    }));
  },
};
