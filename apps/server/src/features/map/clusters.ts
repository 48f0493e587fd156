import {
  degreesPerPoint,
  PIN_ROOM,
  type Bounds,
  type Cluster,
  type ClusteredMap,
  type Viewport,
} from '@haabaan/core/map';
import type { MatchedPins, Pin } from '../../services';

/** Enough for a 4K window. A viewport that would need more is clustered at a wider zoom. */
const MAX_CELLS = 10_000;

/** The smallest bounds around some points. */
class Extent implements Bounds {
  south = Infinity;
  west = Infinity;
  north = -Infinity;
  east = -Infinity;

  reach(lat: number, lng: number): void {
    if (lat < this.south) this.south = lat;
    if (lat > this.north) this.north = lat;
    if (lng < this.west) this.west = lng;
    if (lng > this.east) this.east = lng;
  }
}

class Group extends Extent {
  count = 0;
  latSum = 0;
  lngSum = 0;

  constructor(public cheapest: Pin) {
    super();
  }

  get lat(): number {
    return this.latSum / this.count;
  }

  get lng(): number {
    return this.lngSum / this.count;
  }

  add(lat: number, lng: number): void {
    this.count++;
    this.latSum += lat;
    this.lngSum += lng;
    this.reach(lat, lng);
  }

  absorb(other: Group): void {
    this.count += other.count;
    this.latSum += other.latSum;
    this.lngSum += other.lngSum;
    this.reach(other.south, other.west);
    this.reach(other.north, other.east);
    if (other.cheapest.price < this.cheapest.price) this.cheapest = other.cheapest;
  }

  toCluster(): Cluster {
    const { lat, lng, count, cheapest, south, west, north, east } = this;
    const bounds = { south, west, north, east };
    return { lat, lng, count, listingId: cheapest.id, priceThb: Math.round(cheapest.price), bounds };
  }
}

interface Grid {
  cellWidth: number;
  cellHeight: number;
  firstColumn: number;
  firstRow: number;
  columns: number;
  rows: number;
}

/** Cells a pin in size, fixed to the earth so that panning regroups nothing, and reaching one past each edge. */
function gridOver(viewport: Viewport): Grid {
  const step = degreesPerPoint(viewport.zoom);
  const [cellWidth, cellHeight] = [PIN_ROOM.width * step, PIN_ROOM.height * step];
  const firstColumn = Math.floor(viewport.west / cellWidth) - 1;
  const firstRow = Math.floor(viewport.south / cellHeight) - 1;
  const columns = Math.floor(viewport.east / cellWidth) + 2 - firstColumn;
  const rows = Math.floor(viewport.north / cellHeight) + 2 - firstRow;
  if (columns * rows > MAX_CELLS) return gridOver({ ...viewport, zoom: viewport.zoom - 1 });
  return { cellWidth, cellHeight, firstColumn, firstRow, columns, rows };
}

/** Joins groups whose pins would overlap across a cell's edge, the larger taking the smaller. */
function joinOverlapping(cells: (Group | undefined)[], { columns, cellWidth, cellHeight }: Grid): Group[] {
  const offsets = [-2, -1, 0, 1, 2];
  const around = offsets.flatMap((row) => offsets.map((column) => row * columns + column)).filter(Boolean);
  const filled = [...cells.keys()].filter((at) => cells[at]).sort((a, b) => cells[b]!.count - cells[a]!.count);
  for (const at of filled) {
    const group = cells[at];
    if (!group) continue;
    const overlaps = (offset: number): boolean => {
      const other = cells[at + offset];
      return !!other && Math.abs(other.lng - group.lng) < cellWidth && Math.abs(other.lat - group.lat) < cellHeight;
    };
    for (let offset = around.find(overlaps); offset; offset = around.find(overlaps)) {
      group.absorb(cells[at + offset]!);
      cells[at + offset] = undefined;
    }
  }
  return cells.filter((group) => group !== undefined);
}

export function clusterPins({ all, lats, lngs, matches }: MatchedPins, viewport: Viewport): ClusteredMap {
  const grid = gridOver(viewport);
  const { cellWidth, cellHeight, firstColumn, firstRow, columns, rows } = grid;
  const cells = new Array<Group | undefined>(columns * rows).fill(undefined);
  const extent = new Extent();
  for (let match = 0; match < matches.length; match++) {
    const at = matches[match]!;
    extent.reach(lats[at]!, lngs[at]!);
    const column = Math.floor(lngs[at]! / cellWidth) - firstColumn;
    const row = Math.floor(lats[at]! / cellHeight) - firstRow;
    if (column < 0 || column >= columns || row < 0 || row >= rows) continue;
    (cells[row * columns + column] ??= new Group(all[at]!)).add(lats[at]!, lngs[at]!);
  }
  const clusters = joinOverlapping(cells, grid).map((group) => group.toCluster());
  return { clusters, total: matches.length, bounds: matches.length > 0 ? extent : null };
}
