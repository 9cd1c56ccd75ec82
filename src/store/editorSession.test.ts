import fc from "fast-check";

import { withLeftOff, withPlacement } from "@/model/edits";
import { withMaterial } from "@/model/finishes";
import { ANGLES } from "@/model/hat";
import { starterMockup } from "@/model/newMockup";
import { MATERIALS } from "@/model/patch";

import {
  editMockup,
  editorMockup,
  editorSession,
  finishRun,
  hasUnsavedChanges,
  openEditor,
  redoEdit,
  reviseMockup,
  undoEdit,
} from "./editorSession";

const start = starterMockup(
  { id: "m", now: "2026-01-01T00:00:00.000Z" },
  { hatModelId: "hat", colorwayId: "black" },
);
const angle = fc.constantFrom(...ANGLES);
const edit = fc.oneof(
  fc.constantFrom(...MATERIALS).map((to) => (it) => ({ ...it, patch: withMaterial(it.patch, to, null) })),
  fc.tuple(angle, fc.boolean()).map(
    ([view, off]) =>
      (it) =>
        withLeftOff(it, view, off),
  ),
  fc.tuple(angle, fc.nat(3)).map(
    ([view, x]) =>
      (it) =>
        withPlacement(it, view, { x, y: 0, scale: 1, rotation: 0 }),
  ),
);

test("any edits, undos and redos agree with a plain list of the states so far", () => {
  fc.assert(
    fc.property(fc.array(fc.oneof(edit, fc.constantFrom("undo", "redo")), { size: "+1" }), (actions) => {
      openEditor(start);
      let [states, at] = [[start], 0];
      for (const action of actions) {
        if (action === "undo") {
          undoEdit();
          at = Math.max(0, at - 1);
        } else if (action === "redo") {
          redoEdit();
          at = Math.min(states.length - 1, at + 1);
        } else {
          editMockup(action);
          const next = action(states[at]);
          // An edit that changes nothing is no step, and leaves redo alone.
          if (JSON.stringify(next) !== JSON.stringify(states[at])) states = [...states.slice(0, ++at), next];
        }
        expect(editorMockup()).toEqual(states[at]);
      }
      for (; at > 0; at--) undoEdit();
      expect(hasUnsavedChanges(editorSession())).toBe(false);
    }),
    { seed: 112, numRuns: 50 },
  );
});

test("a revised run counts only its last value, and leaves no step if that changes nothing", () => {
  const append = (text) => reviseMockup((it) => ({ ...it, title: it.title + text }), "title");
  openEditor(start);
  ["a", "b"].forEach(append);
  finishRun();
  ["c", ""].forEach(append);
  expect(editorSession().history).toMatchObject({ past: [start], present: { title: "b" }, future: [] });
});

test("undoing a placement turns the hat to the view that it was made on", () => {
  openEditor(start);
  editMockup((it) => withLeftOff(it, "back", true));
  editMockup((it) => ({ ...it, title: "Caps" }));
  undoEdit();
  expect(editorSession().angle).toBe("front");
  undoEdit();
  expect(editorSession().angle).toBe("back");
});
