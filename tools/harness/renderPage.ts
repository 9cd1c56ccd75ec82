import { copyFile, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { chromium } from "@playwright/test";
import { build, type Plugin } from "esbuild";

import { findBrowser } from "./browser";
import { serveFolder } from "./serve";

const CANVASKIT = path.dirname(require.resolve("canvaskit-wasm/bin/full/canvaskit.js"));
const PAGE = `<link rel="icon" href="data:,"><script src="canvaskit.js"></script><script>
  globalThis.ready = CanvasKitInit().then((kit) => { globalThis.CanvasKit = kit; return import("./entry.js"); });
</script>`;

// expo-modules-core ships imports of its own types as JavaScript, which only Metro lets pass.
const skipDeclarations: Plugin = {
  name: "skip-declarations",
  setup: (bundler) => bundler.onLoad({ filter: /ts-declarations/ }, () => ({ contents: "" })),
};

type Remote<Module> = {
  [Name in keyof Module]: Module[Name] extends (...args: infer Args) => infer Result
    ? (...args: Args) => Promise<Awaited<Result>>
    : never;
};

/**
 * Runs a module that imports the app's drawing code inside Chromium, where shaders have WebGL, and lets `work`
 * call its exports. Arguments and results are plain data or byte arrays.
 */
export async function withRenderPage<Module, Result = void>(
  entry: string,
  work: (module: Remote<Module>) => Promise<Result>,
): Promise<Result> {
  const folder = await mkdtemp(path.join(tmpdir(), "hat-render-"));
  await build({
    entryPoints: { entry },
    outdir: folder,
    bundle: true,
    format: "esm",
    logLevel: "error",
    publicPath: "/",
    plugins: [skipDeclarations],
    alias: {
      "react-native": "react-native-web",
      "react-native/Libraries/Image/AssetRegistry": "react-native-web/dist/modules/AssetRegistry",
    },
    external: ["fs", "path"],
    resolveExtensions: [".web.tsx", ".web.ts", ".web.js", ".tsx", ".ts", ".js", ".json"],
    loader: { ".webp": "file", ".png": "file", ".ttf": "file", ".js": "jsx" },
    define: { __DEV__: "false", global: "globalThis" },
    banner: { js: 'globalThis.process ??= { env: { NODE_ENV: "production", EXPO_OS: "web" } };' },
  });
  await writeFile(path.join(folder, "index.html"), PAGE);
  for (const file of ["canvaskit.js", "canvaskit.wasm"]) {
    await copyFile(path.join(CANVASKIT, file), path.join(folder, file));
  }

  const site = await serveFolder(folder);
  const browser = await chromium.launch({ executablePath: findBrowser() });
  try {
    const page = await browser.newPage();
    page.on("console", (message) => {
      if (!message.text().includes("GPU stall")) console.log(message.text());
    });
    await page.goto(site.url);
    const call = (name: string, args: unknown[]): Promise<unknown> =>
      page.evaluate(async (sent) => (await Reflect.get(globalThis, "ready"))[sent.name](...sent.args), {
        name,
        args,
      });
    const module = new Proxy(
      {},
      {
        get:
          (_, name: string) =>
          (...args: unknown[]) =>
            call(name, args),
      },
    );
    return await work(module as Remote<Module>);
  } finally {
    await browser.close();
    site.close();
    await rm(folder, { recursive: true });
  }
}
