import { MINUTE_MS } from '@earthworks/shared';

export function saveCsv(fileName: string, content: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: 'text/csv;charset=utf-8' }));
  link.download = fileName;
  link.click();
  // Safari reads the address only after the click has returned.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
  return Promise.resolve();
}
