import { StyleSheet } from 'react-native';
import { CardList } from '../../../components/CardList';
import { MapCard } from '../../../components/map/MapCard';
import { useLayout } from '../../../hooks/useLayout';
import { space } from '../../../styles/theme';
import { MapColumns } from './MapColumns';

/**
 * A CardList with a MapCard's props as `map`, under `top` and `aboveMap`. Where there is room the map stands beside
 * the list; on a phone it scrolls away with it. Another `mapKey` shows the whole map again.
 */
export function ListWithMap({ top, aboveMap, map, mapKey, header, ...list }) {
  const { isPhone } = useLayout();
  const mapCard = <MapCard key={mapKey} {...map} style={isPhone ? styles.strip : styles.whole} />;

  if (isPhone) {
    const above = (
      <>
        {top}
        {aboveMap}
        {list.rows.length > 0 && mapCard}
        {header}
      </>
    );
    return <CardList header={above} {...list} />;
  }
  return (
    <MapColumns
      grow
      list={
        <>
          {top}
          <CardList header={header} {...list} />
        </>
      }
      map={
        <>
          {aboveMap}
          {mapCard}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  strip: { height: 300 },
  whole: { flex: 1, marginBottom: space.gutter },
});
