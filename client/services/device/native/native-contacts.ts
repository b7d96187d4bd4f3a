import { Contact, ContactField, requestPermissionsAsync } from 'expo-contacts';

import type { Contacts } from '../contacts';

export const nativeContacts: Contacts = {
  requestPermission: async () => (await requestPermissionsAsync()).granted,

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
