import { lineWarnings, orderNumber } from '../../../../domain/approvals';
import { formatMoney, joinFacts } from '../../../utils/format';

export const numberAndAgent = ({ number, agent }) => joinFacts(number && orderNumber(number), agent);

/** A line's warnings as sentences. */
export function lineNote(t, line, currency) {
  const { cataloguePrice, stock, promised } = line;
  const texts = {
    price: cataloguePrice === null ? 'noPrice' : 'price',
    stock: promised > 0 ? 'promisedStock' : 'stock',
    archivedProduct: 'archivedProduct',
  };
  const figures = { price: formatMoney(cataloguePrice, currency), stock, promised };
  return lineWarnings(line)
    .map((kind) => t(`approvals.lineNotes.${texts[kind]}`, figures))
    .join(' ');
}
