import {fileURLToPath} from 'node:url';
import {FileSystem} from 'react-native-file-access';
import Share from 'react-native-share';
import {shareFile} from '../../../src/services/device/shareFile';

jest.mock('react-native-file-access', () => ({
  Dirs: {CacheDir: '/cache'},
  FileSystem: {writeFile: jest.fn()},
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

const FILE = {
  fileName: 'report.csv',
  mimeType: 'text/csv',
  content: 'barcode,title',
  subject: 'Inventory report',
  message: '12 scanned',
};

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(Share.open).mockResolvedValue({success: true, message: ''});
});

it('opens the share sheet with the file and its summary', async () => {
  await shareFile(FILE);

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/report.csv',
    type: 'text/csv',
    subject: 'Inventory report',
    message: '12 scanned',
    failOnCancel: false,
  });
});

it.each(['report.csv', 'Étage #2 100%.csv', '../CD/DVD.csv'])(
  'shares the cache file that it wrote for %s',
  async fileName => {
    await shareFile({...FILE, fileName});

    const url = jest.mocked(Share.open).mock.lastCall![0].url!;
    expect(url).toMatch(/^file:\/\/\/cache\/[\w.%-]+$/);
    expect(FileSystem.writeFile).toHaveBeenCalledWith(
      fileURLToPath(url),
      FILE.content,
    );
  },
);

it.each([
  [true, 'shared'],
  [false, 'cancelled'],
])('maps success=%s to %s', async (success, expected) => {
  jest.mocked(Share.open).mockResolvedValue({success, message: ''});

  expect(await shareFile(FILE)).toBe(expected);
});

it('rejects without sharing when the file cannot be written', async () => {
  jest.mocked(FileSystem.writeFile).mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(shareFile(FILE)).rejects.toThrow('ENOSPC');
  expect(Share.open).not.toHaveBeenCalled();
});
