import type { Viewport } from '@haabaan/core/map';
import type { Camera, Point } from './camera';

export interface MapPin extends Point {
  key: string;
  /** One listing's price, a cluster's count, the home being viewed, or the area that it is somewhere in. */
  kind: 'price' | 'count' | 'home' | 'vicinity';
  text: string;
  selected?: boolean;
  /** What pressing it does, and what a screen reader calls that. */
  action?: { label: string; onPress: () => void };
}

/** What the phone's map and the website's both do. */
export interface MapSurfaceProps {
  /** The map moves here whenever this is a new object. */
  camera: Camera;
  pins: MapPin[];
  label: string;
  /** Inside a scrolling page, where it must not catch the scroll. */
  embedded?: boolean;
  onViewport?: (viewport: Viewport) => void;
  onPress?: () => void;
}
