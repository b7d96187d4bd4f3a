import type { ReactNode } from 'react';

import type { ScreenProps } from '@/navigation/param-lists';

import { ClientFile } from './client-file';

export function ClientFileScreen({ navigation, route }: ScreenProps<'ClientFile'>): ReactNode {
  const { clientId, tab } = route.params;
  return (
    <ClientFile
      key={`${clientId}/${tab}`}
      clientId={clientId}
      initialTab={tab}
      onClose={navigation.goBack}
    />
  );
}
