import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView } from 'react-native';
import { usePullToRefresh } from '../hooks/usePullToRefresh';

/** The ScrollView of a page's content, with pull to refresh. */
export function PageScroll(props) {
  const { t } = useTranslation();
  const refresh = usePullToRefresh();
  return (
    <ScrollView
      // A stop for Tab, so that a page with no controls can be scrolled by keyboard.
      tabIndex={0}
      role="region"
      aria-label={t('pageContent')}
      keyboardShouldPersistTaps="handled"
      refreshControl={<RefreshControl {...refresh} />}
      {...props}
    />
  );
}
