import { StyleSheet } from 'react-native';
import { Column } from '../../../components/Column';
import { Row } from '../../../components/Row';
import { useLayout } from '../../../hooks/useLayout';

export function MapColumns({ list, map, grow }) {
  const { isDesktop } = useLayout();
  return (
    <Row grow={grow} gap="gutter" align="stretch">
      <Column gap="md" style={isDesktop ? styles.wideList : styles.list}>
        {list}
      </Column>
      <Column grow gap="md">
        {map}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  list: { width: 350 },
  wideList: { width: 440 },
});
