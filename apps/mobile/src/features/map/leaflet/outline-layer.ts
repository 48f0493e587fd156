import { neighboursOutline, thailandOutline } from '@haabaan/core/coastline';
import L from 'leaflet';
import { colors } from '@/theme';

export const SEA = `color-mix(in srgb, ${colors.tint} 50%, ${colors.black})`;
const LAND = `color-mix(in srgb, ${colors.outline} 40%, ${colors.recess})`;
const SHORE = `color-mix(in srgb, ${colors.muted} 25%, ${colors.outline})`;

/** A faint dot grid, by which the eye follows a pan where no coast is in view. */
class DotGrid extends L.GridLayer {
  protected override createTile(): HTMLElement {
    const tile = document.createElement('div');
    tile.style.background = `radial-gradient(${colors.ink}14 1px, transparent 1.5px) 0 0 / 32px 32px`;
    return tile;
  }
}

/** Thailand drawn from the bundled outline, with shallows around its coast. */
export function outlineLayer(): L.Layer {
  const renderer = L.canvas({ padding: 0.4, pane: 'tilePane' });
  const shared = { renderer, interactive: false, fillOpacity: 1, smoothFactor: 0.5 };
  const thailand = thailandOutline();
  const shallows = (weight: number): L.Layer =>
    L.polygon(thailand, { ...shared, fill: false, color: colors.accent, opacity: 0.07, weight });
  return L.layerGroup([
    shallows(26),
    shallows(10),
    L.polygon(neighboursOutline(), { ...shared, fillColor: colors.card, color: colors.card, weight: 3 }),
    L.polygon(thailand, { ...shared, fillColor: LAND, color: SHORE, weight: 1 }),
    new DotGrid({ zIndex: 200 }),
  ]);
}
