import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker, type LatLng, type Region } from 'react-native-maps';

import { Note } from '~/components/ui';
import { useTheme } from '~/contexts/ThemeContext';
import { METERS_PER_DEGREE } from '~/domain/detection/distance';
import { getAppConfig } from '~/native/appConfig';
import type { Coordinate } from '~/types/geofencing';
import type { MapPickerProps } from '~/types/platformComponents';

const BRAZIL: Region = { latitude: -15, longitude: -52, latitudeDelta: 36, longitudeDelta: 36 };
const VISIBLE_RADIUS_COUNT = 3.5;
const CIRCLE_ALPHA_HEX = '33';

function getRegion({ lat, lng }: Coordinate, radiusM: number): Region {
  const delta = (radiusM * VISIBLE_RADIUS_COUNT) / METERS_PER_DEGREE;
  return { latitude: lat, longitude: lng, latitudeDelta: delta, longitudeDelta: delta };
}

function PinMap({ pin, radiusM, accessibilityLabel, onChange }: MapPickerProps) {
  const { colorScheme, colors } = useTheme();
  const mapRef = useRef<MapView>(null);
  const center = pin && { latitude: pin.lat, longitude: pin.lng };

  useEffect(() => {
    if (pin) mapRef.current?.animateToRegion(getRegion(pin, radiusM));
  }, [pin, radiusM]);

  function movePin({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }) {
    onChange({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={accessibilityLabel}
      initialRegion={pin ? getRegion(pin, radiusM) : BRAZIL}
      userInterfaceStyle={colorScheme}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onPress={movePin}
      // Google Maps reports a tap on a labelled place, such as a hospital, only through this event.
      onPoiClick={movePin}>
      {center && (
        <Circle
          center={center}
          radius={radiusM}
          strokeWidth={2}
          strokeColor={colors.primary}
          fillColor={colors.primary + CIRCLE_ALPHA_HEX}
        />
      )}
      {center && (
        <Marker draggable coordinate={center} pinColor={colors.primary} onDragEnd={movePin} />
      )}
    </MapView>
  );
}

/** Fills its parent. Google Maps crashes without an API key, so such a build explains instead. */
export function MapPicker(props: MapPickerProps) {
  const { t } = useTranslation();
  if (Platform.OS === 'android' && !getAppConfig().hasGoogleMapsKey) {
    return (
      <View style={{ flex: 1, justifyContent: 'center', padding: 20 }}>
        <Note icon="map-marker-off-outline" text={t('workplaces.location.mapUnavailable')} />
      </View>
    );
  }
  return <PinMap {...props} />;
}
