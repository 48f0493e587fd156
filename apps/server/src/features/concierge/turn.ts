import type { ListingCard } from '@haabaan/core/listing';
import type { Topic } from '../../db/schema/assistant';
import type { Services } from '../../services';
import type { Reading } from '../interpreter';
import type { Cue } from './cues';
import type { Voice } from './voice';

/** One question, with all that is known when it is asked. */
export interface Turn {
  services: Services;
  voice: Voice;
  reading: Reading;
  cues: Set<Cue>;
  topic: Topic;
  /** The homes of the latest list, as they are now. */
  shown: ListingCard[];
  /** The home being discussed, active or not. */
  focus: ListingCard | undefined;
}

export interface Answer {
  text: string;
  cited: ListingCard[];
  /** The active listings that were looked up for the question. No reply cites any other. */
  retrieved?: ListingCard[];
  /** What changes in the thread's topic. */
  topic?: Partial<Topic>;
}

export const sentences = (...parts: (string | false | null | undefined)[]): string => parts.filter(Boolean).join(' ');
export const idsOf = (homes: ListingCard[]): string[] => homes.map(({ id }) => id);
