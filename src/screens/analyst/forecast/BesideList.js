import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { Row } from '../../../components/Row';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { space } from '../../../styles/theme';

/** A chosen item beside its `list`, each scrolling by itself. The item keeps its state as the list comes and goes. */
export function BesideList({ list, scrollRef, children }) {
  const { t } = useTranslation();
  const refresh = usePullToRefresh();
  return (
    <Row grow align="stretch" style={styles.panes}>
      {list && <Card style={styles.list}>{list}</Card>}
      <Column grow>
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          role="region"
          aria-label={t('pageContent')}
          keyboardShouldPersistTaps="handled"
          refreshControl={<RefreshControl {...refresh} />}
          contentContainerStyle={[styles.detail, list && styles.besideList]}
        >
          {children}
        </ScrollView>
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
