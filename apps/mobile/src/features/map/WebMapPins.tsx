import type * as MapLibre from 'maplibre-gl';
import { memo, type ReactNode, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { Touchable } from '../../ui/Touchable';
import { useColors } from '../../ui/theme';
import { useReducedMotion } from '../../ui/use-reduced-motion';
import type { MapMarker, StoreMapProps } from './map-types';
import { type Box, type Placement, placePins } from './pin-layout';

export interface OpenedMap {
  library: typeof MapLibre;
  map: MapLibre.Map;
}

type Elements = Map<string, HTMLElement>;

/** Joins a pin that has moved aside to its true point. */
function Leader({ dx, dy }: Pick<Placement, 'dx' | 'dy'>): ReactNode {
  const { ink } = useColors();
  return (
    <svg
      aria-hidden="true"
      style={{ position: 'absolute', left: '50%', top: '50%', width: 1, height: 1, overflow: 'visible' }}
    >
      <line x2={dx} y2={dy} stroke={ink} strokeWidth={1.5} />
      <circle r={3} fill={ink} />
    </svg>
  );
}

interface PinProps extends Partial<Placement> {
  opened: OpenedMap;
  marker: MapMarker;
  elements: Elements;
  animated: boolean;
}

const Pin = memo(function Pin(props: PinProps): ReactNode {
  const { opened, marker, elements, animated, dx = 0, dy = 0, inView } = props;
  const { key, lat, lon, label, drawing, onPress } = marker;
  const [element] = useState(() => document.createElement('div'));
  useEffect(() => {
    const placed = new opened.library.Marker({ element }).setLngLat([lon, lat]).addTo(opened.map);
    // MapLibre makes the wrapper a button named "Map marker", which would hide ours.
    element.removeAttribute('role');
    element.removeAttribute('aria-label');
    element.style.pointerEvents = 'none';
    elements.set(key, element);
    return () => {
      elements.delete(key);
      placed.remove();
    };
  }, [opened, element, elements, key, lat, lon]);
  return createPortal(
    <>
      {inView && (dx !== 0 || dy !== 0) && <Leader dx={dx} dy={dy} />}
      <div
        style={{
          pointerEvents: 'auto',
          translate: `${dx}px ${dy}px`,
          transition: animated ? 'translate 120ms' : undefined,
        }}
      >
        <Touchable
          role={onPress ? 'button' : 'img'}
          aria-label={label}
          // The focus must be seen. The arrow keys pan to the other pins, and a screen reader reads them all.
          tabIndex={onPress && inView ? 0 : -1}
          onPress={onPress}
        >
          {drawing}
        </Touchable>
      </div>
    </>,
    element,
  );
});

function placeMarkers(
  map: MapLibre.Map,
  markers: readonly MapMarker[],
  elements: Elements,
  controls: Element | null,
): Record<string, Placement | undefined> {
  const frame = map.getContainer().getBoundingClientRect();
  function boxOfControl(control: Element): Box {
    const { x, y, width, height } = control.getBoundingClientRect();
    return { x: x - frame.x, y: y - frame.y, width, height };
  }
  function boxOfMarker({ key, lat, lon }: MapMarker): Box {
    const { x, y } = map.project([lon, lat]);
    const { offsetWidth: width = 0, offsetHeight: height = 0 } = elements.get(key) ?? {};
    return { x: x - width / 2, y: y - height / 2, width, height };
  }
  const pins = markers.filter(({ onPress }) => onPress);
  const placements = placePins(pins.map(boxOfMarker), frame, [
    ...[...map.getContainer().querySelectorAll('.maplibregl-ctrl'), controls].flatMap((control) =>
      control ? boxOfControl(control) : [],
    ),
    ...markers.filter(({ onPress }) => !onPress).map(boxOfMarker),
  ]);
  return Object.fromEntries(pins.map(({ key }, at) => [key, placements[at]]));
}

type Props = Pick<StoreMapProps, 'markers' | 'controls'> & { opened: OpenedMap };

/** The markers of the web's map. Whenever it rests, they are laid out so that none is cut off or covered. */
export function WebMapPins({ opened, markers, controls }: Props): ReactNode {
  const animated = !useReducedMotion();
  const [elements] = useState<Elements>(() => new Map());
  const [placements, setPlacements] = useState<ReturnType<typeof placeMarkers>>({});
  // The end of a move or a resize brings new markers.
  useEffect(() => {
    if (opened.map.isMoving()) return;
    setPlacements(placeMarkers(opened.map, markers, elements, controls.current as Element | null));
  }, [opened, markers, elements, controls]);
  return markers.map((marker) => (
    <Pin key={marker.key} {...{ opened, marker, elements, animated }} {...placements[marker.key]} />
  ));
}
