import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LIMITS, MEGABYTE } from '../../../domain/limits';
import { useDevice } from '../../context/DeviceContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useFileDrop } from '../../hooks/useFileDrop';
import { colors, dashedTile, space } from '../../styles/theme';
import { IconDisc } from '../IconDisc';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Where a spreadsheet is picked or dropped. It shows `file` once there is one. */
export function FileTile({ file, onChange }) {
  const { t } = useTranslation();
  const { pickSpreadsheet } = useDevice();
  const { toast } = useFeedback();

  // Refused here, a file that is too large is not sent in vain.
  function take(chosen) {
    if (!chosen) return;
    const megabytes = /\.xlsx$/i.test(chosen.name) ? LIMITS.xlsxMegabytes : LIMITS.csvMegabytes;
    if (chosen.size > megabytes * MEGABYTE) toast(t('errors.file_too_large', { megabytes }), { tone: 'danger' });
    else onChange(chosen);
  }
  const pick = () => pickSpreadsheet().then(take, () => toast(t('importing.file.unopened'), { tone: 'danger' }));
  const { canDrop, hovering } = useFileDrop(take);

  return (
    <Touchable onPress={pick} activeColor={colors.accentTint} style={[styles.tile, hovering && styles.hovering]}>
      <IconDisc name={file ? 'document-text-outline' : 'cloud-upload-outline'} size={56} />
      <Text variant="row" align="center" lines={2}>
        {file?.name ?? t(canDrop ? 'importing.file.chooseOrDrop' : 'importing.file.choose')}
      </Text>
      <Text variant="small" color="onQuiet" align="center">
        {t(file ? 'importing.file.another' : 'importing.file.types', LIMITS)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...dashedTile,
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xl,
  },
  hovering: { backgroundColor: colors.accentTint, borderColor: colors.accent },
});
