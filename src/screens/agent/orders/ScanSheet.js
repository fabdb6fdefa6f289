import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Column';
import { Input } from '../../../components/Input';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useViewfinder } from '../../../hooks/useViewfinder';
import { CameraStage } from '../photos/CameraStage';
import { ProductCard } from './ProductCard';
import { useScans } from './useScans';

const SHOWN_SCANS = 5;
// In a browser one code is typed after another. A phone's keyboard has to close, since it covers what was found.
const STAYS_IN_BOX = Platform.OS === 'web';

export function ScanSheet({ quantities, usual, till, onClose }) {
  const { t } = useTranslation();
  const camera = useViewfinder();
  const { scans, lookUp, onBarcode } = useScans(till);
  const [typed, setTyped] = useState('');

  function find() {
    if (typed.trim()) lookUp(typed.trim());
    setTyped('');
  }

  return (
    <Sheet
      title={t('orders.scan.title')}
      onClose={onClose}
      footer={<Button label={t('actions.done')} onPress={onClose} />}
    >
      <CameraStage camera={camera} purpose="scan" onBarcode={onBarcode} style={styles.stage} />
      <Row>
        <Input
          label={t('orders.scan.type')}
          placeholder={t('orders.scan.type')}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={find}
          blurOnSubmit={!STAYS_IN_BOX}
          inputMode="numeric"
          maxLength={24}
          boxStyle={styles.code}
        />
        <Button variant="secondary" label={t('orders.scan.find')} onPress={find} />
      </Row>
      <Column gap="md" style={styles.results}>
        {scans.length === 0 && camera.status === 'ready' && (
          <Text color="secondary" align="center">
            {t('orders.scan.hint')}
          </Text>
        )}
        {scans.slice(0, SHOWN_SCANS).map(({ key, code, products }) => (
          <Column key={key} gap="md">
            {products.length === 0 && <Notice tone="warning" message={t('orders.scan.unknown', { code })} />}
            {products.length > 1 && <Notice message={t('orders.scan.shared', { count: products.length })} />}
            {products.map((product) => (
              <ProductCard
                key={product.id}
                {...{ product, till }}
                qty={quantities.get(product.id)}
                lastQty={usual.get(product.id)}
              />
            ))}
          </Column>
        ))}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stage: { height: 220 },
  code: { flex: 1 },
  results: { justifyContent: 'center', minHeight: 116 },
});
