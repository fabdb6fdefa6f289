export const syncErrors = {
  photo_file_missing: [400, 'The picture is no longer on this device.'],
  parent_missing: [404, 'This is waiting for its {{parent}}, which has not been accepted yet.'],
  edit_conflict: [409, 'This was changed elsewhere first, and that version was kept.'],
  photo_deleted: [410, 'This photo has been deleted.'],
  too_many_records: [413, 'One sync takes at most {{limit}} records.'],
  device_storage: [507, 'This device could not save that. Free some space and try again.'],
};
