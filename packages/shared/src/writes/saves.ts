import type { Entity, Payloads } from '../schemas/records';

export type Draft<E extends Entity> = Omit<Payloads[E], 'updatedAt'>;

/** What a form or a plan asks a device to store: a new record, or changes to one. */
export type Save = {
  [E in Entity]:
    | { entity: E; draft: Draft<E> }
    | {
        entity: E;
        /** The version that the user was looking at. Only values that differ from it are sent. */
        shown: Payloads[E];
        changes: Partial<Draft<E>>;
        /** The version that the form opened with. What was typed over it hid any change that came since. */
        opened?: Payloads[E];
        /** A check-out at a time that the app proposed and the user left alone. It yields to any other. */
        isSuggested?: boolean;
      };
}[Entity];
