import { createBrowserStore } from './browser/browser-store';

export const deviceStorage = createBrowserStore();
