import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { Row } from '../../../components/Row';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { space } from '../../../styles/theme';

/** A `list` and its chosen item side by side, each scrolling by itself. */
export function BesideList({ list, scrollRef, children }) {
  const refresh = usePullToRefresh();
  return (
    <Row grow align="stretch" style={styles.panes}>
      <Card style={styles.list}>{list}</Card>
      <Column grow>
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          refreshControl={<RefreshControl {...refresh} />}
          contentContainerStyle={styles.detail}
        >
          {children}
        </ScrollView>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  panes: { marginRight: -space.gutter, marginTop: -space.lg },
  list: { marginVertical: space.lg, overflow: 'hidden', paddingBottom: 0, width: 350 },
  detail: { flexGrow: 1, paddingLeft: space.xs, paddingRight: space.gutter, paddingVertical: space.lg },
});
