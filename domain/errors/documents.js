export const documentErrors = {
  company_details_missing: [409, 'Fill in the legal name, tax ID, bank account and address of your company first.'],
  order_changed: [409, 'The agent has changed this order since you opened it. Look at it again.'],
  too_many_orders: [413, 'An export holds at most {{limit}} orders. Choose a shorter period or one agent.'],
};
