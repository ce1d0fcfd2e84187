import { expect, it, vi } from 'vitest';
import { saveCsv } from '@/features/reports/save-csv';

const phone = vi.hoisted(() => ({ files: new Map(), shared: [] }));

vi.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(folder, name) {
      this.uri = `${folder}/${name}`;
    }
    create(options) {
      if (phone.files.has(this.uri) && !options?.overwrite) throw new Error('The file already exists.');
      phone.files.set(this.uri, '');
    }
    write(content) {
      phone.files.set(this.uri, content);
    }
  },
}));
vi.mock('expo-sharing', () => ({
  shareAsync: async (uri, { mimeType }) =>
    phone.shared.push({ uri, mimeType, content: phone.files.get(uri) }),
}));

it('hands the share sheet the newest content when a report is exported twice', async () => {
  await saveCsv('loads.csv', '\uFEFFfirst');
  await saveCsv('loads.csv', '\uFEFFsecond');
  expect(phone.shared.at(-1)).toEqual({
    uri: 'file:///cache/loads.csv',
    mimeType: 'text/csv',
    content: '\uFEFFsecond',
  });
});
