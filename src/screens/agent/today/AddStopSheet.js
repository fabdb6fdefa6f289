import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/CardList';
import { EmptyState } from '../../../components/EmptyState';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/Sheet';
import { useLastVisitDays, useOutletSearch } from '../../../hooks/useFieldOutlets';
import { OutletCard } from '../outlets/OutletCard';

export function AddStopSheet({ stops, onAdd, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, setQuery, matches } = useOutletSearch();
  const visitDays = useLastVisitDays();
  const offered = useMemo(() => {
    const taken = new Set(stops.map((stop) => stop.outlet.id));
    return matches.filter((outlet) => !taken.has(outlet.id));
  }, [stops, matches]);
  const lack = !query ? 'none' : matches.length > 0 ? 'onRoute' : 'noMatch';

  const add = useCallback(
    (outlet) => {
      onClose();
      onAdd(outlet);
    },
    [onAdd, onClose],
  );

  function addNew() {
    onClose();
    navigation.navigate('NewOutlet', { name: query || undefined, purpose: 'stop' });
  }

  return (
    <Sheet
      title={t('today.add')}
      scroll={false}
      onClose={onClose}
      footer={<Button variant="secondary" icon="add" label={t('outlets.form.newTitle')} onPress={addNew} />}
    >
      <SearchField label={t('outlets.search')} value={query} onChange={setQuery} />
      <CardList
        rows={offered}
        empty={<EmptyState icon="storefront-outline" {...t(`today.nothingToAdd.${lack}`, { returnObjects: true })} />}
        renderCard={(outlet) => (
          <OutletCard outlet={outlet} visitDay={visitDays.get(outlet.id)} icon="add" onPress={add} />
        )}
      />
    </Sheet>
  );
}
