import { describeInvalid } from '../schemas/errors';
import { payloadSchemas, type Entity, type Records } from '../schemas/records';
import { writeEnvelopeSchema, type UncheckedWrite, type Write, type WriteResult } from '../schemas/sync';
import { without } from '../schemas/values';
import { decideWrite, type Decision } from './decide-write';
import { emptyRecordMaps, type Ledger, type LoggedWrite, type RecordMaps, type WriteContext } from './ledger';
import { unprocessable, type Refusal } from './refusals';
import { sameContent } from './versions';

/** `id` is the write's id just as it was sent. */
export type CheckedWrite = { id: string; write: Write } | { id: string; refusal: Refusal };

export function checkWrite(unchecked: UncheckedWrite): CheckedWrite {
  const { id } = unchecked;
  const envelope = writeEnvelopeSchema.safeParse(without(null, unchecked));
  if (!envelope.success) return { id, refusal: { status: 422, error: describeInvalid(envelope.error) } };
  const payload = payloadSchemas[envelope.data.entity].safeParse(without(null, envelope.data.payload));
  if (!payload.success) return { id, refusal: { status: 422, error: describeInvalid(payload.error) } };
  return { id, write: { ...envelope.data, payload: payload.data } as Write };
}

export interface LogEntry extends LoggedWrite {
  writeId: string;
}

export interface AppliedWrites {
  results: WriteResult[];
  /** The last version of each record that changed. */
  changed: RecordMaps;
  logEntries: LogEntry[];
}

function repeatDecision(write: Write, logged: LoggedWrite, ledger: Ledger): Decision {
  const isSameRecord = logged.entity === write.entity && logged.recordId === write.payload.id;
  const isSameWrite =
    isSameRecord && (!logged.payload || sameContent(write.entity, logged.payload, write.payload));
  const record = isSameWrite ? ledger.records[write.entity].get(logged.recordId) : undefined;
  if (record) return { outcome: logged.outcome, record, changed: false };
  return { outcome: 'refused', ...unprocessable('invalid', 'id', 'was already used for another write') };
}

/** Decides writes in order, updating `ledger` as it goes, and returns what the caller must store. */
export function applyWrites(
  writes: readonly CheckedWrite[],
  ledger: Ledger,
  context: WriteContext,
): AppliedWrites {
  const changed = emptyRecordMaps();
  const logEntries: LogEntry[] = [];

  function log(entry: LogEntry): void {
    if (ledger.log.has(entry.writeId)) return;
    ledger.log.set(entry.writeId, entry);
    logEntries.push(entry);
  }

  function store<E extends Entity>(entity: E, record: Records[E]): void {
    ledger.records[entity].set(record.id, record);
    changed[entity].set(record.id, record);
  }

  function apply(id: string, write: Write): WriteResult {
    const logged = ledger.log.get(write.id);
    const decision = logged ? repeatDecision(write, logged, ledger) : decideWrite(write, ledger, context);
    if (decision.outcome === 'refused') return { id, ...decision };

    const { outcome, record } = decision;
    const { entity, payload } = write;
    if (decision.changed) store(entity, record);
    log({ writeId: write.id, entity, recordId: record.id, outcome, payload });
    for (const writeId of write.replaces ?? []) {
      log({ writeId, entity, recordId: record.id, outcome: 'superseded', payload: null });
    }
    return { id, outcome, record };
  }

  const results = writes.map((checked): WriteResult =>
    'write' in checked
      ? apply(checked.id, checked.write)
      : { id: checked.id, outcome: 'refused', ...checked.refusal },
  );
  return { results, changed, logEntries };
}
