import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import Undo2 from "lucide-react-native/icons/undo-2";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { withTextsFitted } from "@/model/artEdits";
import { clamp } from "@/model/clamp";
import {
  MAX_OUTLINE_POINTS,
  MIN_OUTLINE_POINTS,
  outlineProblem,
  pointAfter,
  withPointAfter,
} from "@/model/customOutline";
import type { Point } from "@/model/fields";
import { endRun, record, startHistory, undo } from "@/model/history";
import type { PatchDesign } from "@/model/patch";
import { cornersOf, withCorners } from "@/model/shapeEdits";
import { boundsOf } from "@/model/sides";
import { formatLength, formatSize } from "@/model/units";
import { useSetting } from "@/store/settings";
import { Button } from "@/ui/Button";
import { confirm } from "@/ui/dialogs";
import { IconButton } from "@/ui/IconButton";
import { Sheet } from "@/ui/Sheet";
import { Slider } from "@/ui/Slider";
import { Text } from "@/ui/Text";
import { toastError } from "@/ui/toast";
import { space } from "@/ui/tokens";

import { editArt, measureText } from "./artFacts";
import { boardSpanIn, OUTLINE_STEP_IN, OutlineBoard } from "./OutlineBoard";
import { NudgeRow } from "./PoseControls";

/** Draws a custom outline. It may cross itself on the way, but only a sound one reaches the patch. */
export function OutlineEditor({
  patch,
  onClose,
}: {
  patch: PatchDesign;
  onClose(this: void): void;
}): ReactNode {
  const units = useSetting("units");
  const [history, setHistory] = useState(() => startHistory(cornersOf(patch)));
  const [cornerRadiusIn, setCornerRadiusIn] = useState(patch.cornerRadiusIn);
  const [chosen, setChosen] = useState(0);
  const points = history.present;
  const selected = Math.min(chosen, points.length - 1);
  const problem = outlineProblem(points);
  const drawing = points.length < MIN_OUTLINE_POINTS;

  const change = (edit: (points: Point[]) => Point[], run?: string): void =>
    setHistory((current) => record(current, edit(current.present), run));
  const move = (index: number, point: Point, run?: string): void =>
    change((all) => all.map((other, at) => (at === index ? point : other)), run);
  const step = (by: number): void => setChosen((selected + by + points.length) % points.length);

  function insert(after: number, point: Point, run?: string): boolean {
    if (points.length >= MAX_OUTLINE_POINTS) {
      toastError(`An outline can have at most ${MAX_OUTLINE_POINTS} points.`);
      return false;
    }
    change((all) => withPointAfter(all, after, point), run);
    setChosen(after + 1);
    return true;
  }

  function nudge(byX: number, byY: number): void {
    const [x, y] = points[selected]!;
    const halfIn = boardSpanIn(patch) / 2;
    const moved = (from: number, by: number): number => clamp(from + by * OUTLINE_STEP_IN, -halfIn, halfIn);
    move(selected, [moved(x, byX), moved(y, byY)]);
  }

  function apply(): void {
    editArt((to) => withTextsFitted(withCorners(to, points, cornerRadiusIn), measureText));
    onClose();
  }

  async function leave(): Promise<void> {
    const question = {
      title: "Discard this outline?",
      confirmLabel: "Discard",
      cancelLabel: "Keep drawing",
      danger: true,
    };
    if (history.past.length === 0 || (await confirm(question))) onClose();
  }

  const { width, height } = boundsOf(points);
  const guidance = drawing
    ? `Tap each corner in turn. ${problem?.message}`
    : (problem?.message ??
      `${formatSize(width, height, units)}. Drag a point to move it, or tap a side to add one.`);
  const controls = (
    <>
      <Text
        variant="caption"
        color={problem && !drawing ? "danger" : "muted"}
        aria-live="polite"
        style={styles.guidance}
        testID="outline-guidance"
      >
        {guidance}
      </Text>
      <View>
        <View style={styles.row}>
          <IconButton
            icon={ChevronLeft}
            label="Previous point"
            disabled={selected < 0}
            onPress={() => step(-1)}
          />
          <Text variant="caption" figures aria-live="polite">
            Point {selected + 1} of {points.length}
          </Text>
          <IconButton
            icon={ChevronRight}
            label="Next point"
            disabled={selected < 0}
            onPress={() => step(1)}
          />
          <Button
            kind="plain"
            label="Start over"
            onPress={() => change(() => [])}
            style={styles.last}
            testID="outline-clear"
          />
        </View>
        <NudgeRow disabled={selected < 0} onNudge={nudge}>
          <IconButton
            boxed
            icon={Plus}
            label="Add a point after this one"
            onPress={() => insert(selected, pointAfter(points, selected))}
          />
          <IconButton
            boxed
            icon={Trash}
            label="Remove this point"
            disabled={selected < 0}
            onPress={() => change((all) => all.filter((_, index) => index !== selected))}
          />
        </NudgeRow>
        <Slider
          label="Rounding"
          value={cornerRadiusIn}
          valueText={cornerRadiusIn === 0 ? "Sharp" : formatLength(cornerRadiusIn, units)}
          min={0}
          max={1}
          step={0.02}
          onChange={setCornerRadiusIn}
        />
      </View>
      <Button
        kind="primary"
        label="Use this outline"
        disabled={problem !== null}
        onPress={apply}
        testID="outline-apply"
      />
    </>
  );

  return (
    <Sheet
      visible
      title="Custom outline"
      layout="fill"
      onClose={() => void leave()}
      actions={
        <IconButton
          icon={Undo2}
          label="Undo"
          disabled={history.past.length === 0}
          onPress={() => setHistory(undo)}
        />
      }
      footer={controls}
    >
      <OutlineBoard
        {...{ patch, points, cornerRadiusIn, selected }}
        faultySides={problem?.sides ?? []}
        onSelect={setChosen}
        onInsert={(after, point) => insert(after, point, "touch")}
        onMove={(index, point) => move(index, point, "touch")}
        onRelease={() => setHistory(endRun)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Two lines are kept for it, so that the board does not change size under a finger.
  guidance: { minHeight: 36 },
  row: { flexDirection: "row", alignItems: "center", gap: space.xs },
  last: { marginLeft: "auto" },
});
