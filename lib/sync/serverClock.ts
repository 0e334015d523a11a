import { clamp } from 'es-toolkit';

import { addMs, pickLater } from '../../domain/time/timestamps';

/** The server's time in a reply, and the device's clock before and after the request. */
export interface ClockSample {
  serverTime: string;
  sentAtMs: number;
  receivedAtMs: number;
}

/** The device's clock, corrected by the server's. */
export class ServerClock {
  offsetMs = 0;
  /** No row that the phone holds is stamped later than this. */
  lastServerTime = new Date(0).toISOString();

  constructor(private readonly getDeviceTimeMs: () => number) {}

  /** A held or delayed reply only bounds the offset, so an estimate inside the bounds is kept. */
  addSample({ serverTime, sentAtMs, receivedAtMs }: ClockSample): void {
    const serverMs = Date.parse(serverTime);
    this.offsetMs = clamp(this.offsetMs, serverMs - receivedAtMs, serverMs - sentAtMs);
    this.lastServerTime = serverTime;
  }

  /** A stamp later than every confirmed row and than `previousStamp`, the newest queued op's. */
  createStamp(previousStamp: string | undefined): string {
    const correctedNow = new Date(this.getDeviceTimeMs() + this.offsetMs).toISOString();
    return pickLater(correctedNow, addMs(pickLater(this.lastServerTime, previousStamp ?? ''), 1));
  }
}
