import type { ExportedFile } from './exportFile';

/** Starts a download, because expo-file-system has no browser implementation. */
export async function exportFile({ fileName, mimeType, content }: ExportedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
