import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../context/LayoutContext';
import { ruleAbove, ruleBelow, size, space } from '../styles/theme';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Row } from './Row';
import { SheetScroll } from './SheetScroll';
import { Text } from './Text';

/**
 * A longer panel over the screen: at the bottom of a phone, centred elsewhere. Render it only while it is open.
 * With `scroll={false}` it has a fixed height for a list that scrolls by itself.
 */
export function Sheet({ title, holdOpen, onClose, footer, scroll = true, width = size.form, children }) {
  const { t } = useTranslation();
  const { isPhone } = useWindowLayout();

  return (
    <Overlay
      label={title}
      holdOpen={holdOpen}
      docked={isPhone}
      onClose={onClose}
      style={[{ maxWidth: width }, !scroll && styles.tall]}
    >
      <Row justify="space-between" style={styles.header}>
        <Text variant="section" heading={2} lines={2}>
          {title}
        </Text>
        <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
      </Row>
      {scroll ? (
        <SheetScroll style={styles.content}>{children}</SheetScroll>
      ) : (
        <View style={[styles.content, styles.fixed]}>{children}</View>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  tall: { height: 640 },
  header: { ...ruleBelow, padding: space.sm, paddingLeft: space.gutter },
  content: { gap: space.md, padding: space.gutter },
  fixed: { flex: 1, paddingBottom: 0, paddingTop: space.md },
  footer: { ...ruleAbove, gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.md },
});
