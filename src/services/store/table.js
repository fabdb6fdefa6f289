import { groupBy } from '../../../domain/lists.js';

const NONE = [];

const sameMembers = (a, b) => a?.length === b.length && a.every((member, index) => member === b[index]);

/** One kind's records as the screens see them. Each list is made when asked for, and stays the same until it changes. */
export function createTable() {
  const records = new Map();
  const indexes = new Map();
  let list = null;
  let map = null;

  const all = () => (list ??= [...records.values()]);

  function indexOn(field) {
    const old = indexes.get(field);
    if (old?.of === all()) return old.groups;
    const groups = groupBy(all(), (record) => record[field]);
    for (const [value, members] of groups) {
      if (sameMembers(old?.groups.get(value), members)) groups.set(value, old.groups.get(value));
    }
    indexes.set(field, { of: all(), groups });
    return groups;
  }

  return {
    all,
    get: (id) => records.get(id),
    byId: () => (map ??= new Map(records)),
    where: (field, value) => indexOn(field).get(value) ?? NONE,
    show(id, record) {
      if (record) records.set(id, record);
      else if (!records.delete(id)) return;
      list = null;
      map = null;
    },
  };
}
