const { images } = require("@/platform/images");
const { openStore } = require("@/store/open");
const { readRecord, readRows } = require("@/store/records");
const { SHOP_TABLES } = require("@/store/tables");

const device = require("./device");

exports.freshPhone = async () => {
  device.erase();
  await openStore();
};

/** Every record of the shop, by table, as the app reads them. */
exports.wholeShop = async () => {
  const shop = {};
  for (const table of SHOP_TABLES) {
    shop[table] = await Promise.all((await readRows(table)).map(({ id }) => readRecord(table, id)));
  }
  return shop;
};

/** The store never looks inside an image, so any bytes will do. */
exports.imageBytes = (text) => Uint8Array.from(Buffer.from(`image of ${text}`));
exports.storeImage = (text, extension = "png") => images.put(exports.imageBytes(text), extension);

/** Changes a stored row behind the app's back. */
exports.damage = (id, column, value) =>
  device.sqlite.prepare(`UPDATE records SET ${column} = ? WHERE id = ?`).run([value, id]);

exports.fileOf = (bytes) => ({
  sizeBytes: bytes.length,
  read: async (at, length) => bytes.slice(at, at + length),
});
