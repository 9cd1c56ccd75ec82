// Run as a process of its own by durability.test.ts, which gives it a phone's folder and the write to die before.
import { commit, put } from "@/store/commit";
import { openStore } from "@/store/open";

import { sampleMockup, sampleOrder } from "../tools/shop/sampleRecords";

const device = require("./device");

async function saveUntilKilled(home, fatalWrite) {
  device.home = home;
  await openStore();
  // With a tiny cache, a transaction's pages reach the log before it commits.
  device.sqlite.exec("PRAGMA cache_size = 1");
  let writes = 0;
  device.beforeWrite = () => ++writes === fatalWrite && process.kill(process.pid, "SIGKILL");
  for (let index = 0; ; index++) {
    await commit([
      put("mockups", sampleMockup(index)),
      put("orders", { ...sampleOrder(index), notes: "n".repeat(9000) }),
    ]);
    require("node:fs").writeSync(1, "saved\n");
  }
}

void saveUntilKilled(process.argv[2], Number(process.argv[3]));
