import { mkdir } from "node:fs/promises";
import path from "node:path";

import { writePatchSheets } from "./patches";

const FOLDER = path.join(__dirname, "../../dist/gallery");

async function main(): Promise<void> {
  await mkdir(FOLDER, { recursive: true });
  await writePatchSheets(FOLDER);
  console.log(`The sheets are in ${FOLDER}`);
}

void main();
