import { useViewParams } from './useViewParams';

/** Those of the URL's params that a tab narrows by, with ways to change them and to clear them all. */
export function useFilters(names) {
  const [params, change] = useViewParams();
  const each = (valueOf) => Object.fromEntries(names.map((name) => [name, valueOf(name)]));
  return {
    filters: each((name) => params[name] || undefined),
    change,
    clear: () => change(each(() => undefined)),
  };
}
