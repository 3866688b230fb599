import {Dirs, FileSystem} from 'react-native-file-access';
import Share from 'react-native-share';
import type {SharedFile} from '../../types/device';

export async function shareFile(
  file: SharedFile,
): Promise<'shared' | 'cancelled'> {
  const fileName = file.fileName.replaceAll('/', '-');
  // Android's file provider exposes only the cache directory. The file stays
  // there, because the target app reads it after the share sheet has closed.
  await FileSystem.writeFile(`${Dirs.CacheDir}/${fileName}`, file.content);
  const {success} = await Share.open({
    url: `file://${Dirs.CacheDir}/${encodeURIComponent(fileName)}`,
    type: file.mimeType,
    subject: file.subject,
    message: file.message,
    failOnCancel: false,
  });
  return success ? 'shared' : 'cancelled';
}
