import { readFile, writeFile } from "node:fs/promises";

import { buildCatalog, catalogText } from "./facts/buildCatalog";

/** Every id that was ever in the catalog. Saved mockups name them, so the list only grows. */
const KNOWN_IDS = "tools/catalog/facts/knownIds.json";

async function main(): Promise<void> {
  const catalog = buildCatalog();
  await writeFile("assets/catalog/catalog.json", catalogText(catalog));

  const known = JSON.parse(await readFile(KNOWN_IDS, "utf8")) as Record<string, string[]>;
  for (const { id, colorways } of catalog.models)
    known[id] = [...new Set([...(known[id] ?? []), ...colorways.map((colorway) => colorway.id)])];
  const lines = Object.entries(known).map(([id, ids]) => `${JSON.stringify(id)}: ${JSON.stringify(ids)}`);
  await writeFile(KNOWN_IDS, `{\n${lines.join(",\n")}\n}\n`);

  const colorways = catalog.models.flatMap((model) => model.colorways);
  console.log(`catalog.json: ${catalog.models.length} models, ${colorways.length} colorways`);
}

void main();
