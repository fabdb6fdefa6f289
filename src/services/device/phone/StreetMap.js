import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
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
  const [ready, setReady] = useState(false);
  const [following, setFollowing] = useState(true);
  const region = regionOf(overview, frame);
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;

  useEffect(() => {
    if (ready && following) map.current.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
  }, [ready, following, latitude, longitude, latitudeDelta, longitudeDelta]);

  return (
    <>
      <View onTouchStart={() => setFollowing(false)} style={styles.fill}>
        <MapView
          ref={map}
          accessibilityLabel={label}
          initialRegion={region}
          onMapReady={() => setReady(true)}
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
          {pins.map(({ id, text, color, hollow, raised, ...pin }) => (
            // Android keeps a picture of each marker, so a new face is a new marker.
            <Marker
              key={[id, text, color, hollow].join()}
              coordinate={toCoordinate(pin)}
              title={pin.description ?? pin.label}
              onCalloutPress={() => pin.onPress?.()}
              {...(raised ? ABOVE_POINT : ON_POINT)}
            >
              <View collapsable={false} style={styles.marker}>
                <PinFace text={text} color={color} hollow={hollow} />
                {raised && <View style={[styles.stem, { backgroundColor: color }]} />}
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
