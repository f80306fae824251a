import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface DownloadedFile {
  name: string;
  mimeType: string;
  bytes: ArrayBuffer;
}

export interface FileSharing {
  share(file: DownloadedFile): Promise<void>;
}

export const shareSheet: FileSharing = {
  async share({ name, mimeType, bytes }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(new Uint8Array(bytes));
    await shareAsync(file.uri, { mimeType });
  },
};

export const browserDownload: FileSharing = {
  share({ name, mimeType, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
    return Promise.resolve();
  },
};
