/** A failure that the app foresees. Its message is written for the keeper. */
export class Refusal extends Error {
  constructor(message, { detail, cause } = {}) {
    super(message, { cause });
    this.name = 'Refusal';
    this.detail = detail;
  }
}

/** The place server was out of reach, too slow, or would not answer. */
export class Offline extends Refusal {
  constructor(cause) {
    super('Place search needs internet; use current location or try later', { cause });
    this.name = 'Offline';
  }
}

// As Android, SQLite and iOS word it.
const DISK_FULL = /ENOSPC|disk is full|enough space|out of space/i;

export const isDiskFull = (error) => DISK_FULL.test(error.message);

export function describeCause(error) {
  if (error instanceof Refusal) return error.message;
  return isDiskFull(error) ? 'The phone is out of space.' : error.message;
}

/** For a failure that loses nothing, and that the keeper can do nothing about. */
export function logProblem(what, error) {
  console.warn(what, error);
}
