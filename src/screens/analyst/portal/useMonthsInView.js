import { useWindowDimensions } from 'react-native';
import { addMonths, monthRange } from '../../../../domain/calendar';

// Narrower than this, twelve cells would be too small to press.
const WIDTH_FOR_A_YEAR = 1220;

/** As many months as the window has room for, up to `lastMonth`. */
export function useMonthsInView(lastMonth) {
  const { width } = useWindowDimensions();
  return monthRange(addMonths(lastMonth, width >= WIDTH_FOR_A_YEAR ? -11 : -5), lastMonth);
}
