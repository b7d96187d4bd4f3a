import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `onBack` is given, Android's back button calls it instead of navigating. */
export function useAndroidBack(onBack?: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android' || !onBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
