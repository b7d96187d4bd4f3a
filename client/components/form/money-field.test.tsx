import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { MoneyField, Text } from '@/components';
import { renderComponent, typeText } from '@/tests/support';

function PriceForm() {
  const [agorot, setAgorot] = useState<number | null>(1250);
  return (
    <>
      <MoneyField label="Price" value={agorot} onChange={setAgorot} />
      <Text testID="agorot">{String(agorot)}</Text>
    </>
  );
}

test.each([
  ['19.99', '1999'],
  ['1,5', '150'],
  ['12.', '1200'],
  ['0', '0'],
  ['', 'null'],
])('reads "%s" as %s agorot and keeps its spelling', async (text, expectedAgorot) => {
  await renderComponent(<PriceForm />);

  await typeText('Price', text);

  expect(screen.getByTestId('agorot')).toHaveTextContent(expectedAgorot);
  expect(screen.getByLabelText('Price')).toHaveDisplayValue(text);
});

test.each(['-5', '1.234', '1,200', 'abc'])('ignores "%s"', async (text) => {
  await renderComponent(<PriceForm />);

  await typeText('Price', text);

  expect(screen.getByLabelText('Price')).toHaveDisplayValue('12.50');
});
