import L from 'leaflet';
import { colors } from '@/theme';

export const SEA = `color-mix(in srgb, ${colors.tint} 50%, ${colors.black})`;

/** A faint dot grid, by which the eye follows a pan where no coast is in view. */
class DotGrid extends L.GridLayer {
  protected override createTile(): HTMLElement {
    const tile = document.createElement('div');
    tile.style.background = `radial-gradient(${colors.ink}14 1px, transparent 1.5px) 0 0 / 32px 32px`;
    return tile;
  }
}

export function outlineLayer(): L.Layer {
  return new DotGrid();
}
