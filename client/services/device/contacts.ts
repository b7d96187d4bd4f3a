export interface DeviceContact {
  id: string;
  name: string;
  phones: string[];
}

export interface Contacts {
  /** Prompts if the user has not decided yet. Resolves to whether access is granted. */
  requestPermission: () => Promise<boolean>;
  listContacts: () => Promise<DeviceContact[]>;
}
