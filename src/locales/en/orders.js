export const orders = {
  states: {
    draft: 'Draft',
    submitted: 'Submitted',
    approved: 'Approved',
    rejected: 'Rejected',
    delivered: 'Delivered',
  },
  lines: 'Order lines',
  total: 'Total',
  timesPrice: '{{qty, number}} × {{price}}',
};
