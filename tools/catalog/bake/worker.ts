import { bakeConstruction, type Job } from "./bakeConstruction";

process.once("message", (job: Job) => {
  void bakeConstruction(job).then((views) => process.send?.(views, () => process.disconnect()));
});
