export const fieldWorkErrors = {
  offsite_reason_needed: [400, 'The check-in was {{distance}} m from the outlet. Above {{limit}} m, give a reason.'],
  no_gps_reason_needed: [400, 'The check-in has no position. Give a reason.'],
  total_too_large: [400, 'The total is too large. Check the prices and quantities.'],
  image_unreadable: [400, 'That file is not a JPEG, PNG or WebP picture, or it is damaged.'],
  visit_in_progress: [409, 'Another visit is still in progress. Check out of it first.'],
  visit_locked: [409, 'This visit has begun, so it cannot go back or move to another outlet.'],
  order_locked: [409, 'This order is {{state}}, so it cannot be changed.'],
  order_not_draft: [409, 'Only a draft can be deleted, and this order is {{state}}.'],
  order_not_submitted: [409, 'This order is no longer waiting for a decision.'],
  order_not_approved: [409, 'Only an approved order can be marked delivered.'],
  photo_limit: [409, 'A category takes at most {{limit}} photos in one visit. Delete one to add another.'],
  image_too_large: [413, 'The picture is larger than the limit of {{megapixels}} megapixels.'],
};
