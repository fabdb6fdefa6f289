import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../components/Column';
import { Icon } from '../../components/Icon';
import { IconDisc } from '../../components/IconDisc';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, radius, size, space } from '../../styles/theme';

const DISC = 32;

export function ChecklistStep({ number, title, detail, done, next, onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress} activeColor={colors.page} style={[styles.step, next && styles.next]}>
      {done ? (
        <IconDisc name="checkmark" tone="success" size={DISC} />
      ) : (
        <View aria-hidden style={[styles.number, next && styles.nextNumber]}>
          <Text variant="label" color={next ? 'onAccent' : 'onQuiet'} allowFontScaling={false}>
            {number}
          </Text>
        </View>
      )}
      <Column grow>
        <Text variant={done ? 'body' : 'row'} color={done ? 'secondary' : 'text'}>
          {title}
        </Text>
        {!done && (
          <Text variant="small" color="onQuiet">
            {detail}
          </Text>
        )}
      </Column>
      {done ? (
        <Text variant="label" color="success">
          {t('settings.checklist.done')}
        </Text>
      ) : (
        <Icon name="chevron-forward" size={18} color={next ? 'accent' : 'outline'} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  step: {
    alignItems: 'center',
    borderRadius: radius.card,
    flexDirection: 'row',
    gap: space.md,
    marginHorizontal: -space.sm,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  next: { backgroundColor: colors.accentTint },
  number: {
    alignItems: 'center',
    backgroundColor: colors.quiet,
    borderRadius: radius.pill,
    height: DISC,
    justifyContent: 'center',
    width: DISC,
  },
  nextNumber: { backgroundColor: colors.accent },
});
