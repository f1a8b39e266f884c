import Constants, { ExecutionEnvironment } from 'expo-constants';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import GoogleMap, { Marker, PROVIDER_GOOGLE, type Region } from 'react-native-maps';
import { useScheme } from '../../ui/theme';
import { useReducedMotion } from '../../ui/use-reduced-motion';
import {
  type Bounds,
  FRAME_PADDING,
  MAP_LOAD_TIMEOUT_MS,
  type MapMarker,
  type StoreMapProps,
} from './map-types';

const REDRAW_MS = 500;

/** Android crashes when a map mounts without a key. Expo Go has its own there. */
function hasKey(): boolean {
  const inExpoGo = Constants.executionEnvironment === ExecutionEnvironment.StoreClient;
  return Constants.expoConfig?.extra?.googleMaps?.[Platform.OS] || (inExpoGo && Platform.OS === 'android');
}

function regionOf([west, south, east, north]: Bounds): Region {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

function Pin({ marker }: { marker: MapMarker }): ReactNode {
  // A marker is a snapshot of its drawing. Taking it on every frame makes panning stutter.
  const [drawn, setDrawn] = useState<string>();
  const look = `${useScheme()} ${marker.label}`;
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(look), REDRAW_MS);
    return () => clearTimeout(timer);
  }, [look]);
  return (
    <Marker
      accessible
      accessibilityRole={marker.onPress ? 'button' : 'image'}
      accessibilityLabel={marker.label}
      coordinate={{ latitude: marker.lat, longitude: marker.lon }}
      anchor={{ x: 0.5, y: 0.5 }}
      tracksViewChanges={drawn !== look}
      onPress={marker.onPress}
    >
      {/* Android sizes a marker by its first child, which React Native would flatten away. */}
      <View collapsable={false}>{marker.drawing}</View>
    </Marker>
  );
}

export function StoreMap({ frame, markers, onView, onFail }: StoreMapProps): ReactNode {
  const map = useRef<GoogleMap>(null);
  const scheme = useScheme();
  const animated = !useReducedMotion();
  const { width } = useWindowDimensions();
  const [loaded, setLoaded] = useState(false);
  const usable = hasKey();

  // The map has no error event: tiles that never come are the only sign.
  useEffect(() => {
    if (loaded) return;
    const timer = setTimeout(onFail, usable ? MAP_LOAD_TIMEOUT_MS : 0);
    return () => clearTimeout(timer);
  }, [loaded, usable, onFail]);

  useEffect(() => {
    if (!loaded) return;
    const [west, south, east, north] = frame;
    const corners = [
      { latitude: south, longitude: west },
      { latitude: north, longitude: east },
    ];
    const edgePadding = {
      top: FRAME_PADDING,
      right: FRAME_PADDING,
      bottom: FRAME_PADDING,
      left: FRAME_PADDING,
    };
    map.current?.fitToCoordinates(corners, { edgePadding, animated });
  }, [loaded, frame, animated]);

  function report({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): void {
    const [halfWidth, halfHeight] = [longitudeDelta / 2, latitudeDelta / 2];
    onView({
      bounds: [longitude - halfWidth, latitude - halfHeight, longitude + halfWidth, latitude + halfHeight],
      zoom: Math.log2((360 / longitudeDelta) * (width / 512)),
    });
  }

  if (!usable) return null;
  return (
    <GoogleMap
      ref={map}
      testID="map"
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={regionOf(frame)}
      userInterfaceStyle={scheme}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => report(regionOf(frame))}
      onMapLoaded={() => setLoaded(true)}
      onRegionChangeComplete={report}
    >
      {markers.map((marker) => (
        <Pin key={marker.key} marker={marker} />
      ))}
    </GoogleMap>
  );
}
