import type { Clock } from '../../src/clock';

/** Advances only when a test tells it to. */
export class FakeClock implements Clock {
  private timeMs = Date.parse('2027-01-15T12:00:00.000Z');

  now(): Date {
    return new Date(this.timeMs);
  }

  advanceTime(durationMs: number): void {
    this.timeMs += durationMs;
  }

  setTime(timestamp: string): void {
    this.timeMs = Date.parse(timestamp);
  }
}
