export const distributorErrors = {
  distributor_name_taken: [409, 'You already have a distributor called {{name}}.'],
  distributor_in_use: [
    409,
    'A distributor that has reports or outlets cannot be removed. Give it an end month instead.',
  ],
  distributor_continued: [
    409,
    'This distributor continues as {{name}}, so it needs an end month. Without one its sales would count twice.',
  ],
};
