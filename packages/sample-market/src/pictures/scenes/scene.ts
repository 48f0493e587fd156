import type { Random } from '../../random';
import type { Outlook } from '../catalogue';
import type { Light } from '../light';
import type { Stage } from '../stage';

export interface Brief {
  outlook: Outlook;
  light: Light;
  random: Random;
  /** Counts from 0. Scenes step through their layouts and palettes by it, so that none is left out. */
  variant: number;
}

export type Scene = (brief: Brief) => Stage;

export const inTurn = <Item>(items: readonly Item[], turn: number): Item => items[Math.floor(turn) % items.length]!;
