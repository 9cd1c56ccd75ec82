/** The functions that a worklet can reach and that are not worklets themselves. */
function plainFunctions(worklet, seen = new Set()) {
  if (seen.has(worklet)) return [];
  seen.add(worklet);
  return Object.entries(worklet.__closure ?? {}).flatMap(([name, value]) => {
    if (value === undefined) return [`${name} is undefined`];
    if (typeof value !== "function") return [];
    return value.__workletHash ? plainFunctions(value, seen) : [value.name || name];
  });
}

exports.plainFunctions = plainFunctions;
