import { File } from "expo-file-system";

import { images } from "./images";
import { tempFiles } from "./tempFiles";

const BYTES = Uint8Array.of(1, 2, 3, 4);

beforeAll(() => {
  const { write } = File.prototype;
  jest.spyOn(File.prototype, "write").mockImplementation(function (bytes) {
    return write.call(this, bytes.slice(0, -1));
  });
});

test("an image that is cut short with no error is not stored", async () => {
  await expect(images.put(BYTES, "png")).rejects.toThrow("no space left");
  expect(await images.list()).toEqual([]);
});

test("a file that is cut short with no error is not handed on", async () => {
  await expect(tempFiles.write("Invoice.pdf", BYTES)).rejects.toThrow("no space left");
});
