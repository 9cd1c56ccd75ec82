import FolderOpen from "lucide-react-native/icons/folder-open";
import Images from "lucide-react-native/icons/images";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useEffect, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { DrawnImage } from "@/components/pictures";
import { useLogoImport } from "@/components/useLogoImport";
import {
  MAX_LOGO_SCALE,
  MIN_LOGO_SCALE,
  withLogo,
  withLogoFitted,
  withNewLogo,
  withoutLayer,
} from "@/model/artEdits";
import { inkOf } from "@/model/finishes";
import { artPalette, showsOn } from "@/model/palettes";
import { LOGO_LAYER_ID, LOGO_MODES, type LogoLayer, type PatchDesign } from "@/model/patch";
import { formatLength } from "@/model/units";
import { logoPicture } from "@/render/pictures";
import { editPatch } from "@/store/editorSession";
import { useSetting } from "@/store/settings";
import { Button } from "@/ui/Button";
import { IconButton } from "@/ui/IconButton";
import { Segmented } from "@/ui/Segmented";
import { Text } from "@/ui/Text";
import { toastError } from "@/ui/toast";
import { Toggle } from "@/ui/Toggle";
import { palettes, radius, space } from "@/ui/tokens";

import { editArt, learnTone, measureText, toneOf } from "./artFacts";
import { ColorChoice } from "./ColorChoice";
import { EditSlider, LayerPose, percentText } from "./PoseControls";
import { Inset, type Tool, Tools } from "./Tools";
import { writeDraft } from "./useKeepWork";

const PREVIEW_PX = 256;
const MODE_LABELS: Record<LogoLayer["mode"], string> = {
  original: "Keep colors",
  colorize: "Colorize",
  oneColor: "One color",
};

interface Props {
  patch: PatchDesign;
  logo: LogoLayer;
}

const set = (change: Partial<LogoLayer>, run?: string): void =>
  editPatch((patch) => withLogo(patch, change), run);

/** The file as it came, on a dark ground if it would be lost on a light one. */
function Preview({ logo }: Pick<Props, "logo">): ReactNode {
  const [tone, setTone] = useState(toneOf(logo));
  const { fileUri, visible } = logo;
  // A file that cannot be read shows as a broken picture.
  useEffect(() => void learnTone({ fileUri, visible }).then(setTone, () => {}), [fileUri, visible]);
  const pale = tone !== null && !showsOn(tone.shades[1], palettes.light.stage);
  return (
    <View
      style={[styles.preview, { backgroundColor: pale ? palettes.light.muted : palettes.light.stage }]}
      testID="logo-preview"
    >
      <DrawnImage
        label="Your logo"
        cacheKey={`logo|${fileUri}`}
        draw={() => logoPicture({ ...logo, mode: "original" }, PREVIEW_PX)}
        style={styles.fill}
      />
    </View>
  );
}

function File({ logo }: { logo: LogoLayer | null }): ReactNode {
  const { pick, busy, notice } = useLogoImport((file) => {
    learnTone(file)
      .then((tone) =>
        editArt((patch) =>
          withNewLogo(patch, file, { ...tone, threshold: file.threshold, invert: file.invert }, measureText),
        ),
      )
      .catch(toastError);
  });
  function open(source: "gallery" | "files"): void {
    // Android may end the app while its picker is in front.
    writeDraft();
    pick(source);
  }
  // A browser has one chooser for both.
  const hasGallery = Platform.OS !== "web";
  const kind = logo ? "secondary" : "primary";
  const buttons = (
    <>
      {hasGallery && (
        <Button
          kind={kind}
          icon={Images}
          label={logo ? "Replace from Photos" : "Choose from Photos"}
          disabled={busy}
          onPress={() => open("gallery")}
          testID="logo-gallery"
        />
      )}
      <Button
        kind={hasGallery ? "secondary" : kind}
        icon={FolderOpen}
        label={`${logo ? "Replace" : "Choose"} ${hasGallery ? "from Files" : logo ? "logo" : "a logo"}`}
        busy={busy}
        onPress={() => open("files")}
        testID="logo-upload"
      />
    </>
  );
  return (
    <>
      {notice && <Inset>{notice}</Inset>}
      <Inset row>
        {logo && <Preview logo={logo} />}
        <View style={styles.buttons}>{buttons}</View>
        {logo && (
          <IconButton
            icon={Trash}
            label="Remove logo"
            onPress={() => editArt((patch) => withoutLayer(patch, LOGO_LAYER_ID, measureText))}
            testID="logo-remove"
          />
        )}
      </Inset>
      {!logo && (
        <Inset>
          <Text variant="caption" color="muted">
            Use a PNG with a transparent background. If yours has a background, choose it anyway and you can
            remove it.
          </Text>
        </Inset>
      )}
    </>
  );
}

function Colors({ patch, logo }: Props): ReactNode {
  const tint = logo.tint ?? inkOf(patch);
  const modes = (
    <Inset>
      <Segmented
        label="Logo colors"
        options={LOGO_MODES.map((value) => ({
          value,
          label: MODE_LABELS[value],
          testID: `logo-mode-${value}`,
        }))}
        value={logo.mode}
        onChange={(mode) => set({ mode, tint })}
      />
    </Inset>
  );
  if (logo.mode === "original") return modes;
  return (
    <>
      <ColorChoice
        label="Logo color"
        value={tint}
        palette={artPalette(patch)}
        onChange={(hex, run) => set({ tint: hex }, run)}
      >
        {modes}
      </ColorChoice>
      {logo.mode === "oneColor" && (
        <Inset>
          <EditSlider
            label="Threshold"
            value={logo.threshold}
            valueText={percentText(logo.threshold)}
            min={0}
            max={1}
            step={0.01}
            onChange={(threshold) => set({ threshold: Math.min(1, threshold) }, "threshold")}
          />
          <Toggle label="Invert light and dark" value={logo.invert} onChange={(invert) => set({ invert })} />
        </Inset>
      )}
    </>
  );
}

function Position({ patch, logo }: Props): ReactNode {
  const units = useSetting("units");
  return (
    <Inset>
      <EditSlider
        label="Size"
        value={logo.scale}
        valueText={formatLength(logo.scale * patch.widthIn, units)}
        min={MIN_LOGO_SCALE}
        max={MAX_LOGO_SCALE * 0.75}
        step={0.01}
        onChange={(scale) => set({ scale }, "size")}
      />
      <LayerPose id={LOGO_LAYER_ID} layer={logo} />
      <Button
        kind="plain"
        label="Fit inside the patch"
        onPress={() => editArt((to) => withLogoFitted(to, measureText))}
      />
    </Inset>
  );
}

export function LogoPanel({ patch }: { patch: PatchDesign }): ReactNode {
  const { logo } = patch;
  const more: Tool[] = logo
    ? [
        { name: "Color", controls: <Colors patch={patch} logo={logo} /> },
        { name: "Position", controls: <Position patch={patch} logo={logo} /> },
      ]
    : [];
  return <Tools tools={[{ name: "File", controls: <File logo={logo} /> }, ...more]} />;
}

const styles = StyleSheet.create({
  preview: { width: 96, height: 96, padding: space.sm, borderRadius: radius.control },
  fill: { flex: 1 },
  buttons: { flex: 1, gap: space.sm },
});
