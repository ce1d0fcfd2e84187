import { decode, encode } from '../format';
import { decodeSlot, type Slot } from '../slot';
import { upgradeSlot, type SlotOfFormat1 } from '../upgrade-slot';

/** In today's shape, or undefined if the text is damaged. */
export function decodeFormat1Slot(text: string | null): Slot | undefined {
  const old = decode<SlotOfFormat1>(text, 1);
  try {
    return old ? decodeSlot(encode(upgradeSlot(old))) : undefined;
  } catch {
    return undefined;
  }
}
