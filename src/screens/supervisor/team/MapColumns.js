import { StyleSheet } from 'react-native';
import { Column } from '../../../components/Column';
import { Row } from '../../../components/Row';
import { useLayout } from '../../../hooks/useLayout';

/** A phone has room for the list alone. */
export function MapColumns({ list, map, grow }) {
  const { isPhone, isDesktop } = useLayout();
  return (
    <Row grow={grow} gap="gutter" align="stretch">
      <Column grow={isPhone} gap="md" style={!isPhone && (isDesktop ? styles.wideList : styles.list)}>
        {list}
      </Column>
      {!isPhone && (
        <Column grow gap="md">
          {map}
        </Column>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  list: { width: 350 },
  wideList: { width: 440 },
});
