import { screen } from '@testing-library/react-native';
import { corruptValue } from '../../../../test/backupFiles';
import { createPickedFile } from '../../../../dev/fakes/fakeFiles';
import { renderApp } from '../../../../test/renderApp';

function renderWithCorruptValue(name) {
  return renderApp({ scenario: 'sample', prepare: (_stores, device) => corruptValue(device.fakes.storage, name) });
}

describe('RecoveryScreen', () => {
  it('opens the journal when a retry succeeds', async () => {
    const { device, press, restart } = await renderApp({ scenario: 'sample' });
    device.controls.setState({ failsStorageReads: true });
    await restart();
    device.controls.setState({ failsStorageReads: false });

    await press('Try again');

    expect(screen.getByLabelText('35 today')).toBeOnTheScreen();
  });

  it('opens the other months when only a past month is corrupt', async () => {
    const { press } = await renderWithCorruptValue('dayEntries:2026-12');

    await press('Open the rest of the diary');

    expect(screen.getByLabelText('35 today')).toBeOnTheScreen();
  });

  it('does not offer to open a journal whose current month is corrupt', async () => {
    await renderWithCorruptValue('dayEntries:2027-01');

    expect(screen.getByText("Part of your diary couldn't be read")).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Open the rest of the diary' })).not.toBeOnTheScreen();
  });

  it('recovers by restoring its own export', async () => {
    const { device, press } = await renderWithCorruptValue('categories');
    await press('Export what is readable');
    await press("Yes, it's saved");
    device.fakes.files.fileToPick = createPickedFile(device.fakes.files.sharedFiles[0].text);

    await press('Restore from a backup');
    await press('Replace');

    expect(screen.getAllByRole('checkbox')).toHaveLength(7);
  });

  it('offers no change to data from a newer version', async () => {
    const writeManifest = (_stores, device) => device.fakes.storage.setItem('pinkas:manifest', '{"schemaVersion":2}');

    await renderApp({ scenario: 'sample', prepare: writeManifest });

    expect(screen.getByText('Update Pinkas')).toBeOnTheScreen();
    expect(screen.queryAllByRole('button')).toEqual([]);
  });
});
