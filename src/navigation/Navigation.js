import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useSession } from '../context/SessionContext';
import { colors } from '../styles/theme';
import { MapNavigator } from './MapNavigator';
import { loadMap } from './maps';

/** Starts navigation afresh for each person, organisation and role. */
export function Navigation() {
  const { t } = useTranslation();
  const { personId, orgId, role } = useSession();
  const identity = `${personId} ${orgId} ${role}`;
  const [loaded, setLoaded] = useState(null);

  useEffect(() => {
    let wanted = true;
    const show = (outcome) => wanted && setLoaded({ identity, ...outcome });
    loadMap({ personId, role }).then(
      (map) => show({ map }),
      (fault) => show({ fault }),
    );
    return () => {
      wanted = false;
    };
  }, [identity, personId, role]);

  if (loaded?.identity !== identity) {
    return (
      <ActivityIndicator aria-label={t('reading.loading')} color={colors.outline} style={StyleSheet.absoluteFill} />
    );
  }
  if (loaded.fault) throw loaded.fault;
  return <MapNavigator map={loaded.map} />;
}
