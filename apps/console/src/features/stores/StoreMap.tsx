import 'maplibre-gl/dist/maplibre-gl.css';
import { Box, Text, useComputedColorScheme } from '@mantine/core';
import { listStores } from '@salon/contract/stores';
import type { Position } from '@salon/domain/stores/distance';
import { coastlineStyle, DOTS, dotImage } from '@salon/frontend/coastline-style';
import { paletteFor } from '@salon/frontend/palette';
import { LngLatBounds, Map as MapLibre, Marker, NavigationControl, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?url';
import { type ReactNode, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useRead, useService } from '../../data/queries.ts';
import { useStrings } from '../../strings/language.ts';
import { storesStrings } from '../../strings/stores.ts';

setWorkerUrl(workerUrl);

export interface Pin extends Position {
  code: string;
}

interface StoreMapProps {
  pins: readonly Pin[];
  /** A pin was dragged. */
  onMove: (pin: Pin) => void;
  onClick?: (position: Position) => void;
}

/** To about a metre. */
function positionOf({ lat, lng }: { lat: number; lng: number }): Position {
  return { lat: Number(lat.toFixed(5)), lon: Number(lng.toFixed(5)) };
}

/** Pins that can be dragged. With none, it shows where the chain's other stores are. */
export default function StoreMap({ pins, onMove, onClick }: StoreMapProps): ReactNode {
  const t = useStrings(storesStrings);
  const service = useService();
  const scheme = useComputedColorScheme();
  const colors = useMemo(() => paletteFor(service?.accent)[scheme], [service?.accent, scheme]);
  const styleUrl = service?.mapStyleUrl;
  const others = useRead(listStores).data?.stores;
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibre | 'failed'>();
  const moved = useEffectEvent(onMove);
  const clicked = useEffectEvent((position: Position) => onClick?.(position));

  useEffect(() => {
    let created: MapLibre;
    try {
      created = new MapLibre({
        container: container.current as HTMLElement,
        style: styleUrl ?? coastlineStyle(colors),
        dragRotate: false,
        renderWorldCopies: false,
        attributionControl: { compact: false },
      });
    } catch {
      // The browser has no WebGL.
      return setMap('failed');
    }
    created.addControl(new NavigationControl({ showCompass: false }));
    created.once('style.load', () => created.addImage(DOTS, dotImage()));
    created.on('click', ({ lngLat }) => clicked(positionOf(lngLat.wrap())));
    setMap(created);
    return () => created.remove();
  }, [styleUrl, colors]);

  useEffect(() => {
    if (!map || map === 'failed') return;
    const markers = pins.map(({ code, lat, lon }) => {
      const marker = new Marker({ color: colors.accent, draggable: true }).setLngLat([lon, lat]).addTo(map);
      marker.getElement().title = code;
      marker.on('dragend', () => moved({ code, ...positionOf(marker.getLngLat().wrap()) }));
      return marker;
    });
    const wanted = pins.length > 0 ? pins : (others ?? []);
    const isInView =
      map.getZoom() > 2 && wanted.every(({ lat, lon }) => map.getBounds().contains([lon, lat]));
    if (wanted.length > 0 && !isInView) {
      const bounds = wanted.reduce((all, { lat, lon }) => all.extend([lon, lat]), new LngLatBounds());
      map.fitBounds(bounds, { padding: 48, maxZoom: styleUrl ? 15 : 8, animate: false });
    }
    return () => {
      for (const marker of markers) marker.remove();
    };
  }, [map, pins, others, colors, styleUrl]);

  if (map === 'failed') return <Text c="warn">{t.mapFailed}</Text>;
  return (
    <>
      <Box ref={container} h={300} c="black" />
      {!styleUrl && (
        <Text c="dimmed" size="xs">
          {t.noStreets}
        </Text>
      )}
    </>
  );
}
