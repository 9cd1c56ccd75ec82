import { writeFile } from "node:fs/promises";

import { buildCatalog, catalogText } from "./facts/buildCatalog";

async function main(): Promise<void> {
  const catalog = buildCatalog();
  await writeFile("assets/catalog/catalog.json", catalogText(catalog));
  const colorways = catalog.models.flatMap((model) => model.colorways);
  console.log(`catalog.json: ${catalog.models.length} models, ${colorways.length} colorways`);
}

void main();
