import { useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { IconDisc } from '../../components/IconDisc';
import { Mark } from '../../components/Mark';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useSession } from '../../context/SessionContext';
import { space } from '../../styles/theme';

const POINTS = { sell: 'storefront-outline', gather: 'git-network-outline', plan: 'trending-up-outline' };

export function WelcomeScreen() {
  const { t } = useTranslation();
  const { signIn, failed, endedRole } = useSession();
  const [signingIn, startSigningIn] = useTransition();

  return (
    <SafeAreaView role="main" style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <Column gap="sm" align="center">
          <Mark size={72} />
          <Text variant="title" heading={1} style={styles.name}>
            {t('appName')}
          </Text>
          <Text color="secondary" align="center">
            {t('account.welcome.tagline')}
          </Text>
        </Column>
        <Card style={styles.points}>
          {Object.entries(POINTS).map(([point, icon]) => (
            <Row key={point} gap="lg">
              <IconDisc name={icon} size={44} />
              <Column grow>
                <Text variant="row">{t(`account.welcome.${point}.title`)}</Text>
                <Text variant="small" color="secondary">
                  {t(`account.welcome.${point}.detail`)}
                </Text>
              </Column>
            </Row>
          ))}
        </Card>
        <Column gap="md">
          {failed && <Notice tone="danger" message={t('errors.unauthenticated')} />}
          {endedRole === 'agent' && <Notice message={t('account.welcome.workKept')} />}
          <Button label={t('account.welcome.signIn')} busy={signingIn} onPress={() => startSigningIn(signIn)} />
          <Text variant="small" color="secondary" align="center">
            {t('account.welcome.newHere')}
          </Text>
        </Column>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    alignSelf: 'center',
    flexGrow: 1,
    gap: space.section,
    justifyContent: 'center',
    maxWidth: 480,
    padding: space.gutter,
    width: '100%',
  },
  name: { fontSize: 32, lineHeight: 38, marginTop: space.sm },
  points: { gap: space.gutter, padding: space.gutter },
});
