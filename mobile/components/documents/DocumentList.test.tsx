import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { Alert, Linking, Platform } from 'react-native';

import { openCompany } from '@/test/harness';
import { newId } from '@/utils/ids';

import { DocumentList } from './DocumentList';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
const mockWritten = new Map();
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function (...parts) {
    const uri = parts.join('/');
    return { uri, create() {}, write: (bytes) => mockWritten.set(uri, bytes) };
  },
}));

const picker: any = ImagePicker;
const CANCELLED = { canceled: true, assets: null };

beforeEach(() => {
  jest.clearAllMocks();
  // On iOS a menu acts once the system has dismissed it, which nothing does here.
  jest.replaceProperty(Platform, 'OS', 'android');
});

async function addFrom(source: string) {
  const company = await openCompany('site');
  company.show(<DocumentList />);
  fireEvent.press(screen.getByText('Add a document'));
  expect(picker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  expect(picker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  fireEvent.press(screen.getByText(source));
  return company;
}

test.each([
  ['Take a photo', 'requestCameraPermissionsAsync', 'launchCameraAsync'],
  ['Choose a photo', 'requestMediaLibraryPermissionsAsync', 'launchImageLibraryAsync'],
])('%s: a denial points to the system settings', async (source, request, launch) => {
  picker[request].mockResolvedValue({ granted: false, status: 'denied', canAskAgain: false });
  const alert = jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons) => buttons[1].onPress());
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await addFrom(source);
  await waitFor(() => expect(openSettings).toHaveBeenCalled());
  expect(alert.mock.calls[0][1]).toMatch(/system settings/);
  expect(picker[launch]).not.toHaveBeenCalled();
});

test('a cancelled picker changes nothing', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue(CANCELLED as any);
  await addFrom('Choose a file');
  await waitFor(() => expect(getDocumentAsync).toHaveBeenCalled());
  expect(screen.queryByText('Upload')).toBeNull();
  expect(screen.getByText('No documents yet')).toBeTruthy();
});

test('a failed upload keeps the photo, and the retry sends it', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true, status: 'granted' });
  picker.launchCameraAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///cache/temelj.jpg', fileName: null }],
  });
  const { api, project } = await addFrom('Take a photo');
  const upload = await screen.findByText('Upload');
  api.offline = true;
  fireEvent.press(upload);
  await screen.findByText('Connection required');
  api.offline = false;
  fireEvent.press(screen.getByText('Upload'));
  await waitFor(() => expect(screen.queryByText('Upload')).toBeNull());
  expect(api.uploads.map(({ form }) => [form.get('name'), form.get('project_id')])).toEqual([
    ['temelj.jpg', project.id],
  ]);
});

test('a document opens the share sheet on a copy of its file', async () => {
  const { api, project, show, sync } = await openCompany();
  const bytes = new Uint8Array([1, 2]);
  api.put('documents', {
    id: newId(),
    name: 'Ugovor 1/27.pdf',
    project_id: project.id,
    file_path: '/file',
    uploaded_at: '2027-01-05T10:00:00Z',
  });
  api.answers['/file'] = { bytes, mime: 'application/pdf' };
  show(<DocumentList />);
  await sync();
  fireEvent.press(screen.getByText('Ugovor 1/27.pdf'));
  fireEvent.press(screen.getByText('Open or share'));
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      'file:///cache/Ugovor 1-27.pdf',
      expect.objectContaining({ mimeType: 'application/pdf' }),
    ),
  );
  expect(mockWritten.get('file:///cache/Ugovor 1-27.pdf')).toBe(bytes);
});
