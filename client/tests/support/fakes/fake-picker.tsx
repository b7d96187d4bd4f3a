import { View } from 'react-native';

/** `pickDate` and `pickTime` fire a `confirm` event here, which bubbles to the `onConfirm` prop. */
export function FakePicker() {
  return <View testID="fake-picker" />;
}
