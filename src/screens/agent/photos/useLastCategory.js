import { newestFirst } from '../../../../domain/instants';
import { useRecords } from '../../../hooks/useRecords';

/** The one of `categories` that the agent's latest photo went under, or else the first. */
export function useLastCategory(categories) {
  const [latest] = newestFirst(useRecords('photo'), ({ takenAt }) => takenAt);
  return categories.find(({ id }) => id === latest?.categoryId) ?? categories[0];
}
