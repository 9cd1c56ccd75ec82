import { mkdir } from "node:fs/promises";
import path from "node:path";

import { CONSTRUCTIONS } from "../catalog/constructions";
import { writeHatSheets } from "./hats";
import { writePatchSheets } from "./patches";

const FOLDER = path.join(__dirname, "../../dist/gallery");
const SUBJECTS = ["patches", ...Object.keys(CONSTRUCTIONS)];

/** Draws the subjects that are named, or all of them. */
async function main(named: string[]): Promise<void> {
  const unknown = named.find((name) => !SUBJECTS.includes(name));
  if (unknown) throw new Error(`There is no sheet of "${unknown}". There are: ${SUBJECTS.join(", ")}.`);
  const subjects = named.length ? named : SUBJECTS;
  const constructions = subjects.filter((name) => name in CONSTRUCTIONS);
  await mkdir(FOLDER, { recursive: true });
  if (subjects.includes("patches")) await writePatchSheets(FOLDER);
  if (constructions.length) await writeHatSheets(FOLDER, constructions);
  console.log(`The sheets are in ${FOLDER}`);
}

void main(process.argv.slice(2));
