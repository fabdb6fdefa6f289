import { approveOrders, deliverOrders } from '../orders/service.js';

// Jobs, since a thousand long orders would hold up other requests. Each is still one transaction.

export const approveMany = (ctx, input) => ctx.db.write(() => approveOrders(ctx, input));

export const deliverMany = (ctx, input) => ctx.db.write(() => deliverOrders(ctx, input));
