export const distributorErrors = {
  distributor_name_taken: [409, 'You already have a distributor called {{name}}.'],
};
