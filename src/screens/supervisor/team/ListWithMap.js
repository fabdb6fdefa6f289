import { StyleSheet } from 'react-native';
import { CardList } from '../../../components/CardList';
import { Column } from '../../../components/Column';
import { MapCard } from '../../../components/map/MapCard';
import { Row } from '../../../components/Row';
import { useLayout } from '../../../hooks/useLayout';
import { space } from '../../../styles/theme';

/**
 * A CardList with a MapCard's props as `map`, under `top` and `aboveMap`. Where there is room the map stands beside
 * the list; on a phone it scrolls away with it. Another `mapKey` shows the whole map again.
 */
export function ListWithMap({ top, aboveMap, map, mapKey, header, ...list }) {
  const { isPhone, isDesktop } = useLayout();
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
    <Row grow gap="gutter" align="stretch">
      <Column gap="md" style={isDesktop ? styles.wideList : styles.list}>
        {top}
        <CardList header={header} {...list} />
      </Column>
      <Column grow gap="md">
        {aboveMap}
        {mapCard}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  list: { width: 350 },
  wideList: { width: 440 },
  strip: { height: 300 },
  whole: { flex: 1, marginBottom: space.gutter },
});
