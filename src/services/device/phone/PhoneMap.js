import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { DrawnMap } from '../../../components/map/DrawnMap';
import { StreetMap } from './StreetMap';

/** Android's map ends the app if it is opened without a key, so a build that has none draws the map as browsers do. */
export function PhoneMap(map) {
  const hasStreets = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapsKey;
  return hasStreets ? <StreetMap {...map} /> : <DrawnMap {...map} />;
}
