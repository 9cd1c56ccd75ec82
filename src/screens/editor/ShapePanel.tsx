import { memo, type ReactNode } from "react";

import { fontsOf, isInLayout, withLayout } from "@/model/layoutEdits";
import { type Layout, LAYOUTS } from "@/model/layouts";
import type { Mockup } from "@/model/mockup";
import type { PatchDesign } from "@/model/patch";
import { ownWording } from "@/model/sampleWording";
import { withPreset } from "@/model/shapeEdits";
import { type ShapePreset, SHAPES } from "@/model/shapes";
import { closeUpOf, swatchOf } from "@/model/swatches";

import { editArt, loadFacts, measureText, toneOf } from "./artFacts";
import { CustomShapeTool } from "./CustomShapeTool";
import { SizeTool } from "./SizeTool";
import { drawPatchTile, groundFor, pictureOf, Tiles } from "./Tiles";
import { Tools } from "./Tools";
import { useSettled } from "./useSettled";

const LAYOUT_PX = 288;
const SHAPE_PX = 160;

const laidOut = (patch: PatchDesign, layout: Layout): PatchDesign =>
  withLayout(patch, layout, toneOf(patch.logo), measureText);

function Layouts({ patch }: { patch: PatchDesign }): ReactNode {
  const kept = JSON.stringify([patch.logo?.fileUri, ownWording(patch)]);
  const tiles = LAYOUTS.map((layout, index) => ({
    label: layout.name,
    cacheKey: `layout|${layout.name}|${kept}`,
    async draw() {
      await loadFacts(patch, fontsOf(layout));
      return drawPatchTile(laidOut(patch, layout), LAYOUT_PX);
    },
    selected: isInLayout(patch, layout),
    onPress: () => editArt((to) => laidOut(to, layout), { fonts: fontsOf(layout) }),
    testID: `layout-${index + 1}`,
  }));
  return <Tiles tiles={tiles} leastWidth={72} tallness={0.9} />;
}

/** Each patch that a preset gave, and the one that it was made from. */
const origins = new WeakMap<PatchDesign, PatchDesign>();

/** Shapes that are tried one after another all start from the same art, which would otherwise shrink with each. */
function tryShape(patch: PatchDesign, shape: ShapePreset): PatchDesign {
  if (patch.presetId === shape.id) return patch;
  const origin = origins.get(patch) ?? patch;
  if (origin.presetId === shape.id) return origin;
  const shaped = withPreset(origin, shape, shape.sizes[0], measureText);
  origins.set(shaped, origin);
  return shaped;
}

const Presets = memo(function Presets({
  finish,
  presetId,
}: {
  finish: PatchDesign;
  presetId: string | null;
}) {
  const tiles = SHAPES.map((shape) => ({
    label: shape.name,
    ...pictureOf(swatchOf(finish, shape, shape.sizes[0]), SHAPE_PX),
    selected: shape.id === presetId,
    onPress: () => editArt((to) => tryShape(to, shape)),
    testID: `shape-${shape.id}`,
  }));
  return <Tiles tiles={tiles} leastWidth={62} tallness={0.85} ground={groundFor(finish)} />;
});

export function ShapePanel({ mockup }: { mockup: Mockup }): ReactNode {
  const { patch } = mockup;
  const finish = useSettled(closeUpOf(patch));
  return (
    <Tools
      tools={[
        { name: "Layouts", controls: <Layouts patch={patch} /> },
        { name: "Presets", controls: <Presets finish={finish} presetId={patch.presetId} /> },
        { name: "Size", controls: <SizeTool mockup={mockup} /> },
        { name: "Custom", controls: <CustomShapeTool patch={patch} /> },
      ]}
    />
  );
}
