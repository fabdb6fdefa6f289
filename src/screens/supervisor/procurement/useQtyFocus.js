import { useEffect, useState } from 'react';
import { createCellFocus } from '../../../utils/cellFocus';

/** Lets Enter and the arrow keys move down the QtyCells of these lines. */
export function useQtyFocus(lines) {
  const [focus] = useState(createCellFocus);
  useEffect(() => focus.setLayout({ rows: lines.map(({ productId }) => productId), columns: ['qty'] }));
  return focus;
}
