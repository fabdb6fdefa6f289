import { StyleSheet } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { breakpoints } from '../styles/theme';
import { Column } from './Column';

/** Crops a layout that is held in a window too narrow for it, which would otherwise crush it. */
export function LayoutFrame({ children }) {
  const { isPhone, isDesktop } = useLayout();
  return (
    <Column grow style={styles.frame}>
      <Column grow style={!isPhone && { minWidth: isDesktop ? breakpoints.desktop : breakpoints.tablet }}>
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
