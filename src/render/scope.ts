interface Disposable {
  dispose(): void;
}

/** Hands back a Skia object, which is disposed of when the scope ends. */
export type Keep = <Kept extends Disposable>(object: Kept) => Kept;

/** Runs synchronous drawing and then frees what it kept: on the web, Skia's objects are never collected. */
export function scoped<Result>(work: (keep: Keep) => Result): Result {
  const kept: Disposable[] = [];
  try {
    return work((object) => {
      kept.push(object);
      return object;
    });
  } finally {
    for (const object of kept) object.dispose();
  }
}
