import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { isPlaced } from '../../../../domain/geo';
import { hasBegun } from '../../../../domain/visits';
import { IconButton } from '../../../components/IconButton';
import { PinFace } from '../../../components/map/PinFace';
import { NameWithDetail } from '../../../components/NameWithDetail';
import { Touchable } from '../../../components/Touchable';
import { colors, radius, space, surface } from '../../../styles/theme';
import { joinFacts } from '../../../utils/format';
import { stopFace } from '../team/pins';
import { MoveStopDialog } from './MoveStopDialog';

export function RouteStop({ stop, index, count, onMove, onRemove }) {
  const { t } = useTranslation();
  const [moving, setMoving] = useState(false);
  const [moves, setMoves] = useState(0);
  const card = useRef(null);
  const { name, status } = stop;
  const detail = joinFacts(
    status !== 'planned' && t(`visit.statuses.${status}`),
    stop.closed && t('team.route.closed'),
    !isPlaced(stop) && t('team.route.noPlace'),
    stop.address,
  );

  // A browser does not follow the keyboard's focus when that is carried out of sight.
  useEffect(() => {
    if (moves > 0 && Platform.OS === 'web') card.current.scrollIntoView({ block: 'nearest' });
  }, [moves]);

  function move(place) {
    onMove(place);
    setMoves(moves + 1);
  }

  return (
    <View ref={card} style={styles.stop}>
      <Touchable
        label={t('team.route.move', { name })}
        activeColor={colors.page}
        onPress={() => setMoving(true)}
        style={styles.name}
      >
        <PinFace {...stopFace(t, stop, index)} />
        <NameWithDetail name={name} detail={detail} />
      </Touchable>
      <IconButton
        icon="arrow-up"
        label={t('team.route.up', { name })}
        disabled={index === 0}
        onPress={() => move(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={t('team.route.down', { name })}
        disabled={index === count - 1}
        onPress={() => move(index + 1)}
      />
      <IconButton icon="close" label={t('team.route.remove', { name })} disabled={hasBegun(stop)} onPress={onRemove} />
      {moving && <MoveStopDialog {...{ stop, index, count }} onMove={move} onClose={() => setMoving(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stop: { ...surface, alignItems: 'center', flexDirection: 'row', marginBottom: -space.xs, paddingRight: space.xs },
  name: {
    alignItems: 'center',
    borderRadius: radius.card,
    flex: 1,
    flexDirection: 'row',
    gap: space.md,
    padding: space.md,
    paddingRight: 0,
  },
});
