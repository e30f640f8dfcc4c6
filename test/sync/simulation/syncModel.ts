// The sync rules on a perfect network: each write reaches the server exactly once, and a pull copies
// everything. It has no cursors, sequence numbers or retries, and imports nothing from the app.

/** An entry's name, which is unique to the write that set it, or `null` once it is deleted. */
export type Value = string | null;

type Write = { value: Value; timeMs: number; deviceId: string };
type Replica = Map<string, Write>;

function isLater(left: Write, right: Write): boolean {
  return left.timeMs === right.timeMs ? left.deviceId > right.deviceId : left.timeMs > right.timeMs;
}

export function createSyncModel() {
  const server: Replica = new Map();

  function addDevice() {
    let visible: Replica = new Map();
    const outbox: Replica = new Map();
    return {
      getValue: (id: string): Value => visible.get(id)?.value ?? null,

      writeValue(id: string, write: Write) {
        const timeMs = Math.max(write.timeMs, (visible.get(id)?.timeMs ?? -1) + 1);
        for (const replica of [visible, outbox]) replica.set(id, { ...write, timeMs });
      },

      pushWrites(getServerTimeMs: (id: string) => number) {
        for (const [id, write] of outbox) {
          const stored = server.get(id);
          if (stored && !isLater(write, stored)) continue;
          const maxTimeMs = Math.max(getServerTimeMs(id), (stored?.timeMs ?? -1) + 1);
          server.set(id, { ...write, timeMs: Math.min(write.timeMs, maxTimeMs) });
        }
        outbox.clear();
      },

      pullWrites() {
        visible = new Map(server);
      },
    };
  }

  return {
    addDevice,
    listServerValues: () => [...server].map(([id, { value }]) => ({ id, value })),
  };
}

export type SyncModel = ReturnType<typeof createSyncModel>;
