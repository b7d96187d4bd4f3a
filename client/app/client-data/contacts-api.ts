import { api } from '@/services/api/generated/api';
import type { DeviceContact } from '@/services/device/contacts';
import type { Environment } from '@/services/environment';

/** `contacts` holds those with a name and a phone, in name order. */
interface DeviceContacts {
  hasPermission: boolean;
  contacts: DeviceContact[];
}

// Hermes on Android builds a new collator for each `localeCompare` call.
const nameCollator = new Intl.Collator();

export const { useListDeviceContactsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listDeviceContacts: build.query<DeviceContacts, void>({
      queryFn: async (_arg, { extra }) => {
        const { contacts: addressBook } = (extra as Environment).device;
        const hasPermission = await addressBook.requestPermission();
        const contacts = (hasPermission ? await addressBook.listContacts() : [])
          .filter(({ name, phones }) => name && phones.length > 0)
          .sort((first, second) => nameCollator.compare(first.name, second.name));
        return { data: { hasPermission, contacts } };
      },
      keepUnusedDataFor: 0,
    }),
  }),
});
