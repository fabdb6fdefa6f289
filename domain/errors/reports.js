export const reportErrors = {
  report_not_ready: [409, 'This report is not ready to be published or changed.'],
  report_not_published: [409, 'Only a published report can be undone.'],
  report_locked: [409, 'This report is being worked on or has been published, so it cannot be changed.'],
  report_interrupted: [409, 'The server stopped while working on this file, so none of it counts. Read it again.'],
  duplicate_report: [409, 'This very file is published already, as {{fileName}}. It cannot be added twice.'],
  unknown_products: [409, 'Some item codes are unknown ({{count}}). Match, add or ignore them.'],
  bad_rows: [409, 'Some rows cannot be used ({{count}}). Correct the file, or choose to skip them.'],
  overlap_choice_needed: [
    409,
    'Days from {{fromDay}} to {{toDay}} are published already. Replace them or add to them.',
  ],
  total_split: [409, 'A monthly total cannot be replaced in part. Cover the whole month, or add to it.'],
  nothing_to_publish: [409, 'No row of this file is left to publish.'],
  range_in_future: [400, 'A report cannot cover days after today.'],
  list_has_no_range: [400, 'An outlet list covers no range of days.'],

  row_in_future: [400, '{{heading}}: {{value}} is in the future.'],
  row_outside_range: [400, '{{heading}}: {{value}} is outside the days that this report covers.'],
  row_without_pack: [400, '{{heading}} is in cases, but neither the file nor the product gives the units per case.'],
  row_not_whole: [400, '{{heading}}: {{value}} does not make a whole number of units.'],
};
