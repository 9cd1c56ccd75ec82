import PenTool from "lucide-react-native/icons/pen-tool";
import Scissors from "lucide-react-native/icons/scissors";
import { type ReactNode, useRef, useState } from "react";
import { StyleSheet } from "react-native";

import { trimIn } from "@/model/artFit";
import type { PatchDesign } from "@/model/patch";
import { withContour } from "@/model/shapeEdits";
import { formatLength } from "@/model/units";
import { editPatch } from "@/store/editorSession";
import { useSetting } from "@/store/settings";
import { Button } from "@/ui/Button";
import { Slider } from "@/ui/Slider";
import { Text } from "@/ui/Text";
import { toastError } from "@/ui/toast";

import { OutlineEditor } from "./OutlineEditor";
import { Inset } from "./Tools";

/** The clear ground between the art and the border or stitching, in inches. */
const CLEARANCE_IN = { least: 0.04, usual: 0.11, most: 0.4 };

/** The two ways to a shape of one's own: drawing it, and cutting around the art. */
export function CustomShapeTool({ patch }: { patch: PatchDesign }): ReactNode {
  const units = useSetting("units");
  const [drawing, setDrawing] = useState(false);
  const [clearanceIn, setClearanceIn] = useState(CLEARANCE_IN.usual);
  const [cutting, setCutting] = useState(false);
  const latest = useRef(0);
  const hasArt = patch.logo !== null || patch.texts.some((text) => text.content.trim() !== "");

  async function cut(clearIn: number): Promise<void> {
    const turn = ++latest.current;
    const marginIn = trimIn(patch) + clearIn;
    setCutting(true);
    try {
      const { logoContour } = await import("@/render/logo/contour");
      const next = withContour(patch, await logoContour(patch, marginIn), marginIn);
      // A contour traced from art that has changed meanwhile no longer fits it.
      if (turn === latest.current) editPatch((current) => (current === patch ? next : current));
    } catch (error) {
      if (turn === latest.current) toastError(error);
    }
    if (turn === latest.current) setCutting(false);
  }

  return (
    <>
      <Inset row>
        <Button
          icon={PenTool}
          label={patch.shapeType === "custom" ? "Edit outline" : "Draw outline"}
          onPress={() => setDrawing(true)}
          style={styles.half}
          testID="outline-draw"
        />
        <Button
          icon={Scissors}
          label={patch.logo || !hasArt ? "Cut to logo" : "Cut to wording"}
          disabled={!hasArt}
          busy={cutting}
          onPress={() => void cut(clearanceIn)}
          style={styles.half}
          testID="outline-cut"
        />
      </Inset>
      <Inset>
        {hasArt && (
          <Slider
            label="Cut margin"
            value={clearanceIn}
            valueText={formatLength(trimIn(patch) + clearanceIn, units)}
            min={CLEARANCE_IN.least}
            max={CLEARANCE_IN.most}
            step={0.01}
            onChange={setClearanceIn}
            onRelease={(clearIn) => void cut(clearIn)}
          />
        )}
        <Text variant="caption" color="muted">
          {hasArt
            ? "Draw any shape by tapping its corners, or cut the patch along the edge of its art."
            : "Draw any shape by tapping its corners. With a logo, the patch can be cut along its edge."}
        </Text>
      </Inset>
      {drawing && <OutlineEditor patch={patch} onClose={() => setDrawing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ half: { flex: 1, paddingHorizontal: 8 } });
