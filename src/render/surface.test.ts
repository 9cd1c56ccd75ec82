import { Skia } from "@shopify/react-native-skia";

import { paintImage } from "./surface";

test("a picture holds nothing of the one painted before it", () => {
  const red = paintImage(8, 8, (canvas) => canvas.drawColor(Skia.Color("red")));
  const blank = paintImage(4, 6, () => {});

  expect([blank.width(), blank.height()]).toEqual([4, 6]);
  expect(Array.from(red.readPixels()!.slice(0, 4))).toEqual([255, 0, 0, 255]);
  expect(blank.readPixels()!.every((value) => value === 0)).toBe(true);
});
