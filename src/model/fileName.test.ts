import { fileName } from "./fileName";

test.each([
  [["Peña’s Bar & Grill", null, "front"], "Peñas-Bar-Grill-front.png"],
  [["../../etc/passwd", '<b> "Co"'], "etc-passwd-b-Co.png"],
  [["🧢", ""], "hat-mockup.png"],
  [["con"], "hat-mockup-con.png"],
  [["x".repeat(200), "side"], `${"x".repeat(56)}-side.png`],
])("%j is named %s", (parts, name) => expect(fileName(parts, "png")).toBe(name));
