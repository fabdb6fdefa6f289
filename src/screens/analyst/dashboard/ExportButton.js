import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DASHBOARD_CARDS } from '../../../../domain/schemas/dashboardExport';
import { Button } from '../../../components/Button';
import { Grid } from '../../../components/Grid';
import { HeaderExport } from '../../../components/HeaderExport';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useDashboardExport } from '../../../hooks/useDashboard';
import { space } from '../../../styles/theme';

export function ExportButton({ figures }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { start, isBusy } = useDashboardExport(figures);
  const close = () => setOpen(false);
  const exporting = (card) => ({ busy: isBusy(card), onPress: () => start(card, { onSettled: close }) });

  return (
    <>
      <HeaderExport onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t('actions.export')} onClose={close}>
          <Button icon="grid-outline" label={t('dashboard.export.workbook')} {...exporting()} />
          <Text variant="small" color="secondary" align="center">
            {t('dashboard.export.workbookNote')}
          </Text>
          <Text variant="label" heading={3} style={styles.heading}>
            {t('dashboard.export.oneCard')}
          </Text>
          <Grid columns={2}>
            {DASHBOARD_CARDS.map((card) => (
              <Button
                key={card}
                small
                variant="secondary"
                label={t(`dashboard.cards.${card}`)}
                style={styles.card}
                {...exporting(card)}
              />
            ))}
          </Grid>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.sm },
  card: { flexGrow: 1 },
});
