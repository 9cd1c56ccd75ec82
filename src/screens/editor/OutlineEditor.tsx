import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Plus from "lucide-react-native/icons/plus";
import Redo2 from "lucide-react-native/icons/redo-2";
import Trash from "lucide-react-native/icons/trash";
import Undo2 from "lucide-react-native/icons/undo-2";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { HelpButton } from "@/components/HelpButton";
import { clamp } from "@/model/clamp";
import {
  MAX_OUTLINE_POINTS,
  MIN_OUTLINE_POINTS,
  outlineProblem,
  pointAfter,
  TOO_MANY_POINTS,
  withPointAfter,
} from "@/model/customOutline";
import type { Point } from "@/model/fields";
import { endRun, record, redo, startHistory, undo } from "@/model/history";
import { roundCorners } from "@/model/outline";
import type { PatchDesign } from "@/model/patch";
import { cornersOf, withDrawnOutline } from "@/model/shapeEdits";
import { boundsOf } from "@/model/sides";
import { formatLength, formatSize } from "@/model/units";
import { useSetting } from "@/store/settings";
import { Button } from "@/ui/Button";
import { confirm } from "@/ui/dialogs";
import { IconButton } from "@/ui/IconButton";
import { Sheet } from "@/ui/Sheet";
import { Slider } from "@/ui/Slider";
import { Text } from "@/ui/Text";
import { space } from "@/ui/tokens";

import { editArt, measureText } from "./artFacts";
import { boardSpanIn, OUTLINE_STEP_IN, OutlineBoard } from "./OutlineBoard";
import { NudgeRow } from "./PoseControls";

interface Drawing {
  points: Point[];
  cornerRadiusIn: number;
}

const drawingOf = (patch: PatchDesign): Drawing => ({
  points: cornersOf(patch),
  cornerRadiusIn: patch.cornerRadiusIn,
});

interface Props {
  patch: PatchDesign;
  onClose(this: void): void;
}

/** Draws a custom outline. It may cross itself on the way, but only a sound one reaches the patch. */
export function OutlineEditor({ patch, onClose }: Props): ReactNode {
  const units = useSetting("units");
  const [history, setHistory] = useState(() =>
    startHistory(patch.shapeType === "custom" ? drawingOf(patch) : { points: [], cornerRadiusIn: 0 }),
  );
  const [chosen, setChosen] = useState(0);
  const [refusedFor, setRefusedFor] = useState<Drawing>();
  const { points, cornerRadiusIn } = history.present;
  const selected = Math.min(chosen, points.length - 1);
  const problem = outlineProblem(points);
  const drawing = points.length < MIN_OUTLINE_POINTS;
  const full = refusedFor === history.present;

  const edit = (change: (now: Drawing) => Partial<Drawing>, run?: string): void =>
    setHistory((current) => record(current, { ...current.present, ...change(current.present) }, run));
  const move = (index: number, point: Point, run?: string): void =>
    edit((now) => ({ points: now.points.map((other, at) => (at === index ? point : other)) }), run);
  const step = (by: number): void => setChosen((selected + by + points.length) % points.length);
  const release = (): void => setHistory(endRun);

  function insert(after: number, point: Point, run?: string): boolean {
    if (points.length >= MAX_OUTLINE_POINTS) {
      setRefusedFor(history.present);
      return false;
    }
    edit((now) => ({ points: withPointAfter(now.points, after, point) }), run);
    setChosen(after + 1);
    return true;
  }

  function nudge([byX, byY]: Point, run?: string): void {
    const [x, y] = points[selected]!;
    const halfIn = boardSpanIn(patch) / 2;
    const moved = (from: number, by: number): number => clamp(from + by * OUTLINE_STEP_IN, -halfIn, halfIn);
    move(selected, [moved(x, byX), moved(y, byY)], run);
  }

  function apply(): void {
    editArt((to) => withDrawnOutline(to, points, cornerRadiusIn, measureText));
    onClose();
  }

  async function leave(): Promise<void> {
    const question = {
      title: "Discard this outline?",
      confirmLabel: "Discard",
      cancelLabel: "Keep drawing",
      danger: true,
    };
    if (history.past.length === 0 || points.length === 0 || (await confirm(question))) onClose();
  }

  const { width, height } = boundsOf(roundCorners(points, cornerRadiusIn));
  const trouble = full ? TOO_MANY_POINTS : drawing ? undefined : problem?.message;
  const advice = drawing
    ? `Tap each corner of the shape in turn. ${problem?.message}`
    : `${formatSize(width, height, units)}. Tap to add a point, and drag one to move it.`;
  const controls = (
    <>
      <Text
        variant="caption"
        color={trouble ? "danger" : "muted"}
        aria-live="polite"
        style={styles.guidance}
        testID="outline-guidance"
      >
        {trouble ?? advice}
      </Text>
      <View>
        <View style={styles.row}>
          <IconButton
            icon={ChevronLeft}
            label="Previous point"
            disabled={selected < 0}
            onPress={() => step(-1)}
          />
          <Text variant="caption" figures aria-live="polite" testID="outline-point">
            {points.length > 0 ? `Point ${selected + 1} of ${points.length}` : "No points"}
          </Text>
          <IconButton
            icon={ChevronRight}
            label="Next point"
            disabled={selected < 0}
            onPress={() => step(1)}
          />
          <Button
            kind="plain"
            label={points.length > 0 ? "Start over" : "Start from this shape"}
            onPress={() => edit(() => (points.length > 0 ? { points: [] } : drawingOf(patch)))}
            style={styles.last}
            testID={points.length > 0 ? "outline-clear" : "outline-trace"}
          />
        </View>
        <NudgeRow disabled={selected < 0} onNudge={nudge} onRelease={release}>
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
            onPress={() => edit(() => ({ points: points.filter((_, index) => index !== selected) }))}
          />
        </NudgeRow>
        <Slider
          label="Rounding"
          value={cornerRadiusIn}
          valueText={cornerRadiusIn === 0 ? "Sharp" : formatLength(cornerRadiusIn, units)}
          min={0}
          max={1}
          step={0.02}
          onChange={(radiusIn) => edit(() => ({ cornerRadiusIn: radiusIn }), "rounding")}
          onRelease={release}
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
        <>
          <IconButton
            icon={Undo2}
            label="Undo"
            disabled={history.past.length === 0}
            onPress={() => setHistory(undo)}
            testID="outline-undo"
          />
          <IconButton
            icon={Redo2}
            label="Redo"
            disabled={history.future.length === 0}
            onPress={() => setHistory(redo)}
          />
          <HelpButton article="outline" />
        </>
      }
      footer={controls}
    >
      <OutlineBoard
        {...{ patch, points, cornerRadiusIn, selected }}
        faultySides={problem?.sides ?? []}
        onSelect={setChosen}
        onInsert={(after, point) => insert(after, point, "touch")}
        onMove={(index, point) => move(index, point, "touch")}
        onRelease={release}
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
