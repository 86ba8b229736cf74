import 'maplibre-gl/dist/maplibre-gl.css';

import {
  type CSSProperties,
  type PropsWithChildren,
  useCallback,
  useEffect,
  useState,
} from 'react';
import maplibre from 'maplibre-gl';
import { Protocol } from 'pmtiles';
import { createPortal } from 'react-dom';

import type { Coordinates, MapViewProps } from '@app/platform';
import {
  CAMERA_LIMITS,
  CAMERA_PADDING,
  getCameraBounds,
} from '@app/platform/map/camera';
import { OriginMarker, PinMarker } from '@app/platform/map/markers';
import { buildMapStyleJson } from '@app/platform/map/style';
import { useTheme } from '@app/theme';

const ASSET_URLS = import.meta.glob<string>('./basemap/**/*.{pbf,pmtiles}', {
  base: '../../../assets',
  query: '?url',
  import: 'default',
  eager: true,
});

maplibre.addProtocol('pmtiles', new Protocol().tile);

function resolveAssetUrl(url: string): string {
  const path = ASSET_URLS[url.replace('asset://', './')];
  return path === undefined ? url : location.origin + path;
}

function useMap() {
  const [map, setMap] = useState<maplibre.Map>();
  const attachContainer = useCallback((container: HTMLDivElement) => {
    const newMap = new maplibre.Map({
      ...CAMERA_LIMITS,
      container,
      attributionControl: false,
      dragRotate: false,
      scrollZoom: false,
      fadeDuration: 0,
      transformRequest: url => ({ url: resolveAssetUrl(url) }),
    });
    newMap.on('dataloading', () => (container.ariaBusy = 'true'));
    newMap.on('idle', () => (container.ariaBusy = 'false'));
    setMap(newMap);
    return () => {
      setMap(undefined);
      newMap.remove();
    };
  }, []);
  return { map, attachContainer };
}

interface MarkerProps {
  map: maplibre.Map;
  coordinates: Coordinates;
  isRaised?: boolean;
}

function Marker({
  map,
  coordinates: { lat, lng },
  isRaised,
  children,
}: PropsWithChildren<MarkerProps>) {
  const [element] = useState(() => document.createElement('div'));

  useEffect(() => {
    const marker = new maplibre.Marker({ element });
    marker.setLngLat([lng, lat]).addTo(map);
    // The child has its own role and label.
    element.removeAttribute('role');
    element.removeAttribute('aria-label');
    element.style.zIndex = isRaised ? '1' : '0';
    return () => {
      marker.remove();
    };
  }, [map, element, lat, lng, isRaised]);

  return createPortal(children, element);
}

export function WebGlMap({
  origin,
  pins,
  selectedPinId,
  onPinPress,
}: MapViewProps) {
  const { isDark } = useTheme();
  const { map, attachContainer } = useMap();
  const [west, south, east, north] = getCameraBounds({ origin, pins });

  useEffect(() => {
    const tilesUrl = resolveAssetUrl('asset://basemap/uk-overview.pmtiles');
    map?.setStyle(JSON.parse(buildMapStyleJson(tilesUrl, isDark)));
  }, [map, isDark]);

  useEffect(() => {
    function fitCamera(): void {
      map?.fitBounds([west, south, east, north], {
        padding: CAMERA_PADDING,
        animate: false,
      });
    }
    fitCamera();
    // A map on a hidden screen has no size until that screen is shown.
    return map?.on('resize', fitCamera).unsubscribe;
  }, [map, west, south, east, north]);

  return (
    <div ref={attachContainer} aria-busy style={containerStyle}>
      {map && origin && (
        <Marker map={map} coordinates={origin}>
          <OriginMarker />
        </Marker>
      )}
      {map &&
        pins.map(pin => (
          <Marker
            key={pin.id}
            map={map}
            coordinates={pin.coordinates}
            isRaised={pin.id === selectedPinId}
          >
            <div onClick={() => onPinPress?.(pin.id)}>
              <PinMarker pin={pin} isSelected={pin.id === selectedPinId} />
            </div>
          </Marker>
        ))}
    </div>
  );
}

const containerStyle: CSSProperties = { position: 'absolute', inset: 0 };
