import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import { registerRootComponent } from "expo";

// Skia binds to CanvasKit as it is imported, so the app's modules must not run before that has loaded.
void LoadSkiaWeb({ locateFile: (file) => `/${file}` }).then(() => {
  const { App } = require("@/shell/App") as typeof import("@/shell/App");
  registerRootComponent(App);
});
