import { writeFile } from "node:fs/promises";

import { CONSTRUCTIONS } from "./constructions";
import { buildCatalog, catalogText } from "./facts/buildCatalog";

async function main(): Promise<void> {
  const facts = buildCatalog();
  // A model is listed only when its construction can be drawn.
  const catalog = { ...facts, models: facts.models.filter((model) => model.construction in CONSTRUCTIONS) };
  await writeFile("assets/catalog/catalog.json", catalogText(catalog));
  const colorways = catalog.models.flatMap((model) => model.colorways);
  console.log(`catalog.json: ${catalog.models.length} models, ${colorways.length} colorways`);
}

void main();
