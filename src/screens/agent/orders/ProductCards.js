import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { byPlace, CardList } from '../../../components/CardList';
import { EmptyState } from '../../../components/EmptyState';
import { useLayout } from '../../../hooks/useLayout';
import { space } from '../../../styles/theme';
import { ROOM_FOR_BAR } from './OrderBar';
import { ProductCard } from './ProductCard';
import { RejectionNotice } from './RejectionNotice';

const ONE_LINE_CARDS_FROM = 1280;

export const ProductCards = memo(function ProductCards({
  ref,
  products,
  quantities,
  usual,
  till,
  rejectReason,
  showsOrder,
  onFilter,
}) {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const wide = useWindowDimensions().width >= ONE_LINE_CARDS_FROM;

  return (
    <CardList
      ref={ref}
      rows={products}
      keyOf={byPlace}
      renderCard={(product) => (
        <ProductCard {...{ product, till, wide }} qty={quantities.get(product.id)} lastQty={usual.get(product.id)} />
      )}
      ListHeaderComponent={
        <View style={rejectReason ? styles.underNotice : styles.head}>
          <RejectionNotice reason={rejectReason} />
        </View>
      }
      ListFooterComponent={isPhone ? <View style={styles.underBar} /> : null}
      empty={
        showsOrder ? (
          <EmptyState
            icon="cart-outline"
            title={t('orders.builder.empty.title')}
            action={{ label: t('orders.builder.showAll'), onPress: () => onFilter('all') }}
          />
        ) : undefined
      }
      initialNumToRender={6}
      windowSize={3}
    />
  );
});

const styles = StyleSheet.create({
  head: { paddingBottom: space.sm },
  underNotice: { paddingBottom: space.lg },
  underBar: { height: ROOM_FOR_BAR },
});
