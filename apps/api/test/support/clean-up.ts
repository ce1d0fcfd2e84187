import { afterAll } from 'vitest';
import { cleanUps } from './harness';

afterAll(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});
