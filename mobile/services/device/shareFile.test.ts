import { safeFileName } from '@cbq/domain/file-name';
import { shareAsync } from 'expo-sharing';

import { shareFile } from './shareFile';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
// The module's own way of making a URI, without its native half.
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache/' },
  File: function (...parts) {
    const { PathUtilities } = jest.requireActual('../../../node_modules/expo-file-system/src/pathUtilities');
    return { uri: PathUtilities.join(...parts), create() {}, write() {} };
  },
}));

test("any title gives a URI that Android's java.net.URI accepts", async () => {
  const title = 'Kuća [A] ^ {B} `C` 50% #1 | "D" <E> ?';
  await shareFile(safeFileName(title, 'xlsx'), { bytes: new Uint8Array(1), mime: 'application/zip' });
  const [uri] = jest.mocked(shareAsync).mock.calls[0];
  expect(uri).toMatch(/^file:\/\/\/cache\/Ku%C4%87a([\w.!~*'():@&=+$,;-]|%[0-9A-F]{2})+\.xlsx$/);
});
