import { account } from './account';
import { general } from './general';
import { loads } from './loads';
import { office } from './office';
import { shifts } from './shifts';
import { sync } from './sync';
import { tracking } from './tracking';

export const fi = { ...general, ...sync, ...account, ...shifts, ...loads, ...tracking, ...office };
