import { randomBytes } from 'node:crypto';
import * as fc from 'fast-check';
import { resetPhone } from '../../phone';
import { checkSeeded, moments, phoneWith } from '../../support/arbitraries';
import { backUp, restoreFrom } from '../../support/backups';
import { given, recording, savedLibrary, start, storedFiles } from '../../support/library';

async function afterMovingPhone(services) {
  const bytes = await backUp(services);
  resetPhone();
  await restoreFrom(await start(), bytes);
  return savedLibrary();
}

test('backing up and restoring gives the same rows and the same bytes', () =>
  checkSeeded(
    20,
    fc.asyncProperty(moments(8), async (generated) => {
      const services = await phoneWith(generated);
      const before = await savedLibrary();
      expect(await afterMovingPhone(services)).toEqual(before);
    }),
  ));

test.each([2 ** 20, 2 ** 21 + 1])('a file of %i bytes crosses chunks whole', async (size) => {
  const content = randomBytes(size);
  const { media } = await afterMovingPhone(await given({ media: [recording(content)] }));
  expect(Buffer.from(media[0].content, 'latin1').equals(content)).toBe(true);
});

test('merging twice equals merging once', () =>
  checkSeeded(
    20,
    fc.asyncProperty(moments(6), moments(6), async (theirs, ours) => {
      const bytes = await backUp(await phoneWith(theirs));
      const services = await phoneWith(ours);
      await restoreFrom(services, bytes, 'merge');
      const once = [await savedLibrary(), storedFiles()];
      await restoreFrom(services, bytes, 'merge');
      expect([await savedLibrary(), storedFiles()]).toEqual(once);
    }),
  ));
