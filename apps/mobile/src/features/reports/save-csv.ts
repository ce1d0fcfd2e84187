import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { guardStorage } from '@/storage/errors';

export async function saveCsv(fileName: string, content: string): Promise<void> {
  const file = new File(Paths.cache, fileName);
  await guardStorage(() => {
    file.create({ overwrite: true });
    return Promise.resolve(file.write(content));
  });
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
