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
 * the list; on a phone it scrolls away with it, and is left out if it `isBare`. It comes after the rows if
 * `isMapLast`. Another `mapKey` shows the whole map again.
 */
export function ListWithMap({ top, aboveMap, map, mapKey, isBare, isMapLast, header, ...list }) {
  const { isPhone } = useLayout();
  const { height } = useWindowDimensions();
  const strip = { height: Math.max(LOWEST_STRIP, Math.round(STRIP_SHARE * height)) };
  const mapCard = <MapCard key={mapKey} {...map} style={isPhone ? strip : styles.whole} />;
  const mapInList = isPhone && list.rows.length > 0 && !isBare ? mapCard : null;
  const phoneHeader = (
    <>
      {top}
      {aboveMap}
      {!isMapLast && mapInList}
      {header}
    </>
  );

  // One list serves every layout, so that a dialog opened from a row stays open when a tablet is turned.
  return (
    <MapColumns
      grow
      list={
        <>
          {!isPhone && top}
          <CardList
            header={isPhone ? phoneHeader : header}
            ListFooterComponent={isMapLast ? mapInList : null}
            {...list}
          />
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
