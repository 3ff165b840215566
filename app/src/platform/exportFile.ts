import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface ExportedFile {
  fileName: string;
  mimeType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

/** Opens the system share sheet, from which the user can save or send the file. */
export async function exportFile({ fileName, mimeType, content }: ExportedFile): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}
