import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { PageScroll } from '../../../components/PageScroll';
import { Row } from '../../../components/Row';
import { space } from '../../../styles/theme';

/** A chosen item beside its `list`, each scrolling by itself. The item keeps its state as the list comes and goes. */
export function BesideList({ list, scrollRef, children }) {
  return (
    <Row grow align="stretch" style={styles.panes}>
      {list && <Card style={styles.list}>{list}</Card>}
      <Column grow>
        <PageScroll ref={scrollRef} contentContainerStyle={[styles.detail, list && styles.besideList]}>
          {children}
        </PageScroll>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  panes: { marginHorizontal: -space.gutter, marginTop: -space.lg },
  list: { marginLeft: space.gutter, marginVertical: space.lg, overflow: 'hidden', paddingBottom: 0, width: 350 },
  detail: { flexGrow: 1, paddingHorizontal: space.gutter, paddingVertical: space.lg },
  besideList: { paddingLeft: space.xs },
});
