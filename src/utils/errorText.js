/** What to tell the user about a failed call. */
export function errorText(t, error) {
  // A newer server may know codes that this app does not; its own message then serves.
  const fallback = error.details ? error.message : t('errors.server_fault');
  return t(`errors.${error.code}`, { replace: error.details, defaultValue: fallback });
}
