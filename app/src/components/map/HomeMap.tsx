import type { Point } from '@mls/core/contracts';
import { boxAround } from '@mls/core/geo';
import Constants from 'expo-constants';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Circle, type LatLng, Marker } from 'react-native-maps';
import { radius, size, useTheme } from '@/theme';
import { DrawnMap } from './DrawnMap';
import { HomePin, Pin } from './Pin';
import { ringsAround } from './rings';
import type { HomeMapProps } from './types';

const METERS_PER_MILE = 1609.344;
const CENTERED = { x: 0.5, y: 0.5 };

/** Android's map crashes the app in a build that has no Google Maps key. */
const HAS_TILES = Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;

const coordinateOf = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });

function TiledMap({ label, center, home, pins = [], onMove }: HomeMapProps) {
  const { colors, dark } = useTheme();
  const { reach, rings } = ringsAround(center, pins);
  const { north, south, east, west } = boxAround(center, reach);
  const move = ({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }) =>
    onMove?.({ lat: coordinate.latitude, lng: coordinate.longitude });

  return (
    <View aria-label={label} style={styles.frame}>
      <MapView
        key={`${center.lat} ${center.lng}`}
        style={StyleSheet.absoluteFill}
        initialRegion={{ ...coordinateOf(center), latitudeDelta: north - south, longitudeDelta: east - west }}
        userInterfaceStyle={dark ? 'dark' : 'light'}
        // Until the pin is being moved, a drag scrolls the page that the map is on.
        scrollEnabled={onMove !== undefined}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        onPress={move}
      >
        {pins.length > 0 &&
          rings.map((miles) => (
            <Circle
              key={miles}
              center={coordinateOf(center)}
              radius={miles * METERS_PER_MILE}
              strokeColor={colors.faintText}
            />
          ))}
        {pins.map(({ key, point, kind, mark, title }) => (
          <Marker key={key} coordinate={coordinateOf(point)} anchor={CENTERED} title={title}>
            <Pin kind={kind} mark={mark} />
          </Marker>
        ))}
        {home && (
          <Marker
            coordinate={coordinateOf(home)}
            anchor={CENTERED}
            zIndex={1}
            draggable={onMove !== undefined}
            onDragEnd={move}
          >
            <HomePin />
          </Marker>
        )}
      </MapView>
    </View>
  );
}

export const HomeMap = HAS_TILES ? TiledMap : DrawnMap;

const styles = StyleSheet.create({
  frame: { height: size.map, overflow: 'hidden', borderRadius: radius.card },
});
