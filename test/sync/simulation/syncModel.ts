// The sync rules on a perfect network: each write reaches the server exactly once, and a pull copies
// everything. It has no cursors or retries, and imports nothing from the app.

/** An entry's fields. Every write sets values that no other write has. */
export type Values = Record<string, unknown>;

type Write = { timeMs: number; deviceId: string; serialNumber: number };
type Fields = Record<string, { value: unknown; write: Write }>;

/** `write` is the latest one. `fields` is `null` once the entry is deleted. */
type Entry = { write: Write; fields: Fields | null };
type Replica = Map<string, Entry>;

function isLater(left: Write, right: Write): boolean {
  if (left.timeMs !== right.timeMs) return left.timeMs > right.timeMs;
  if (left.deviceId !== right.deviceId) return left.deviceId > right.deviceId;
  return left.serialNumber > right.serialNumber;
}

function mapValues<From, To>(object: Record<string, From>, map: (value: From, name: string) => To) {
  return Object.fromEntries(
    Object.entries(object).map(([name, value]) => [name, map(value, name)]),
  );
}

function getValues(entry: Entry | undefined): Values | null {
  return entry?.fields ? mapValues(entry.fields, ({ value }) => value) : null;
}

function mergeEntries(current: Entry, incoming: Entry, isNew: (write: Write) => boolean): Entry {
  const outranks = (write: Write, other: Write) => isNew(write) && isLater(write, other);
  const latest = outranks(incoming.write, current.write) ? incoming : current;
  if (!incoming.fields || !latest.fields) return latest;

  const mergedFields = mapValues(incoming.fields, (field, name) => {
    const other = current.fields ? current.fields[name] : { ...field, write: current.write };
    return !other || outranks(field.write, other.write) ? field : other;
  });
  return { write: latest.write, fields: { ...current.fields, ...mergedFields } };
}

function limitTimes({ write, fields }: Entry, maxTimeMs: number): Entry {
  const clampTime = (input: Write) => ({ ...input, timeMs: Math.min(input.timeMs, maxTimeMs) });
  return {
    write: clampTime(write),
    fields: fields && mapValues(fields, (field) => ({ ...field, write: clampTime(field.write) })),
  };
}

export function createSyncModel() {
  const server: Replica = new Map();
  const unsentSerialNumbers = new Set<number>();
  const isUnsent = (write: Write) => unsentSerialNumbers.has(write.serialNumber);

  function receiveEntry(stored: Entry | undefined, incoming: Entry, serverTimeMs: number): Entry {
    if (!stored) return limitTimes(incoming, serverTimeMs);
    const merged = mergeEntries(stored, incoming, isUnsent);
    const latestValues = getValues(merged.write === stored.write ? stored : incoming);
    const isBlend = Object.entries(getValues(merged) ?? {}).some(
      ([name, value]) => latestValues?.[name] !== value,
    );
    const entry = limitTimes(merged, Math.max(serverTimeMs, stored.write.timeMs + 1));
    if (isBlend) entry.write.timeMs += 1;
    return entry;
  }

  function addDevice({ dropsOtherFields = false } = {}) {
    let visible: Replica = new Map();
    let outbox: { id: string; serialNumber: number }[] = [];
    const listUnsentIds = () => new Set(outbox.map(({ id }) => id));
    return {
      getValues: (id: string) => getValues(visible.get(id)),
      getTimeMs: (id: string) => visible.get(id)?.write.timeMs,

      /** Sets the fields in `values`, or deletes the entry. */
      writeValues(id: string, values: Values | null, clockWrite: Write) {
        const previous = visible.get(id);
        const timeMs = Math.max(clockWrite.timeMs, (previous?.write.timeMs ?? -1) + 1);
        const write = { ...clockWrite, timeMs };
        const newFields = values && mapValues(values, (value) => ({ value, write }));
        const otherFields = dropsOtherFields ? {} : previous?.fields;
        visible.set(id, { write, fields: newFields && { ...otherFields, ...newFields } });
        outbox.push({ id, serialNumber: write.serialNumber });
        unsentSerialNumbers.add(write.serialNumber);
      },

      pushWrites(getServerTimeMs: (id: string) => number) {
        for (const id of listUnsentIds()) {
          server.set(id, receiveEntry(server.get(id), visible.get(id)!, getServerTimeMs(id)));
        }
        for (const { serialNumber } of outbox) unsentSerialNumbers.delete(serialNumber);
        outbox = [];
      },

      /** Unsent entries keep their own writes. */
      pullWrites() {
        const pulled = new Map(server);
        for (const id of listUnsentIds()) {
          const [own, stored] = [visible.get(id)!, server.get(id)];
          pulled.set(
            id,
            own.fields && stored?.fields ? mergeEntries(own, stored, () => true) : own,
          );
        }
        visible = pulled;
      },
    };
  }

  return {
    addDevice,
    listServerEntries: () => [...server].map(([id, entry]) => ({ id, values: getValues(entry) })),
  };
}

export type SyncModel = ReturnType<typeof createSyncModel>;
