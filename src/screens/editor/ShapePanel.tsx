import PenTool from "lucide-react-native/icons/pen-tool";
import Scissors from "lucide-react-native/icons/scissors";
import { type ReactNode, useState } from "react";

import { fontsOf, withLayout } from "@/model/layoutEdits";
import { type Layout, LAYOUTS } from "@/model/layouts";
import { ownWording } from "@/model/sampleWording";
import type { Mockup } from "@/model/mockup";
import type { PatchDesign } from "@/model/patch";
import { withContour, withPreset } from "@/model/shapeEdits";
import { SHAPES } from "@/model/shapes";
import { swatchOf } from "@/model/swatches";
import { formatLength } from "@/model/units";
import { editPatch } from "@/store/editorSession";
import { useSetting } from "@/store/settings";
import { Button } from "@/ui/Button";
import { Slider } from "@/ui/Slider";
import { Text } from "@/ui/Text";
import { useTask } from "@/ui/useTask";

import { editArt, loadFacts, measureText, toneOf } from "./artFacts";
import { OutlineEditor } from "./OutlineEditor";
import { SizeTool } from "./SizeTool";
import { drawPatchTile, PatchTile, Tile, useSettled } from "./Tile";
import { Inset, Strip, Tools } from "./Tools";

const laidOut = (patch: PatchDesign, layout: Layout): PatchDesign =>
  withLayout(patch, layout, toneOf(patch.logo), measureText);

function Layouts({ patch }: { patch: PatchDesign }): ReactNode {
  const kept = JSON.stringify([patch.logo?.fileUri, ownWording(patch)]);
  async function draw(layout: Layout): Promise<Uint8Array> {
    await loadFacts(patch, fontsOf(layout));
    return drawPatchTile(laidOut(patch, layout));
  }
  return (
    <Strip>
      {LAYOUTS.map((layout, index) => (
        <Tile
          key={layout.name}
          label={layout.name}
          size="large"
          cacheKey={`layout|${layout.name}|${kept}`}
          draw={() => draw(layout)}
          onPress={() => editArt((to) => laidOut(to, layout), { fonts: fontsOf(layout) })}
          testID={`layout-${index + 1}`}
        />
      ))}
    </Strip>
  );
}

function Presets({ patch }: { patch: PatchDesign }): ReactNode {
  const finish = useSettled(patch);
  return (
    <Strip wraps>
      {SHAPES.map((shape) => (
        <PatchTile
          key={shape.id}
          label={shape.name}
          size="small"
          patch={swatchOf(finish, shape, shape.sizes[0])}
          selected={shape.id === patch.presetId}
          onPress={() => editArt((to) => withPreset(to, shape, shape.sizes[0], measureText))}
          testID={`shape-${shape.id}`}
        />
      ))}
    </Strip>
  );
}

function Custom({ patch }: { patch: PatchDesign }): ReactNode {
  const units = useSetting("units");
  const [drawing, setDrawing] = useState(false);
  const [marginIn, setMarginIn] = useState(0.25);
  const cutting = useTask();

  const cut = (byIn: number): void =>
    cutting.run(async () => {
      const { logoContour } = await import("@/render/logo/contour");
      const next = withContour(patch, await logoContour(patch, byIn), byIn);
      // A contour traced from art that has changed meanwhile no longer fits it.
      editPatch((current) => (current === patch ? next : current));
    });

  return (
    <>
      <Inset row>
        <Button
          icon={PenTool}
          label="Draw outline"
          onPress={() => setDrawing(true)}
          style={{ flex: 1 }}
          testID="outline-draw"
        />
        <Button
          icon={Scissors}
          label="Cut to logo"
          disabled={!patch.logo}
          busy={cutting.busy}
          onPress={() => cut(marginIn)}
          style={{ flex: 1 }}
          testID="outline-cut"
        />
      </Inset>
      <Inset>
        {patch.logo ? (
          <Slider
            label="Cut margin"
            value={marginIn}
            valueText={formatLength(marginIn, units)}
            min={0.06}
            max={0.5}
            step={0.01}
            onChange={setMarginIn}
            onRelease={cut}
          />
        ) : (
          <Text variant="caption" color="muted">
            Draw any shape by tapping its corners, or add a logo to cut the patch along its edge.
          </Text>
        )}
      </Inset>
      {drawing && <OutlineEditor patch={patch} onClose={() => setDrawing(false)} />}
    </>
  );
}

export function ShapePanel({ mockup }: { mockup: Mockup }): ReactNode {
  const { patch } = mockup;
  return (
    <Tools
      tools={[
        { name: "Layouts", controls: <Layouts patch={patch} /> },
        { name: "Presets", controls: <Presets patch={patch} /> },
        { name: "Size", controls: <SizeTool mockup={mockup} /> },
        { name: "Custom", controls: <Custom patch={patch} /> },
      ]}
    />
  );
}
