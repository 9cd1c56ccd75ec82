import { readFileSync, statSync } from "node:fs";
import path from "node:path";

interface Metadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

const LIMIT_MB = 60;

const folder = process.argv[2]!;
const { fileMetadata } = JSON.parse(readFileSync(path.join(folder, "metadata.json"), "utf8")) as Metadata;

for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const files = [bundle, ...assets.map((asset) => asset.path)];
  const sizeMb = files.reduce((bytes, file) => bytes + statSync(path.join(folder, file)).size, 0) / 1e6;
  const fits = sizeMb < LIMIT_MB;
  console.log(
    `${platform}: ${sizeMb.toFixed(1)} MB with assets, ${fits ? "within" : "over"} the limit of ${LIMIT_MB} MB.`,
  );
  if (!fits) process.exitCode = 1;
}
