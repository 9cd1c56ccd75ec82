/** A share in something costly, which stays alive until it is released. */
export interface Lease<Value> {
  value: Value;
  release(this: void): void;
}

export interface Leases<Value> {
  /** The value for this subject and variant, made if need be. */
  take(subject: string, variant: string, make: () => Promise<Value>): Promise<Lease<Value>>;
  /** The largest finished variant of this subject, and of equals the last used, if there is any. */
  takeAny(subject: string): Lease<Value> | undefined;
}

interface Entry<Value> {
  subject: string;
  users: number;
  making: Promise<Value>;
  made?: { value: Value; pixels: number };
}

/** Shares baked images between the stage and exports, and keeps the last unused ones up to a count of pixels. */
export function createLeases<Value>(
  sparePixels: number,
  pixelsOf: (value: Value) => number,
  free: (value: Value) => void,
): Leases<Value> {
  const entries = new Map<string, Entry<Value>>();

  function trim(): void {
    let pixels = 0;
    for (const [key, { users, made }] of [...entries].reverse()) {
      if (users > 0 || !made) continue;
      pixels += made.pixels;
      if (pixels <= sparePixels) continue;
      entries.delete(key);
      free(made.value);
    }
  }

  function leaseOf(key: string, entry: Entry<Value>, value: Value): Lease<Value> {
    let held = true;
    return {
      value,
      release() {
        if (!held) return;
        held = false;
        entry.users--;
        entries.delete(key);
        entries.set(key, entry);
        trim();
      },
    };
  }

  return {
    async take(subject, variant, make) {
      const key = `${variant}|${subject}`;
      const entry = entries.get(key) ?? { subject, users: 0, making: make() };
      entries.set(key, entry);
      entry.users++;
      try {
        const value = await entry.making;
        entry.made = { value, pixels: pixelsOf(value) };
        return leaseOf(key, entry, value);
      } catch (error) {
        entries.delete(key);
        throw error;
      }
    },
    takeAny(subject) {
      const [largest] = [...entries]
        .reverse()
        .filter(([, entry]) => entry.made && entry.subject === subject)
        .sort(([, a], [, b]) => b.made!.pixels - a.made!.pixels);
      if (!largest) return undefined;
      const [key, entry] = largest;
      entry.users++;
      return leaseOf(key, entry, entry.made!.value);
    },
  };
}

/** Hands back what a lease holds, and releases it with the rest. */
export type Hold = <Value>(lease: Lease<Value>) => Value;

/** Makes one lease out of several. If `gather` fails, those it had taken are released. */
export async function gathered<Value>(gather: (hold: Hold) => Promise<Value>): Promise<Lease<Value>> {
  const leases: Lease<unknown>[] = [];
  const release = (): void => leases.splice(0).forEach((lease) => lease.release());
  try {
    const value = await gather((lease) => {
      leases.push(lease);
      return lease.value;
    });
    return { value, release };
  } catch (error) {
    release();
    throw error;
  }
}

/** A lease on something that is not shared. */
export const owned = <Value extends { dispose(): void }>(value: Value): Lease<Value> => ({
  value,
  release: () => value.dispose(),
});
