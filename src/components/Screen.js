import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDevice } from '../context/DeviceContext';
import { useFieldWork } from '../context/SyncContext';
import { useRaisedToasts } from '../hooks/useRaisedToasts';
import { colors, ruleAbove, size, space } from '../styles/theme';
import { Header } from './Header';
import { OfflineBanner } from './OfflineBanner';
import { PageScroll } from './PageScroll';

/**
 * The frame of every screen.
 * - `title`, `subtitle`, `actions` and `tabs` make the header; `back` marks a detail screen, which has no tab bar.
 * - `width` is 'page', 'reading' or 'form'.
 * - `footer` is pinned at the foot, above the keyboard.
 * - `scrollRef` is given the ScrollView.
 * - `scroll={false}` is for content that scrolls by itself, such as a DataTable or CardList.
 */
export function Screen({ width = 'page', scroll = true, scrollRef, footer, children, ...header }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const worksOffline = Boolean(useFieldWork());
  const { focus } = useDevice();
  const measureFooter = useRaisedToasts({ hasFooter: Boolean(footer), isTab: !header.back });
  const column = [styles.column, { maxWidth: size[width] }];
  const homeBar = { paddingBottom: header.back ? insets.bottom : 0 };

  function onFooterLayout(event) {
    measureFooter(event);
    focus?.keepInView();
  }

  useEffect(() => navigation.setOptions({ title: header.title }), [navigation, header.title]);

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <Header {...header} />
      {worksOffline && <OfflineBanner />}
      <View style={[styles.fill, !footer && homeBar]}>
        {scroll ? (
          <PageScroll ref={scrollRef} contentContainerStyle={[column, styles.scrolling]}>
            {children}
          </PageScroll>
        ) : (
          <View style={[column, styles.fixed]}>{children}</View>
        )}
      </View>
      {footer && (
        <View style={[styles.footer, homeBar]}>
          <View onLayout={onFooterLayout} style={[column, styles.footerContent]}>
            {footer}
          </View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.page, flex: 1 },
  fill: { flex: 1 },
  column: { alignSelf: 'center', gap: space.md, paddingHorizontal: space.gutter, width: '100%' },
  scrolling: { flexGrow: 1, paddingBottom: space.xl, paddingTop: space.lg },
  fixed: { flex: 1, paddingTop: space.lg },
  footer: { ...ruleAbove, backgroundColor: colors.card },
  footerContent: { paddingVertical: space.md },
});
