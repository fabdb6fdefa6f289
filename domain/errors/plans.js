export const planErrors = {
  plan_month: [400, '{{month}} cannot be planned. Plans run from {{from}} to {{to}}.'],
  plan_repeated: [400, '{{sku}} is given two different figures for {{month}}.'],
  plan_sku: [404, 'No product has the SKU {{sku}}.'],
  plan_conflict: [409, 'Nothing was saved, because {{by}} has changed {{sku}} for {{month}} since you last saw it.'],
};
