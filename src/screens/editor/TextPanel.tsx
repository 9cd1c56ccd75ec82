import type { ReactNode } from "react";

import { withFittedText, withText, withTextSize } from "@/model/artEdits";
import { MIN_TEXT_IN } from "@/model/artFit";
import { FONTS } from "@/model/fonts";
import { artPalette, inkOn } from "@/model/palettes";
import type { PatchDesign, TextLayer } from "@/model/patch";
import { formatLength } from "@/model/units";
import { fontSample } from "@/render/lettering/fontSample";
import { editPatch } from "@/store/editorSession";
import { useSetting } from "@/store/settings";
import { Toggle } from "@/ui/Toggle";

import { editArt, measureText } from "./artFacts";
import { ColorChoice } from "./ColorChoice";
import { EditSlider, LayerPose, percentText } from "./PoseControls";
import { Tile } from "./Tile";
import { Inset, Strip, type Tool, Tools } from "./Tools";
import { Wording } from "./Wording";

const FONT_SAMPLE_PX = 96;
/** The tightest arch has a radius of half an inch. */
const MAX_ARCH = 2;

interface Props {
  patch: PatchDesign;
  text: TextLayer;
}

const refit = (id: string, change: Partial<TextLayer>, run?: string): void =>
  editArt((patch) => withFittedText(patch, id, change, measureText), {
    run,
    fonts: change.font ? [change.font] : [],
  });

function Fonts({ text }: Pick<Props, "text">): ReactNode {
  return (
    <Strip wraps>
      {FONTS.map(({ id, name, category }) => (
        <Tile
          key={id}
          label={name}
          size="word"
          cacheKey={`font|${id}`}
          draw={() => fontSample(id, category, FONT_SAMPLE_PX)}
          selected={id === text.font}
          onPress={() => refit(text.id, { font: id })}
          testID={`font-${id}`}
        />
      ))}
    </Strip>
  );
}

function Lettering({ patch, text }: Props): ReactNode {
  const units = useSetting("units");
  const bend = `${text.arch > 0 ? "Top" : "Bottom"} ${percentText(Math.abs(text.arch) / MAX_ARCH)}`;
  return (
    <Inset>
      <EditSlider
        label="Size"
        value={text.size}
        valueText={formatLength(text.size, units)}
        min={MIN_TEXT_IN}
        max={Math.max(text.size, patch.heightIn * 0.8)}
        step={0.01}
        onChange={(size) => editPatch((to) => withTextSize(to, text.id, size), "size")}
      />
      <EditSlider
        label="Arch"
        value={Math.round(text.arch * 20)}
        valueText={text.arch === 0 ? "Straight" : bend}
        min={-MAX_ARCH * 20}
        max={MAX_ARCH * 20}
        step={1}
        onChange={(steps) => refit(text.id, { arch: steps / 20 }, "arch")}
      />
      <EditSlider
        label="Spacing"
        value={text.letterSpacing}
        valueText={percentText(text.letterSpacing)}
        min={-0.2}
        max={1}
        step={0.01}
        onChange={(letterSpacing) =>
          refit(text.id, { letterSpacing: Number(letterSpacing.toFixed(2)) }, "spacing")
        }
      />
      <Toggle
        label="Shrink to fit as I type"
        value={text.fitSize !== undefined}
        onChange={(on) => refit(text.id, { fitSize: on ? text.size : undefined })}
      />
    </Inset>
  );
}

function Outline({ patch, text }: Props): ReactNode {
  const { id, outline } = text;
  const toggle = (
    <Toggle
      label="Outline the letters"
      value={outline !== null}
      onChange={(on) => refit(id, { outline: on ? { color: inkOn(text.color), width: 0.07 } : null })}
    />
  );
  if (!outline) return <Inset>{toggle}</Inset>;
  return (
    <ColorChoice
      label="Outline color"
      value={outline.color}
      palette={artPalette(patch)}
      onChange={(color, run) => editPatch((to) => withText(to, id, { outline: { ...outline, color } }), run)}
    >
      <Inset>
        {toggle}
        <EditSlider
          label="Width"
          value={outline.width}
          valueText={percentText(outline.width)}
          min={0.02}
          max={0.25}
          step={0.01}
          onChange={(width) => refit(id, { outline: { ...outline, width } }, "outline")}
        />
      </Inset>
    </ColorChoice>
  );
}

function toolsFor(patch: PatchDesign, text: TextLayer): Tool[] {
  const color = (
    <ColorChoice
      label="Text color"
      value={text.color}
      palette={artPalette(patch)}
      onChange={(hex, run) => editPatch((to) => withText(to, text.id, { color: hex }), run)}
    />
  );
  const pose = (
    <Inset>
      <LayerPose id={text.id} layer={text} />
    </Inset>
  );
  return [
    { name: "Font", controls: <Fonts text={text} /> },
    { name: "Color", controls: color },
    { name: "Style", controls: <Lettering patch={patch} text={text} /> },
    { name: "Outline", controls: <Outline patch={patch} text={text} /> },
    { name: "Position", controls: pose },
  ];
}

export function TextPanel({ patch, text }: { patch: PatchDesign; text: TextLayer | undefined }): ReactNode {
  const wording = { name: "Wording", controls: <Wording patch={patch} text={text} /> };
  return <Tools tools={[wording, ...(text ? toolsFor(patch, text) : [])]} />;
}
