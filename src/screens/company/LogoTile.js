import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { LIMITS, MEGABYTE } from '../../../domain/limits';
import { Field } from '../../components/Field';
import { IconButton } from '../../components/IconButton';
import { IconDisc } from '../../components/IconDisc';
import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useDevice } from '../../context/DeviceContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useLogo, useSetLogo } from '../../hooks/useCompany';
import { useFileDrop } from '../../hooks/useFileDrop';
import { colors, dashedTile, radius, space } from '../../styles/theme';

const LOGO_SIZE = 56;

/** Where the logo is picked or dropped. It is saved at once, apart from the form around it. */
export function LogoTile({ logoKey }) {
  const { t } = useTranslation();
  const { pickImage } = useDevice();
  const { confirm, toast } = useFeedback();
  const { data: source } = useLogo(logoKey);
  const setLogo = useSetLogo();
  const refuse = (code) => toast(t(`errors.${code}`, { megabytes: LIMITS.imageMegabytes }), { tone: 'danger' });

  function take(file) {
    if (file?.size > LIMITS.imageMegabytes * MEGABYTE) refuse('file_too_large');
    else if (file) setLogo.mutate(file, { onSuccess: () => toast(t('company.logo.saved')) });
  }
  const pick = () => pickImage().then(take, () => refuse('image_unreadable'));
  const { hovering } = useFileDrop(take);

  async function remove() {
    const question = t('company.logo.question', { returnObjects: true });
    if (await confirm({ ...question, icon: 'trash-outline', tone: 'danger' })) setLogo.mutate(null);
  }

  const picture = source ? (
    <Image
      source={source}
      accessibilityLabel={t('company.logo.current')}
      contentFit="contain"
      cachePolicy="none"
      style={styles.logo}
    />
  ) : (
    <IconDisc name="image-outline" size={LOGO_SIZE} />
  );

  return (
    <Field label={t('company.logo.label')}>
      <Row gap="xs" style={[styles.tile, hovering && styles.hovering]}>
        <Touchable onPress={pick} disabled={setLogo.isPending} activeColor={colors.accentTint} style={styles.target}>
          <View style={styles.logo}>
            {setLogo.isPending ? (
              <ActivityIndicator aria-label={t('reading.loading')} color={colors.accent} />
            ) : (
              picture
            )}
          </View>
          <Column grow>
            <Text variant="row">{t(logoKey ? 'company.logo.change' : 'company.logo.add')}</Text>
            <Text variant="small" color="onQuiet">
              {t('company.logo.types', LIMITS)}
            </Text>
          </Column>
        </Touchable>
        {logoKey && (
          <IconButton icon="trash-outline" label={t('company.logo.remove')} onPress={remove} style={styles.remove} />
        )}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  tile: dashedTile,
  hovering: { backgroundColor: colors.accentTint, borderColor: colors.accent },
  target: {
    alignItems: 'center',
    borderRadius: radius.card,
    flex: 1,
    flexDirection: 'row',
    gap: space.md,
    padding: space.md,
  },
  logo: { height: LOGO_SIZE, justifyContent: 'center', width: LOGO_SIZE },
  remove: { marginRight: space.sm },
});
