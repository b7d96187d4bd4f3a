import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { renderComponent } from '@/tests/support';

import { SegmentedControl } from './segmented-control';

const options = [
  { value: 'history', label: 'History' },
  { value: 'forms', label: 'Forms' },
];

test('scrolls the selected segment to the center', async () => {
  await renderComponent(<SegmentedControl options={options} value="forms" onChange={jest.fn()} />);
  const scrollView = screen.UNSAFE_getByType(ScrollView);

  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { width: 200 } } });
  fireEvent(screen.getByRole('tab', { name: 'Forms' }), 'layout', {
    nativeEvent: { layout: { x: 240, width: 80 } },
  });

  expect(scrollView.instance.scrollTo).toHaveBeenLastCalledWith({ x: 180 });
});
