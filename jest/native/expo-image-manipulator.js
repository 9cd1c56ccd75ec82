const { execFileSync } = require("node:child_process");
const { fileURLToPath, pathToFileURL } = require("node:url");

// sharp is a native add-on that does not load inside the phone presets, so it runs in a process of its own.
const CONVERT = `
  const [from, to, width, height] = process.argv.slice(1);
  require("sharp")(from).rotate().resize(+width, +height, { fit: "inside", withoutEnlargement: true })
    .toFile(to).then((info) => console.log(JSON.stringify(info)));`;

exports.SaveFormat = { PNG: "png", JPEG: "jpeg" };
exports.ImageManipulator = {
  manipulate: (uri, { maxWidth, maxHeight }) => ({
    release() {},
    renderAsync: async () => ({
      release() {},
      async saveAsync({ format }) {
        const from = fileURLToPath(uri);
        const to = `${from}.${format}`;
        const printed = execFileSync(process.execPath, ["-e", CONVERT, from, to, maxWidth, maxHeight], {
          stdio: "pipe",
        });
        const { width, height } = JSON.parse(printed);
        return { uri: pathToFileURL(to).href, width, height };
      },
    }),
  }),
};
