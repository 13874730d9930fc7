/**
 * The fraction stops growing here, as Hermes refuses a BigInt of over 65,536 bits. The highest rate over the longest
 * time multiplies what is dropped by less than 2 ** 8,500, so it never nears a paisa.
 */
const FINEST_SCALE = 1n << 10_000n;

/** A half goes upwards below zero too, so that taking whole units off a fraction takes as many off its rounding. */
function rounded(top: bigint, bottom: bigint) {
  const raised = top + (bottom >> 1n);
  return (raised < 0n ? raised - bottom + 1n : raised) / bottom;
}

/**
 * Unpaid interest, which is exactly `exact / scale`, and below zero when it is paid ahead. The part of it that bears
 * interest is `compounded / compoundedScale`. Since scale = compoundedScale × the daily rate's bottom, accruing needs no
 * division, and the numbers grow only on compounding.
 */
export class UnpaidInterest {
  /** Rounded to whole units. */
  shown = 0n;
  private exact = 0n;
  private scale: bigint;
  private compounded = 0n;
  private compoundedScale = 1n;
  private readonly bottom: bigint;

  constructor(bottom: bigint) {
    this.scale = this.bottom = bottom;
  }

  /** What bears interest, in whole units. */
  bearing(principal: bigint) {
    return this.compounded ? principal + rounded(this.compounded, this.compoundedScale) : principal;
  }

  paidAhead() {
    return this.exact < 0n ? rounded(-this.exact, this.scale) : 0n;
  }

  /** `rateDays` is the top of the daily rate times the days. */
  accrue(principal: bigint, rateDays: bigint) {
    this.exact += (principal * this.compoundedScale + this.compounded) * rateDays;
    this.shown = rounded(this.exact, this.scale);
  }

  compound() {
    if (this.exact < 0n) return void (this.compounded = 0n);
    if (this.scale > FINEST_SCALE) [this.exact, this.scale] = [this.exact / this.bottom, this.compoundedScale];
    this.compounded = this.exact;
    this.compoundedScale = this.exact === 0n ? 1n : this.scale;
    this.exact *= this.bottom;
    this.scale = this.compoundedScale * this.bottom;
  }

  set(units: bigint) {
    this.shown = units;
    this.exact = units * this.scale;
  }

  /** Money meets interest at its shown figure, so paying that leaves no fraction of a paisa to grow. */
  pay(units: bigint) {
    this.shown -= units;
    this.exact = this.shown === 0n && this.exact >= 0n ? 0n : this.exact - units * this.scale;
    if (this.compounded > 0n && this.compounded * this.bottom > this.exact) this.compound();
  }
}
