import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import { fromFrame } from '../../../components/map/camera';
import { MapButtons } from '../../../components/map/MapButtons';
import { PinFace } from '../../../components/map/PinFace';
import { PIN_LIFT, PIN_SIZE } from '../../../components/map/pinLayout';

const STEM = PIN_LIFT - PIN_SIZE / 2;
const DASHES = [4, 8];

// Google's maps place a marker by `anchor`, and Apple's by `centerOffset`.
const ON_POINT = { anchor: { x: 0.5, y: 0.5 }, zIndex: 1 };
const ABOVE_POINT = { anchor: { x: 0.5, y: 1 }, centerOffset: { x: 0, y: -(PIN_SIZE + STEM) / 2 }, zIndex: 2 };

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

const markerKey = ({ id, text, color, hollow }) => [id, text, color, hollow].join();

// On Android, react-native-maps 1.27 loses track of its children when one is inserted among them, or changes while the
// screen is hidden: old pins stay for good, or the app ends. So there each set of pins and lines gets a map of its own.
const mapKeyOf = (pins, lines) =>
  Platform.OS === 'android' ? JSON.stringify([pins.map(markerKey), lines.map(({ id }) => id)]) : 'map';

function regionOf(camera, frame) {
  const [north, south] = [0, frame.height].map((y) => fromFrame(camera, frame, { x: frame.width / 2, y }));
  return {
    latitude: (north.lat + south.lat) / 2,
    longitude: north.lng,
    latitudeDelta: north.lat - south.lat,
    longitudeDelta: 360 * Math.min(1, frame.width / camera.scale),
  };
}

/** The platform's own map, for display only: it asks for no position, place or directions. */
export function StreetMap({ label, pins, lines, frame, overview }) {
  const map = useRef(null);
  const mapKey = mapKeyOf(pins, lines);
  const [readyMap, setReadyMap] = useState(null);
  const [following, setFollowing] = useState(true);
  const [lastRegion, setLastRegion] = useState(null);
  const region = regionOf(overview, frame);
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;

  useEffect(() => {
    if (!following || readyMap !== map.current) return;
    readyMap?.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
  }, [readyMap, following, latitude, longitude, latitudeDelta, longitudeDelta]);

  return (
    <>
      <View onTouchStart={() => setFollowing(false)} style={styles.fill}>
        <MapView
          key={mapKey}
          ref={map}
          accessibilityLabel={label}
          initialRegion={following ? region : (lastRegion ?? region)}
          onMapReady={() => setReadyMap(map.current)}
          onRegionChangeComplete={(shown) => setLastRegion(shown)}
          showsScale
          pitchEnabled={false}
          rotateEnabled={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
          userInterfaceStyle="light"
          style={styles.fill}
        >
          {lines.map(({ id, points, color, dashed }) => (
            <Polyline
              key={id}
              coordinates={points.map(toCoordinate)}
              strokeColor={color}
              strokeWidth={3}
              lineDashPattern={dashed ? DASHES : undefined}
            />
          ))}
          {pins.map((pin) => (
            // Android keeps a picture of each marker, so a new face is a new marker.
            <Marker
              key={markerKey(pin)}
              coordinate={toCoordinate(pin)}
              title={pin.description ?? pin.label}
              onCalloutPress={() => pin.onPress?.()}
              {...(pin.raised ? ABOVE_POINT : ON_POINT)}
            >
              <View collapsable={false} style={styles.marker}>
                <PinFace text={pin.text} color={pin.color} hollow={pin.hollow} />
                {pin.raised && <View style={[styles.stem, { backgroundColor: pin.color }]} />}
              </View>
            </Marker>
          ))}
        </MapView>
      </View>
      <MapButtons onFit={() => setFollowing(true)} />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  marker: { alignItems: 'center', width: PIN_SIZE },
  stem: { height: STEM, width: 3 },
});
