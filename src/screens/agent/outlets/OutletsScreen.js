import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { useOutletSearch } from '../../../hooks/useFieldOutlets';
import { OutletList } from './OutletList';

export function OutletsScreen({ navigation }) {
  const { t } = useTranslation();
  const { count, query, setQuery, matches } = useOutletSearch();

  const open = useCallback(({ id }) => navigation.navigate('Outlet', { id }), [navigation]);
  const add = (label, name) => ({
    label: t(label),
    icon: 'add',
    onPress: () => navigation.navigate('NewOutlet', { name }),
  });

  if (count === 0) {
    const texts = t('outlets.empty', { returnObjects: true });
    return (
      <Screen title={t('outlets.title')}>
        <EmptyState icon="storefront-outline" {...texts} action={add('outlets.addFirst')} />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('outlets.title')}
      subtitle={t('outlets.count', { count: matches.length })}
      scroll={false}
      actions={<Button small {...add('outlets.add')} />}
    >
      <SearchField label={t('outlets.search')} value={query} onChange={setQuery} />
      {matches.length > 0 ? (
        <OutletList outlets={matches} onOpen={open} />
      ) : (
        <EmptyState
          icon="search-outline"
          tone="neutral"
          title={t('search.noMatch')}
          message={t('outlets.noMatch')}
          action={add('outlets.addAsNew', query)}
        />
      )}
    </Screen>
  );
}
