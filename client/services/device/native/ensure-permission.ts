import type { PermissionResponse } from 'expo';

type PermissionCall = () => Promise<Pick<PermissionResponse, 'granted' | 'canAskAgain'>>;

/**
 * Resolves to whether a permission is granted, and requests it only if the system can prompt.
 * On Android even a request without a prompt pauses the app, which cancels a held touch and
 * refetches every query.
 */
export async function ensurePermission(
  getPermission: PermissionCall,
  requestPermission: PermissionCall,
): Promise<boolean> {
  const { granted, canAskAgain } = await getPermission();
  return granted || (canAskAgain && (await requestPermission()).granted);
}
