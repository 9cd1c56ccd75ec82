const { PathVerb, Skia } = require("@shopify/react-native-skia");

// CanvasKit forgives arguments that the C++ bindings on a phone (cpp/api in the package) do not. These throw instead.

function forbid(owner, name, problem, isWrong) {
  const method = owner[name];
  owner[name] = function (...args) {
    if (isWrong(...args)) throw new TypeError(`On a phone, ${name} fails on ${problem}.`);
    return method.apply(this, args);
  };
}

const recorder = Skia.PictureRecorder();
const canvas = Object.getPrototypeOf(recorder.beginRecording());
recorder.dispose();

const PAINT_AT = {
  drawImage: 3,
  drawImageCubic: 5,
  drawImageOptions: 5,
  drawImageRectCubic: 5,
  drawImageRectOptions: 5,
};
for (const [name, at] of Object.entries(PAINT_AT))
  forbid(canvas, name, "an undefined paint", (...args) => args.length > at && args[at] === undefined);
forbid(canvas, "drawImage", "a null paint", (...args) => args[3] === null);
forbid(
  canvas,
  "saveLayer",
  "a null paint or plain bounds",
  (paint, bounds) => paint === null || (bounds && !bounds.__typename__),
);
forbid(canvas, "drawPoints", "no points", (_, points) => points.length === 0);

forbid(Skia.Data, "fromBytes", "part of a buffer", (bytes) => bytes.byteLength !== bytes.buffer.byteLength);
forbid(Skia.ColorFilter, "MakeMatrix", "a typed array", (values) => !Array.isArray(values));
forbid(Skia, "MakeVertices", "a typed array", (_, ...lists) =>
  lists.some((list) => ArrayBuffer.isView(list)),
);
forbid(Skia, "Matrix", "an undefined argument", (...args) => args.length === 1 && args[0] === undefined);

const paint = Skia.Paint();
forbid(Object.getPrototypeOf(paint), "setColor", "a channel over 1", (color) =>
  color.some((channel) => channel > 1),
);
paint.dispose();

// A phone lists the line that closes each contour, which CanvasKit leaves to the Close.
const path = Skia.Path.Make();
const { toCmds } = Object.getPrototypeOf(path);
Object.getPrototypeOf(path).toCmds = function () {
  let start;
  return toCmds.call(this).flatMap((command, index, all) => {
    if (command[0] === PathVerb.Move) start = command.slice(1);
    if (command[0] !== PathVerb.Close) return [command];
    const [verb, ...numbers] = all[index - 1];
    const [x, y] = verb === PathVerb.Conic ? numbers.slice(2) : numbers.slice(-2);
    return x === start[0] && y === start[1] ? [command] : [[PathVerb.Line, ...start], command];
  });
};
path.dispose();
