import { Refusal, isDiskFull } from '../../utils/errors';
import { formatBytes } from '../../utils/quantities';

// Left free for the database and the system.
const RESERVE_BYTES = 20_000_000;

const advice = (shortBy) =>
  `Free up ${shortBy > 0 ? formatBytes(shortBy) : 'some'} more and try again.`;

/** Runs `work` if `bytes` fit on the phone, and says so plainly if space runs out midway. */
export async function withSpaceFor(bytes, files, work) {
  const needed = bytes + RESERVE_BYTES;
  const freeSpace = () => files.freeSpace() ?? Infinity;
  const freeAtStart = freeSpace();
  const notEnoughSpace = (cause) =>
    new Refusal('Not enough space', {
      detail: `This needs ${formatBytes(needed)} free on the phone. ${advice(needed - freeAtStart)}`,
      cause,
    });

  if (freeAtStart < needed) throw notEnoughSpace();
  try {
    return await work();
  } catch (error) {
    // iOS words its errors in the phone's language, so the message alone cannot tell.
    throw isDiskFull(error) || freeSpace() < RESERVE_BYTES ? notEnoughSpace(error) : error;
  }
}
