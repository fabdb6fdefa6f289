import { memo } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMe } from '../hooks/useAccount';
import { colors, radius } from '../styles/theme';
import { Avatar } from './Avatar';
import { Touchable } from './Touchable';

export const AccountButton = memo(function AccountButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: me } = useMe();
  return (
    <Touchable
      label={t('account.title')}
      onPress={() => navigation.navigate('Account')}
      activeColor={colors.accentSoft}
      style={styles.button}
    >
      <Avatar name={me?.name} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: { borderRadius: radius.pill, padding: 2 },
});
