export const PIN_DIGITS = { least: 4, most: 6 };
export const RECOVERY_DIGITS = 12;

const FREE_TRIES = 5;
const FIRST_WAIT_MS = 30_000;
const AWAY_MS = 120_000;

/** The fifth wrong try brings a wait of 30 s, and each further one doubles it. */
export const waitAfter = (failures: number) =>
  failures < FREE_TRIES ? 0 : FIRST_WAIT_MS * 2 ** (failures - FREE_TRIES);

export interface Moment {
  wall: number;
  elapsed: number;
}

/** Both clocks are asked: the wall clock can be set back, and elapsed time may stand still while a phone sleeps. */
export const awayTooLong = (left: Moment, back: Moment) =>
  back.wall < left.wall || back.wall - left.wall >= AWAY_MS || back.elapsed - left.elapsed >= AWAY_MS;

/** The last digits of the number that the random bytes spell. */
export const newRecoveryCode = (random: Uint8Array) =>
  String(random.reduce((value, byte) => (value * 256 + byte) % 10 ** RECOVERY_DIGITS, 0)).padStart(
    RECOVERY_DIGITS,
    '0',
  );
