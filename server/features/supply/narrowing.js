import { found } from '../../../domain/errors/index.js';

export const idAndName = ({ id, name }) => ({ id, name });

export const findDistributor = (distributors, distributorId) =>
  found(distributors.find(({ id }) => id === distributorId));

/** All of the distributors, or the one that a filter names. */
export const chosenDistributors = (distributors, distributorId) =>
  distributorId ? [findDistributor(distributors, distributorId)] : distributors;

/** The `size` items with the greatest `cursor` below `after`, and the cursor to go on from if there are more. */
export function newestPage(items, { after, size }) {
  const remaining = items
    .filter(({ cursor }) => !after || cursor < after)
    .sort((a, b) => (a.cursor < b.cursor ? 1 : -1));
  return { page: remaining.slice(0, size), next: remaining.length > size ? remaining[size - 1].cursor : null };
}
