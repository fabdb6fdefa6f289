import { useMemo } from 'react';
import { monthPages } from '../../../../domain/plans';
import { useViewParams } from '../../../hooks/useViewParams';
import { stockColumn } from '../../../utils/planCells';

/** What the URL asks to see: a `page` of months with its editable `columns`, a `measure`, and perhaps short SKUs only. */
export function usePlanView({ earliestMonth, firstMonth, lastMonth }) {
  const [{ from, measure, short, sku }, setParams] = useViewParams();

  return useMemo(() => {
    const pages = monthPages({ earliestMonth, firstMonth, lastMonth });
    const home = pages.find((page) => page.from === firstMonth);
    const page = pages.find((other) => other.from === from) ?? home;
    const stock = page === home ? stockColumn(firstMonth) : null;
    return {
      pages,
      home,
      page,
      lastMonth,
      stockColumn: stock,
      columns: [stock, ...page.months].filter(Boolean),
      measure: measure === 'cases' ? 'cases' : 'units',
      shortOnly: Boolean(short),
      askedSku: String(sku ?? ''),
      showPage: (start) => setParams({ from: start === firstMonth ? undefined : start }),
      showMeasure: (chosen) => setParams({ measure: chosen === 'cases' ? chosen : undefined }),
      showShortOnly: (only) => setParams({ short: only ? 'yes' : undefined }),
    };
  }, [earliestMonth, firstMonth, lastMonth, from, measure, short, sku, setParams]);
}
