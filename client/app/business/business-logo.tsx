import { Image } from 'expo-image';
import type { ReactNode } from 'react';

import { Avatar } from '@/components';
import { useBusiness } from '@/hooks';
import { useEnvironment } from '@/services/environment';

/** The business's logo, or its initials if it has none. */
export function BusinessLogo({ size }: { size: number }): ReactNode {
  const { logoPath, profile } = useBusiness();
  const { serverUrl } = useEnvironment();

  if (!logoPath) return <Avatar name={profile.name} tone="success" size={size} />;
  return (
    <Image
      source={serverUrl + logoPath}
      style={{ width: size, height: size, borderRadius: size / 2 }}
    />
  );
}
