import { StyleSheet, useWindowDimensions } from 'react-native';
import { CardList } from '../../../components/CardList';
import { MapCard } from '../../../components/map/MapCard';
import { useLayout } from '../../../hooks/useLayout';
import { space } from '../../../styles/theme';
import { MapColumns } from './MapColumns';

const STRIP_SHARE = 0.3;
const LOWEST_STRIP = 200;

/**
 * A CardList with a MapCard's props as `map`, under `top` and `aboveMap`. Where there is room the map stands beside
 * the list; on a phone it scrolls away with it, and is left out if it `isBare`.
 * Another `mapKey` shows the whole map again.
 */
export function ListWithMap({ top, aboveMap, map, mapKey, isBare, header, ...list }) {
  const { isPhone } = useLayout();
  const strip = { height: Math.max(LOWEST_STRIP, Math.round(STRIP_SHARE * useWindowDimensions().height)) };
  const mapCard = <MapCard key={mapKey} {...map} style={isPhone ? strip : styles.whole} />;

  if (isPhone) {
    const above = (
      <>
        {top}
        {aboveMap}
        {list.rows.length > 0 && !isBare && mapCard}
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
  whole: { flex: 1, marginBottom: space.gutter },
});
