import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { PermissionNotice } from '../../../components/PermissionNotice';
import { useLayout } from '../../../hooks/useLayout';
import { colors, radius, space } from '../../../styles/theme';

/** The live picture of a `camera` from useViewfinder, or why there is none. `purpose` is 'photo' or 'scan'. */
export function CameraStage({ ref, camera: { Viewfinder, status, onStatus, retry }, purpose, onBarcode, style }) {
  const { t } = useTranslation();
  const { isDesktop } = useLayout();
  const [torch, setTorch] = useState(false);
  const working = status === 'starting' || status === 'ready';

  return (
    <>
      {status === 'denied' && <PermissionNotice permission="camera" />}
      {(status === 'missing' || status === 'failed') && (
        <Notice
          tone="warning"
          icon="camera-outline"
          title={t(`camera.problems.${status}`)}
          message={t(`camera.without.${purpose}`)}
          action={{ label: t('actions.retry'), onPress: retry }}
        />
      )}
      {/* Kept mounted while refused, since it is the viewfinder that learns of the permission being given. */}
      <View style={[styles.stage, working ? style : styles.away]}>
        {Viewfinder && <Viewfinder {...{ ref, torch, onBarcode, onStatus }} />}
        {status === 'starting' && <ActivityIndicator aria-label={t('reading.loading')} color={colors.onAccent} />}
        {status === 'ready' && !isDesktop && (
          <IconButton
            variant="secondary"
            icon={torch ? 'flashlight' : 'flashlight-outline'}
            label={t(torch ? 'camera.torchOff' : 'camera.torchOn')}
            onPress={() => setTorch(!torch)}
            style={styles.torch}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { backgroundColor: colors.darkBar, borderRadius: radius.card, justifyContent: 'center', overflow: 'hidden' },
  away: { display: 'none' },
  torch: { position: 'absolute', right: space.sm, top: space.sm },
});
