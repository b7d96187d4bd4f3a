import { isolateLeftToRight } from './language';

const wholeFormat = new Intl.NumberFormat('en');
const fractionFormat = new Intl.NumberFormat('en', { minimumFractionDigits: 2 });

/** Formats agorot as `₪1,840` or `₪12.50`. A negative amount keeps its sign in front in Hebrew. */
export function formatMoney(agorot: number): string {
  const numberFormat = agorot % 100 === 0 ? wholeFormat : fractionFormat;
  const amount = `₪${numberFormat.format(Math.abs(agorot) / 100)}`;
  return agorot < 0 ? isolateLeftToRight(`−${amount}`) : amount;
}
