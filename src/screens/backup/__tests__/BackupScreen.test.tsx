import { screen } from '@testing-library/react-native';
import { createPickedFile } from '../../../../dev/fakes/fakeFiles';
import { createBackupText } from '../../../../test/backupFiles';
import { renderApp } from '../../../../test/renderApp';

async function openSettingsRow(rowName) {
  const app = await renderApp({ scenario: 'sample' });
  await app.press('Settings', 'tab');
  await app.press(new RegExp(`^${rowName}`));
  return app;
}

async function pickFile(text) {
  const app = await openSettingsRow('Backup');
  app.device.fakes.files.fileToPick = createPickedFile(text);
  await app.press('Import backup');
  return app;
}

describe('BackupScreen', () => {
  it('says that the file is not encrypted', async () => {
    await openSettingsRow('Backup');

    expect(screen.getByText(/The file is not encrypted/)).toBeOnTheScreen();
  });

  it.each([
    ["Yes, it's saved", 'Last export today'],
    ['Not yet', 'Last export 12 days ago'],
  ])('after the answer "%s" shows "%s"', async (answer, expectedText) => {
    const { press } = await openSettingsRow('Backup');
    await press('Export backup');

    await press(answer);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('reports an export that could not be written', async () => {
    const { device, press } = await openSettingsRow('Backup');
    jest.spyOn(device.fakes.files, 'shareJsonFile').mockRejectedValue(new Error('disk full'));

    await press('Export backup');

    expect(screen.getByText(/The backup couldn't be written/)).toBeOnTheScreen();
  });

  it('shows what the file holds beside what is on the phone', async () => {
    await pickFile(createBackupText());

    expect(screen.getByLabelText('Goals. In the file: 1. On this phone: 7')).toBeOnTheScreen();
  });

  it('keeps the journal when the import is cancelled', async () => {
    const { press, restart } = await pickFile(createBackupText());

    await press('Cancel');
    await restart();

    expect(screen.getByLabelText('35 today')).toBeOnTheScreen();
  });

  it('names the cause of an invalid file', async () => {
    await pickFile(createBackupText(({ data }) => (data.goals[0].points = 0)));

    expect(screen.getByText('Invalid backup file')).toBeOnTheScreen();
    expect(screen.getByText(/^data\.goals\.0\.points: /)).toBeOnTheScreen();
  });

  it('reports a restore that could not be written', async () => {
    const { device, press } = await pickFile(createBackupText());
    device.controls.setState({ failsStorageWrites: true });

    await press('Replace');

    expect(screen.getByText(/nothing was changed/)).toBeOnTheScreen();
  });
});

describe('RestoreButton', () => {
  it('restores a backup from the first onboarding screen', async () => {
    const { device, press } = await renderApp({ scenario: 'first-run' });
    device.fakes.files.fileToPick = createPickedFile(createBackupText());

    await press('Restore from a backup');
    await press('Replace');
    await press('Continue');

    expect(screen.getByLabelText('85 in total')).toBeOnTheScreen();
  });
});

describe('DeleteDataScreen', () => {
  it('keeps the button disabled for another word', async () => {
    const { fill } = await openSettingsRow('Delete all data');

    await fill('Type “DELETE” to confirm', 'yes');

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  it('returns to onboarding after the word is typed in any case', async () => {
    const { fill, press } = await openSettingsRow('Delete all data');

    await fill('Type “DELETE” to confirm', 'delete ');
    await press('Delete everything');

    expect(screen.getByRole('button', { name: 'Begin' })).toBeOnTheScreen();
  });
});

describe('BackupReminderCard', () => {
  const options = { scenario: 'sample', prepare: (stores) => stores.settings.updateSettings({ lastExportDate: null }) };

  it('leads to the backup screen', async () => {
    const { press } = await renderApp(options);

    await press('Back up');

    expect(screen.getByRole('button', { name: 'Export backup' })).toBeOnTheScreen();
  });

  it('stays dismissed after a restart', async () => {
    const { press, restart } = await renderApp(options);

    await press('Not now');
    await restart();

    expect(screen.queryByText('Time for a backup?')).not.toBeOnTheScreen();
  });
});
