import { pause } from "./pause";

test("work goes on at once until its slice is used up, however long the thread lay idle before", async () => {
  let [now, turns] = [0, 0];
  jest.spyOn(performance, "now").mockImplementation(() => now);
  for (const start of [1000, 9000]) {
    const before = turns;
    setTimeout(() => turns++, 0);
    for (now of [start, start + 10, start + 20]) await pause();
    expect(turns).toBe(before);
    now += 50;
    await pause();
    expect(turns).toBe(before + 1);
    await new Promise((resume) => setTimeout(resume, 0));
  }
});
