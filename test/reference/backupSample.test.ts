import { readFileSync } from 'node:fs';
import path from 'node:path';
import { getTotalPoints } from '../../src/domain/progress/points';
import { importText } from '../backupFiles';
import { launchStores } from '../createTestDevice';
import { REFERENCE_DIRECTORY } from './referenceDirectory';

it('imports the reference backup to 75 total points', async () => {
  const { device, stores, getJournal } = await launchStores();

  await importText(device, stores, readFileSync(path.join(REFERENCE_DIRECTORY, 'backup-sample.json'), 'utf8'));

  expect(getTotalPoints(getJournal())).toBe(75);
});
