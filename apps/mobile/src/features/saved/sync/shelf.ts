import type { z } from 'zod';
import type { TextStorage } from './ports';

const FAMILY = 'saved.';
/** Raise it when what is stored changes shape, and carry the waiting taps over. */
const FORMAT = 'v1';

export const TAP_PREFIX = 'tap.';
export const LIST_NAME = 'list';

/** One account's corner of the device's storage. */
export class Shelf {
  private readonly prefix: string;

  constructor(
    private readonly storage: TextStorage,
    memberId: string,
  ) {
    this.prefix = `${FAMILY}${FORMAT}.${memberId}.`;
  }

  /** Anything damaged reads as missing. */
  read<Value>(name: string, schema: z.ZodType<Value>): Value | undefined {
    try {
      return schema.parse(JSON.parse(this.storage.getString(this.prefix + name) ?? ''));
    } catch {
      return undefined;
    }
  }

  /** False when storage is full. */
  write(name: string, value: unknown): boolean {
    try {
      this.storage.set(this.prefix + name, JSON.stringify(value));
      return true;
    } catch {
      return false;
    }
  }

  remove(name: string): void {
    this.storage.remove(this.prefix + name);
  }

  names(start: string): string[] {
    const keys = this.storage.getAllKeys().filter((key) => key.startsWith(this.prefix + start));
    return keys.map((key) => key.slice(this.prefix.length));
  }
}

function erase(storage: TextStorage, spared: (key: string) => boolean): void {
  for (const key of storage.getAllKeys()) if (key.startsWith(FAMILY) && !spared(key)) storage.remove(key);
}

export function eraseOtherAccounts(storage: TextStorage, memberId: string): void {
  erase(storage, (key) => key.includes(`.${memberId}.`));
}

/** When a session runs out, its waiting taps are spared for that account's next sign-in. */
export function eraseAccounts(storage: TextStorage, { spareTaps }: { spareTaps: boolean }): void {
  erase(storage, (key) => spareTaps && key.includes(`.${TAP_PREFIX}`));
}
