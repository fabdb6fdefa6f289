import { groupBy } from '../../../domain/lists.js';
import { suggestedQty, supplierKey } from '../../../domain/procurement.js';
import { listStock } from '../stock/service.js';
import * as queries from './queries.js';

/** What to buy, as one entry for each supplier. Each line has its `suggestedQty` and the figures behind it. */
export function suggestPurchases(ctx) {
  const { db, actor } = ctx;
  const onOrder = new Map(queries.listOnOrder(db, actor.orgId));
  const lines = listStock(ctx)
    .map((stock) => ({ ...stock, onOrder: onOrder.get(stock.productId) ?? 0 }))
    .map((stock) => ({ ...stock, suggestedQty: suggestedQty(stock) }))
    .filter((line) => line.suggestedQty > 0)
    .map((line) => ({ ...line, ...queries.findSource(db, { orgId: actor.orgId, productId: line.productId }) }));

  const groups = [...groupBy(lines, supplierKey).values()];
  return { suppliers: groups.map((own) => ({ linkId: own[0].linkId, supplierName: own[0].supplierName, lines: own })) };
}
