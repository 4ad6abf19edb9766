import type { AppDriver } from './AppDriver';

export async function openSettingsRow(app: AppDriver, rowName: string) {
  await app.tap(app.t('settings.title'), 'tab');
  await app.tap(rowName);
}

/** Taps `buttonName` and answers the file chooser with `content`. */
export async function chooseFile(app: AppDriver, buttonName: string, content: string | Buffer) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.tap(buttonName);
  await (
    await chooser
  ).setFiles({ name: 'backup.txt', mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}
