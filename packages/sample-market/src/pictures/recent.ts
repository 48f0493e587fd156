import pLimit from 'p-limit';
import { renderPicture } from './render';

/** About 25 MB. The media store keeps what people look at, so this only bridges the time until it asks. */
const KEPT = 80;
/** Drawing takes threads from the pool of four that also reads the website's files. */
const inTurn = pLimit(2);
const recent = new Map<string, Promise<Buffer | null>>();

/** A picture at full size, drawn now unless it was drawn lately. */
export function recentPicture(name: string): Promise<Buffer | null> {
  const picture = recent.get(name) ?? inTurn(() => renderPicture(name));
  recent.delete(name);
  recent.set(name, picture);
  if (recent.size > KEPT) recent.delete(recent.keys().next().value!);
  return picture;
}
