import { coastlineStyle, DOTS, dotImage } from '@salon/frontend/coastline-style';
import { PALETTE } from '@salon/frontend/palette';
import type * as MapLibre from 'maplibre-gl';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useService } from '../../data/service';
import { useStrings } from '../../strings/language';
import { mapStrings } from '../../strings/map';
import { useScheme } from '../../ui/theme';
import { loadMapLibre } from './load-maplibre';
import { FRAME_PADDING, MAP_LOAD_TIMEOUT_MS, type StoreMapProps } from './map-types';
import { type OpenedMap, WebMapPins } from './WebMapPins';

/** MapLibre shows the whole world when the padding leaves no room, as on a phone held sideways. */
function paddingIn({ clientWidth, clientHeight }: HTMLElement): number {
  return Math.min(FRAME_PADDING, clientWidth / 4, clientHeight / 4);
}

export function StoreMap({ frame, markers, controls, onView, onFail }: StoreMapProps): ReactNode {
  const title = useStrings(mapStrings).mapOfStores;
  const scheme = useScheme();
  const styleUrl = useService()?.mapStyleUrl;
  const container = useRef<HTMLDivElement>(null);
  const shown = useRef(frame);
  const [opened, setOpened] = useState<OpenedMap>();

  useEffect(() => {
    let map: MapLibre.Map | undefined;
    let left = false;
    const timer = setTimeout(onFail, MAP_LOAD_TIMEOUT_MS);

    async function open(): Promise<void> {
      const library = await loadMapLibre();
      if (left || !container.current) return;
      const created = new library.Map({
        container: container.current,
        style: styleUrl ?? coastlineStyle(PALETTE[scheme]),
        bounds: shown.current,
        fitBoundsOptions: { padding: paddingIn(container.current) },
        maxZoom: 18,
        maxPitch: 0,
        dragRotate: false,
        renderWorldCopies: false,
        attributionControl: { compact: false },
        locale: { 'Map.Title': title },
      });
      map = created;
      created.touchZoomRotate.disableRotation();
      created.keyboard.disableRotation();
      created.addControl(new library.ScaleControl());
      const report = (): void =>
        onView({ bounds: created.getBounds().toArray().flat() as typeof frame, zoom: created.getZoom() });
      created.on('moveend', report);
      // Once the style is there, a missing tile is no reason to give up the map.
      created.on('error', onFail);
      created.once('style.load', () => {
        clearTimeout(timer);
        created.off('error', onFail);
        created.addImage(DOTS, dotImage());
        report();
        setOpened({ library, map: created });
      });
    }

    open().catch(onFail);
    return () => {
      left = true;
      clearTimeout(timer);
      setOpened(undefined);
      map?.remove();
    };
  }, [styleUrl, scheme, title, onView, onFail]);

  useEffect(() => {
    if (!opened || shown.current === frame) return;
    shown.current = frame;
    opened.map.fitBounds(frame, {
      padding: paddingIn(opened.map.getContainer()),
      duration: 240,
      linear: true,
    });
  }, [opened, frame]);

  return (
    <>
      <link rel="stylesheet" href="/maplibre-gl.css" />
      <div ref={container} style={{ position: 'absolute', inset: 0, overflow: 'hidden', zIndex: 0 }} />
      {opened && <WebMapPins opened={opened} markers={markers} controls={controls} />}
    </>
  );
}
