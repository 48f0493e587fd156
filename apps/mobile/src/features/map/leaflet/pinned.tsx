import L from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import type { Point } from '../camera';
import type { MapPin } from '../surface';

interface Props extends PropsWithChildren, Point, Pick<MapPin, 'action' | 'selected'> {
  map: L.Map;
  /** Points below the place itself. */
  shift?: number;
}

/** Holds React content over a point of the map. With an action it is a button. */
export function Pinned({ map, lat, lng, action, selected, shift = 0, children }: Props): ReactElement {
  const [holder] = useState(() => document.createElement('div'));
  const hadFocus = useRef(false);
  const pressable = !!action;
  const press = useEffectEvent(() => action?.onPress());

  useEffect(() => {
    const marker = L.marker([lat, lng], {
      icon: L.divIcon({ html: holder, className: '', iconSize: [0, 0] }),
      pane: pressable ? 'markerPane' : 'shadowPane',
      interactive: pressable,
      keyboard: false,
      riseOnHover: true,
    });
    // Leaflet's own click, unlike the button's, does not fire at the end of a drag.
    marker.on('click', () => press()).addTo(map);
    return () => {
      marker.remove();
      // A cluster that parts takes its button with it, and the keyboard stays on the map.
      if (hadFocus.current && document.activeElement === document.body)
        map.getContainer().focus({ preventScroll: true });
    };
  }, [map, holder, lat, lng, pressable]);

  const style = { position: 'absolute', width: 'max-content', translate: `-50% calc(${shift}px - 50%)` } as const;
  return createPortal(
    action ? (
      <button
        type="button"
        data-tap="on"
        aria-label={action.label}
        aria-expanded={selected || undefined}
        style={{ ...style, padding: 0, border: 0, borderRadius: 22, background: 'none', cursor: 'pointer' }}
        onFocus={() => (hadFocus.current = true)}
        // A button that is being removed may also blur, and then nothing else has taken the focus.
        onBlur={({ relatedTarget }) => (hadFocus.current = !relatedTarget)}
        tabIndex={map.getBounds().contains([lat, lng]) ? 0 : -1}
        // A click from the keyboard has no position, and Leaflet would drop it after a drag.
        onClickCapture={(event) => {
          if (event.detail > 0) return;
          event.stopPropagation();
          action.onPress();
        }}
      >
        {children}
      </button>
    ) : (
      <div aria-hidden style={style}>
        {children}
      </div>
    ),
    holder,
  );
}
