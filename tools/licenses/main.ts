import { writeFileSync } from "node:fs";

import { collectNotices } from "./notices";

const notices = collectNotices();
writeFileSync("assets/help/licenses.json", `${JSON.stringify(notices)}\n`);
console.log(`Wrote the notices of ${notices.packages.length} packages.`);
