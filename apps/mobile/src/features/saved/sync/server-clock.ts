import { z } from 'zod';
import type { DeviceClocks } from './ports';
import type { Shelf } from './shelf';

/** Two clocks that drift by less than this have kept step. */
const SLACK_MS = 1000;

/** All that the device knew of the time when a heart was tapped. */
export const momentSchema = z.object({
  wall: z.number(),
  monotonic: z.number(),
  launch: z.string(),
  /** The server's clock less the device's, when they were last compared. */
  offset: z.number(),
  /** On the server's clock. */
  notBefore: z.number(),
});
export type Moment = z.infer<typeof momentSchema>;

type Ticks = Pick<Moment, 'wall' | 'monotonic'>;

const memorySchema = z.object({ offset: z.number(), latest: z.number() });

/** Neither sleep nor a change of the device's clock came between the two. */
function keptStep(a: Ticks, b: Ticks): boolean {
  return Math.abs(a.wall - b.wall - (a.monotonic - b.monotonic)) < SLACK_MS;
}

/** Tells the time on the server's clock, which is the only one that all of a member's devices share. */
export class ServerClock {
  /** This launch's last comparison with the server. */
  private anchor: (Ticks & { server: number }) | undefined;
  private offset: number;
  /** The latest server time that is known to have passed. */
  private latest: number;

  constructor(
    private readonly clocks: DeviceClocks,
    private readonly shelf: Shelf,
    private readonly launch: string,
  ) {
    const memory = shelf.read('clock', memorySchema);
    this.offset = memory?.offset ?? 0;
    this.latest = memory?.latest ?? 0;
  }

  /** Makes a call, and sets this clock by its answer. */
  async during<Answer extends { serverTime: string }>(call: () => Promise<Answer>): Promise<Answer> {
    const asked = this.clocks.monotonic();
    const answer = await call();
    const now = this.ticks();
    const earliest = Date.parse(answer.serverTime);
    const latest = earliest + now.monotonic - asked;
    // A slow answer says little, so an earlier belief stands for as long as it fits.
    const beliefs = [this.byAnchor(now), now.wall + this.offset];
    const server = beliefs.find((time) => time >= earliest && time <= latest) ?? earliest;
    this.anchor = { ...now, server };
    this.offset = server - now.wall;
    this.latest = Math.min(this.latest, latest + SLACK_MS);
    this.passed(earliest);
    return answer;
  }

  /** Every tap from here on is dated after `time`. */
  passed(time: number): void {
    this.latest = Math.max(this.latest, time);
    this.shelf.write('clock', { offset: this.offset, latest: this.latest });
  }

  moment(): Moment {
    const now = this.ticks();
    const notBefore = Math.max(this.latest + 1, this.byAnchor(now));
    return { ...now, launch: this.launch, offset: this.offset, notBefore };
  }

  /** A past moment on the server's clock, or undefined until the server has been asked the time again. */
  date(moment: Moment): number | undefined {
    const [{ anchor }, now] = [this, this.ticks()];
    if (!anchor || !keptStep(anchor, now)) return undefined;
    const thisLaunch = moment.launch === this.launch;
    const notAfter = this.byAnchor(thisLaunch ? moment : now);
    if (thisLaunch && keptStep(anchor, moment)) return Math.max(moment.notBefore, notAfter);

    // If the device's clock was changed, that was either before the tap or after it. Should both
    // fit, the earlier is taken, since an old tap must not undo a newer one.
    const fitting = [moment.wall + this.offset, moment.wall + moment.offset].filter(
      (time) => time >= moment.notBefore - SLACK_MS && time <= notAfter + SLACK_MS,
    );
    return Math.max(moment.notBefore, fitting.length > 0 ? Math.min(notAfter, ...fitting) : 0);
  }

  private ticks(): Ticks {
    return { wall: this.clocks.wall(), monotonic: this.clocks.monotonic() };
  }

  private byAnchor({ monotonic }: Ticks): number {
    return this.anchor ? this.anchor.server + monotonic - this.anchor.monotonic : 0;
  }
}
