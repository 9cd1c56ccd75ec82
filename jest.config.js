const fs = require("node:fs");
const path = require("node:path");

const icons = {
  "^lucide-react-native/icons/(.*)$": "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
};
const aliases = { "^@/(.*)$": "<rootDir>/src/$1", "^@assets/(.*)$": "<rootDir>/assets/$1" };
const assetTransform = { "\\.(webp|png|jpg|ttf|mp4)$": "<rootDir>/jest/assetTransform.js" };

// Each file in jest/native stands in for the native module it is named after ("@a+b.js" for "@a/b").
const nativeModules = Object.fromEntries(
  fs
    .readdirSync(path.join(__dirname, "jest/native"))
    .map((file) => [`^${path.parse(file).name.replace("+", "/")}$`, `<rootDir>/jest/native/${file}`]),
);

// A worker has one setting for all the projects that it runs, and warns when they differ.
const keepGlobals = { globalsCleanup: "off" };

const phone = (os, folders) => {
  const { watchPlugins: _, passWithNoTests: __, ...preset } = require(`jest-expo/${os}/jest-preset`);
  return {
    ...preset,
    testMatch: [`<rootDir>/src/{${folders}}/**/*.test.{ts,tsx}`],
    testEnvironment: "<rootDir>/jest/environment.js",
    testEnvironmentOptions: { ...preset.testEnvironmentOptions, ...keepGlobals },
    resolver: "<rootDir>/jest/resolver.js",
    setupFilesAfterEnv: [...(preset.setupFilesAfterEnv ?? []), "<rootDir>/jest/setup.js"],
    moduleNameMapper: { ...nativeModules, ...icons, ...preset.moduleNameMapper, ...aliases },
    transform: { ...assetTransform, ...preset.transform, "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [
      "/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@sentry|@shopify|tinybase|@noble|lucide|d3-|internmap|image-meta))",
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
  };
};

const plain = {
  displayName: "Node",
  testMatch: ["<rootDir>/{src/model,src/catalog,server,tools,plugins}/**/*.test.ts"],
  testEnvironmentOptions: keepGlobals,
  moduleNameMapper: aliases,
  transform: { ...assetTransform, "\\.m?[jt]sx?$": "babel-jest" },
  transformIgnorePatterns: ["/node_modules/(?!(@noble|three|d3-|internmap|image-meta))"],
};

const onPhones = "platform,store,ui,components,screens,shell";

module.exports = {
  testTimeout: 120_000,
  // Drawing is the same code on both phones, so it runs under one preset.
  projects: [plain, phone("ios", `${onPhones},render,documents`), phone("android", onPhones)],
};
