import { useEffect, useState } from 'react';
import { StyleSheet, Text } from 'react-native';
import { Camera, Map, Marker } from '@maplibre/maplibre-react-native';
import { useTranslation } from 'react-i18next';

import { typography, useTheme } from '@app/theme';

import type { MapViewProps } from '../interfaces/components';
import {
  CAMERA_LIMITS,
  CAMERA_PADDING,
  getCameraBounds,
  toLngLat,
} from '../map/camera';
import { MapFrame } from '../map/MapFrame';
import { OriginMarker, PinMarker } from '../map/markers';
import { buildMapStyleJson } from '../map/style';
import { loadTilesUrl } from './mapTiles';

type TilesState =
  { status: 'loading' | 'failed' } | { status: 'loaded'; url: string };

function useTiles(): TilesState {
  const [state, setState] = useState<TilesState>({ status: 'loading' });
  useEffect(() => {
    loadTilesUrl().then(
      url => setState({ status: 'loaded', url }),
      () => setState({ status: 'failed' }),
    );
  }, []);
  return state;
}

function LoadedMap({
  tilesUrl,
  origin,
  pins,
  selectedPinId,
  onPinPress,
}: MapViewProps & { tilesUrl: string }) {
  const { isDark } = useTheme();
  const viewState = {
    bounds: getCameraBounds({ origin, pins }),
    padding: CAMERA_PADDING,
  };
  return (
    <Map
      mapStyle={buildMapStyleJson(tilesUrl, isDark)}
      // A SurfaceView ignores the rounded corners and transitions of its parent.
      androidView="texture"
      attribution={false}
      logo={false}
      touchPitch={false}
      touchRotate={false}
    >
      <Camera {...CAMERA_LIMITS} {...viewState} initialViewState={viewState} />
      {origin && (
        <Marker lngLat={toLngLat(origin)}>
          <OriginMarker />
        </Marker>
      )}
      {pins.map(pin => (
        <Marker
          key={pin.id}
          lngLat={toLngLat(pin.coordinates)}
          onPress={() => onPinPress?.(pin.id)}
          style={pin.id === selectedPinId ? styles.selectedPin : styles.pin}
        >
          <PinMarker pin={pin} isSelected={pin.id === selectedPinId} />
        </Marker>
      ))}
    </Map>
  );
}

export function MapView({ style, ...props }: MapViewProps) {
  const { t } = useTranslation('platform');
  const { colors } = useTheme();
  const tiles = useTiles();
  return (
    <MapFrame style={style}>
      {tiles.status === 'loaded' && (
        <LoadedMap {...props} tilesUrl={tiles.url} />
      )}
      {tiles.status === 'failed' && (
        <Text style={[styles.error, { color: colors.text }]}>
          {t('map.loadFailed')}
        </Text>
      )}
    </MapFrame>
  );
}

const styles = StyleSheet.create({
  pin: { zIndex: 1 },
  selectedPin: { zIndex: 2 },
  error: { ...typography.footnote, margin: 'auto' },
});
