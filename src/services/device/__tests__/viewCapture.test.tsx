import { File } from 'expo-file-system';
import { captureRef } from 'react-native-view-shot';

import { deviceViewCapture } from '../viewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47];

describe('deviceViewCapture', () => {
  it('writes the decoded capture to a PNG file', async () => {
    jest.mocked(captureRef).mockResolvedValue(Buffer.from(PNG_SIGNATURE).toString('base64'));

    const file = new File(await deviceViewCapture.capturePng({ current: null }));

    expect(file.extension).toBe('.png');
    expect([...(await file.bytes())]).toEqual(PNG_SIGNATURE);
  });

  it('rejects when the view cannot be captured', async () => {
    jest.mocked(captureRef).mockRejectedValue(new Error('view is not mounted'));

    await expect(deviceViewCapture.capturePng({ current: null })).rejects.toThrow('view is not mounted');
  });
});
