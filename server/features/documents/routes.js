import { toMinor } from '../../../domain/money.js';
import { nothing } from '../../../domain/schemas/common.js';
import { orderDocument } from '../orders/service.js';
import { previewDocument } from './service.js';

function preview(ctx) {
  const price = (amount) => toMinor(amount, ctx.actor.org.currency);
  const order = {
    outlet: 'Name of the outlet',
    address: 'Address of the outlet',
    agent: 'Name of the agent',
    submittedAt: ctx.now,
  };
  const lines = [
    { sku: 'SKU-1', name: 'First product', qty: 24, unitsPerCase: 12, price: price(2) },
    { sku: 'SKU-2', name: 'Second product', qty: 6, unitsPerCase: 6, price: price(15) },
  ];
  return previewDocument(ctx, orderDocument(ctx, { ...order, number: 'Preview', lines }));
}

export const endpoints = [
  { route: 'GET /documents/preview', permission: 'editCompany', schema: nothing, transaction: false, handle: preview },
];
