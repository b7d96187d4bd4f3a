import { useSyncExternalStore, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Direction } from '@/services/device/locale';

export async function applyDirection(direction: Direction): Promise<void> {
  document.dir = direction;
}

function subscribeToDirection(onChange: () => void): () => void {
  const observer = new MutationObserver(onChange);
  observer.observe(document.documentElement, { attributeFilter: ['dir'] });
  return () => observer.disconnect();
}

/** Passes the document's direction to react-native-web, which resolves start and end from it. */
export function DirectionView({ children }: PropsWithChildren): ReactNode {
  const webProps = { dir: useSyncExternalStore(subscribeToDirection, () => document.dir || 'ltr') };
  return (
    <View {...webProps} style={{ flex: 1 }}>
      {children}
    </View>
  );
}
