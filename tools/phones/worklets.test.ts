import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { parseSync, traverse } from "@babel/core";

// On a phone a worklet runs on the UI thread with copies of what it names, taken when it is defined. Neither a browser
// nor Jest has that thread, so a mistake there shows only in the source.

const SOURCE = path.resolve(__dirname, "../../src");
const UI_THREAD_PACKAGES = /^react-native-(reanimated|worklets)$/;

const isWorklet = (node) => node?.body?.directives?.some(({ value }) => value.value === "worklet") ?? false;
const functionOf = (binding) =>
  binding.path.isVariableDeclarator() ? binding.path.get("init") : binding.path;

function programOf(code, filename) {
  const plugins = filename.endsWith("x") ? ["typescript", "jsx"] : ["typescript"];
  let program;
  traverse(parseSync(code, { configFile: false, parserOpts: { plugins } }), {
    Program: (found) => void (program = found),
  });
  return program;
}

/** The function that a name stands for, followed through imports. "package" for a library's, null if it is not known. */
function definitionOf(binding, file) {
  if (binding.kind !== "module") return functionOf(binding).isFunction() ? functionOf(binding).node : null;
  const from = binding.path.parent.source.value;
  if (!/^(@\/|\.)/.test(from)) return UI_THREAD_PACKAGES.test(from) ? null : "package";
  const other = `${from.startsWith("@/") ? path.join(SOURCE, from.slice(2)) : path.resolve(file, "..", from)}.ts`;
  const exported = programOf(readFileSync(other, "utf8"), other).scope.getBinding(
    binding.path.node.imported.name,
  );
  return definitionOf(exported, other);
}

function mistakesIn(code, file) {
  const mistakes = [];
  programOf(code, file).traverse({
    ReferencedIdentifier(use) {
      const worklet = use.findParent(({ node }) => isWorklet(node));
      const binding = use.scope.getBinding(use.node.name);
      if (!worklet || !binding || binding.path.isDescendant(worklet) || use.findParent((up) => up.isTSType()))
        return;
      const say = (problem) => mistakes.push(`${use.node.name} ${problem}`);
      const sentBack = use.key === 0 && use.parent.callee?.name === "scheduleOnRN";
      const definition = definitionOf(binding, file);
      if (definition === "package" ? use.key === "callee" : definition && !isWorklet(definition) && !sentBack)
        say("is not a worklet");
      if (binding.kind !== "module" && binding.path.node.start > worklet.node.end) say("is defined too late");
      if (binding.constantViolations.length > 0) say("changes after it is copied");
      if (use.findParent((up) => up.listKey === "params" && up.parentPath === worklet))
        say("is out of a default's reach");
    },
  });
  return mistakes;
}

test("every worklet names only what the UI thread can have", () => {
  const files = readdirSync(SOURCE, { recursive: true, encoding: "utf8" })
    .filter((name) => /(?<!\.test|\.web)\.tsx?$/.test(name))
    .map((name) => [name, readFileSync(path.join(SOURCE, name), "utf8")])
    .filter(([, code]) => code.includes('"worklet"'));
  expect(files.length).toBeGreaterThan(0);
  expect(
    files.flatMap(([name, code]) =>
      mistakesIn(code, path.join(SOURCE, name)).map((found) => `${name}: ${found}`),
    ),
  ).toEqual([]);
});

test("each kind of mistake is found", () => {
  const code = `import { colord } from "colord";
    import { fileName } from "@/model/fileName";
    const STEP = 1;
    let count = 0;
    function move(by = STEP) { "worklet"; return [colord(""), fileName([], ""), later(), count]; }
    function later() { "worklet"; }
    count++;`;
  expect(mistakesIn(code, path.join(SOURCE, "move.ts"))).toEqual([
    "STEP is out of a default's reach",
    "colord is not a worklet",
    "fileName is not a worklet",
    "later is defined too late",
    "count changes after it is copied",
  ]);
});
