import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { space } from '../../../styles/theme';
import { FigureCard } from './FigureCard';
import { Finding } from './Finding';

export function FindingsCard({ figures, onNarrow }) {
  const { t } = useTranslation();
  const { findings, measure, headline } = figures;
  const empty = findings.length === 0;

  return (
    <FigureCard card="findings" figures={figures} note={!empty && t('dashboard.findings.note')} empty={empty}>
      {empty ? (
        <EmptyState
          icon="pulse-outline"
          tone="neutral"
          title={t(headline.distribution.compared ? 'dashboard.findings.none' : 'dashboard.findings.uncompared')}
          message={t('dashboard.findings.noneHint')}
        />
      ) : (
        <View style={styles.list}>
          {findings.map((finding) => (
            <Finding key={`${finding.kind} ${finding.sku}`} finding={finding} measure={measure} onNarrow={onNarrow} />
          ))}
        </View>
      )}
    </FigureCard>
  );
}

const styles = StyleSheet.create({
  list: { margin: -space.sm, marginTop: -space.xs },
});
