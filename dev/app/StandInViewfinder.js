import { Image } from 'expo-image';
import { useEffect, useImperativeHandle, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../src/components/Button';
import { useRecords } from '../../src/hooks/useRecords';
import { shrinkPhoto } from '../../src/services/device/camera/shrinkPhoto';
import { space } from '../../src/styles/theme';

/** A camera for a computer that has none: it faces a drawn shelf, and reads the catalogue's barcodes in turn. */
export function StandInViewfinder({ ref, onBarcode, onStatus }) {
  const [turn, setTurn] = useState(1);
  const barcodes = useRecords('product').flatMap(({ barcode }) => barcode || []);
  const uri = `/dev/shelf/${turn}`;

  useEffect(() => onStatus('ready'), [onStatus]);
  useImperativeHandle(ref, () => ({ takePhoto: () => shrinkPhoto(uri).finally(() => setTurn(turn + 1)) }));

  function scan() {
    onBarcode(barcodes[turn % barcodes.length]);
    setTurn(turn + 1);
  }

  return (
    <>
      <Image source={{ uri }} accessibilityLabel="A drawn shelf" style={StyleSheet.absoluteFill} />
      {onBarcode && barcodes.length > 0 && (
        <Button small variant="secondary" label="Dev camera: read a barcode" onPress={scan} style={styles.scan} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scan: { alignSelf: 'center', bottom: space.sm, position: 'absolute' },
});
