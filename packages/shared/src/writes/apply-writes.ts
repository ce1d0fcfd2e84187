import { describeInvalid } from '../schemas/errors';
import { payloadSchemas, type Editor, type Entity, type Payloads } from '../schemas/records';
import { writeEnvelopeSchema, type UncheckedWrite, type Write, type WriteResult } from '../schemas/sync';
import type { Synced } from '../schemas/trail';
import { without } from '../schemas/values';
import { decideWrite, type Decision } from './decide-write';
import { LATER_FIELDS, sameContent, toPayload, type Values } from './fields';
import { emptyRecordMaps, type Ledger, type LoggedWrite, type RecordMaps, type WriteContext } from './ledger';
import { earlierWriteIds } from './references';
import { unprocessable, type Refusal } from './refusals';

interface ValidWrite {
  /** The write's id just as it was sent. */
  id: string;
  write: Write;
  unknownFields: readonly string[];
}
export type CheckedWrite = ValidWrite | { id: string; refusal: Refusal };

export function checkWrite(unchecked: UncheckedWrite): CheckedWrite {
  const { id } = unchecked;
  const envelope = writeEnvelopeSchema.safeParse(without(null, unchecked));
  if (!envelope.success) return { id, refusal: { status: 422, error: describeInvalid(envelope.error) } };
  const payload = payloadSchemas[envelope.data.entity].safeParse(without(null, envelope.data.payload));
  if (!payload.success) return { id, refusal: { status: 422, error: describeInvalid(payload.error) } };
  const sent = envelope.data.payload as Values;
  const unknownFields =
    LATER_FIELDS[envelope.data.entity]?.filter((field) => sent[field] === undefined) ?? [];
  return { id, write: { ...envelope.data, payload: payload.data } as Write, unknownFields };
}

export interface LogRow extends LoggedWrite {
  writeId: string;
  /** The version that this write put an end to, and the id of whoever made it. */
  earlier?: { by: string | null; record: Payloads[Entity] };
}

export interface AppliedWrites {
  results: WriteResult[];
  /** The last version of each record that changed. */
  changed: RecordMaps;
  logRows: LogRow[];
}

function repeatDecision(write: Write, logged: LoggedWrite, ledger: Ledger): Decision {
  const isSameRecord = logged.entity === write.entity && logged.recordId === write.payload.id;
  const isSameWrite =
    isSameRecord && (!logged.payload || sameContent(write.entity, logged.payload, write.payload));
  const record = isSameWrite ? ledger.records[write.entity].get(logged.recordId) : undefined;
  if (record) return { outcome: logged.outcome, record, isNewVersion: false };
  return { outcome: 'refused', ...unprocessable('invalid', 'id', 'was already used for another write') };
}

/** Null for the record's own person, or for whoever added a register's item. */
export const authorIdOf = ({
  editedBy,
  enteredBy,
}: {
  editedBy: Editor | null;
  enteredBy?: Editor | null;
}): string | null => (editedBy ?? enteredBy)?.userId ?? null;

const earlierVersion = (entity: Entity, record: Synced[Entity]): LogRow['earlier'] => ({
  by: authorIdOf(record),
  record: toPayload(entity, record),
});

/** Decides writes in order, updating `ledger` as it goes, and returns what the caller must store. Calls may share `changed`. */
export function applyWrites(
  writes: readonly CheckedWrite[],
  ledger: Ledger,
  context: WriteContext,
  changed = emptyRecordMaps(),
): AppliedWrites {
  const logRows: LogRow[] = [];

  const isDecided = (writeId: string): boolean => ledger.log.has(writeId);

  function log(row: LogRow): void {
    if (isDecided(row.writeId)) return;
    ledger.log.set(row.writeId, row);
    logRows.push(row);
  }

  function store<E extends Entity>(entity: E, record: Synced[E]): void {
    ledger.records[entity].set(record.id, record);
    changed[entity].set(record.id, record);
  }

  function apply({ id, write, unknownFields }: ValidWrite): WriteResult {
    const logged = ledger.log.get(write.id);
    const decision = logged
      ? repeatDecision(write, logged, ledger)
      : decideWrite(write, ledger, { ...context, isDecided, unknownFields });
    if (decision.outcome === 'refused') return { id, ...decision };

    const { outcome, record } = decision;
    const { entity, payload } = write;
    const before = ledger.records[entity].get(record.id);
    if (record !== before) store(entity, record);
    const earlier = before && decision.isNewVersion ? earlierVersion(entity, before) : undefined;
    log({ writeId: write.id, entity, recordId: record.id, outcome, payload, earlier });
    for (const writeId of earlierWriteIds(write)) {
      log({ writeId, entity, recordId: record.id, outcome: 'superseded', payload: null });
    }
    return { id, outcome, record };
  }

  const results = writes.map((checked): WriteResult =>
    'write' in checked ? apply(checked) : { id: checked.id, outcome: 'refused', ...checked.refusal },
  );
  return { results, changed, logRows };
}
