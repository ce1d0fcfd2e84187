import { expect, it } from 'vitest';
import { parseServerUrl } from '@/backend/server-url';

it.each([
  ['log.example.com', 'https://log.example.com'],
  ['  HTTPS://Log.Example.com/ ', 'https://log.example.com'],
  ['Log.example.com/sign-in?next=1', 'https://log.example.com'],
  ['https://log.example.com:443/api', 'https://log.example.com'],
  ['log.example.com:8443', 'https://log.example.com:8443'],
  ['http://log.example.com', 'http://log.example.com'],
  ['192.168.1.20:3000', 'http://192.168.1.20:3000'],
  ['localhost:3000', 'http://localhost:3000'],
  ['office.local', 'http://office.local'],
  ['10.example.com', 'https://10.example.com'],
  ['', null],
  ['my server', null],
  ['https://', null],
  ['ftp://log.example.com', null],
  ['driver@example.com', null],
  ['log.example.com:port', null],
])('reads %j as %j', (typed, url) => {
  expect(parseServerUrl(typed)).toBe(url);
});
