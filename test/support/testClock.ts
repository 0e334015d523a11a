/** The real time, until a test sets it. */
export class TestClock {
  private fixedNow: string | null = null;

  readonly getNow = () => this.fixedNow ?? new Date().toISOString();

  set(timestamp: string) {
    this.fixedNow = new Date(timestamp).toISOString();
  }

  reset() {
    this.fixedNow = null;
  }
}
