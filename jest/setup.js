const fs = require("node:fs");
const { fileURLToPath } = require("node:url");

require("react-native-gesture-handler/jestSetup");
require("@shopify/react-native-skia/jestSetup");
require("./strictSkia");

// The preset replaces this module with empty functions, over our stand-in.
jest.unmock("expo-file-system/legacy");

// There is no UI runtime to install into.
jest.mock("react-native-gesture-handler/lib/module/handlers/gestures/installUIRuntimeBindings", () => ({
  installUIRuntimeBindings() {},
}));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));

// Android's date dialog. Its time and Material pickers are loaded with it, and never opened.
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker", () => ({
  open: jest.fn(),
}));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker", () => ({}));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker", () => ({}));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker", () => ({}));

// On a phone this call reads files; CanvasKit's version only knows fetch.
const { Skia } = require("@shopify/react-native-skia");
Skia.Data.fromURI = async (uri) => Skia.Data.fromBytes(new Uint8Array(fs.readFileSync(fileURLToPath(uri))));

afterAll(() => require("./device").erase());
