import { type ReactNode, useState } from "react";
import { Platform, StyleSheet } from "react-native";

import { withFullSize } from "@/model/edits";
import type { Mockup } from "@/model/mockup";
import { MAX_PATCH_IN, MIN_PATCH_IN, type PatchDesign } from "@/model/patch";
import { placementOn } from "@/model/placement";
import { UNITS, type Units } from "@/model/settings";
import { withPreset, withSide } from "@/model/shapeEdits";
import { findShape } from "@/model/shapes";
import { formatLength, formatSize, lengthText, parseLength } from "@/model/units";
import { surfaceOf } from "@/render/surfaces";
import { editMockup } from "@/store/editorSession";
import { updateSettings, useSetting } from "@/store/settings";
import { Chip } from "@/ui/Chip";
import { Segmented } from "@/ui/Segmented";
import { Text } from "@/ui/Text";
import { TextField } from "@/ui/TextField";
import { toastError } from "@/ui/toast";

import { loadFacts, measureText } from "./artFacts";
import { percentText } from "./PoseControls";
import { Inset, Strip } from "./Tools";

interface SideProps {
  label: string;
  inches: number;
  units: Units;
  onChange(this: void, inches: number): void;
}

/** Takes its value when typing ends: on the way to "3.5", "3" would shrink the art for good. */
function SideField({ label, inches, units, onChange }: SideProps): ReactNode {
  const [typed, setTyped] = useState<string | null>(null);
  const [refused, setRefused] = useState(false);

  function finish(): void {
    if (typed === null) return;
    const length = parseLength(typed, units);
    const allowed = length !== null && length >= MIN_PATCH_IN - 1e-6 && length <= MAX_PATCH_IN + 1e-6;
    setRefused(!allowed);
    if (!allowed) return;
    setTyped(null);
    onChange(length);
  }

  return (
    <TextField
      label={label}
      value={typed ?? lengthText(inches, units)}
      trailing={units}
      error={
        refused
          ? `Use ${lengthText(MIN_PATCH_IN, units)} to ${formatLength(MAX_PATCH_IN, units)}.`
          : undefined
      }
      onChangeText={setTyped}
      onBlur={finish}
      // The iPhone's decimal pad has no return key, and neither pad has the slash of "2 1/4".
      keyboardType={Platform.OS === "ios" ? "numbers-and-punctuation" : "decimal-pad"}
      returnKeyType="done"
      selectTextOnFocus
      containerStyle={styles.field}
      testID={`patch-${label.toLowerCase()}`}
    />
  );
}

export function SizeTool({ mockup }: { mockup: Mockup }): ReactNode {
  const { patch } = mockup;
  const units = useSetting("units");
  const shape = findShape(patch.presetId);
  const scale = placementOn(mockup, "front", surfaceOf(mockup, "front"))?.scale ?? 1;

  function resize(edit: (patch: PatchDesign) => PatchDesign): void {
    loadFacts(patch)
      .then(() => editMockup((to) => withFullSize({ ...to, patch: edit(to.patch) })))
      .catch(toastError);
  }

  const field = (label: string, side: "widthIn" | "heightIn"): ReactNode => (
    <SideField
      key={`${side} ${units} ${patch[side]}`}
      label={label}
      inches={patch[side]}
      units={units}
      onChange={(inches) => resize((to) => withSide(to, side, inches, measureText))}
    />
  );

  return (
    <>
      <Inset row>
        {field("Width", "widthIn")}
        {field("Height", "heightIn")}
        <Segmented
          label="Units"
          options={UNITS.map((value) => ({ value, label: value }))}
          value={units}
          onChange={(chosen) => void updateSettings({ units: chosen }).catch(toastError)}
          style={styles.units}
        />
      </Inset>
      {shape && (
        <Strip>
          {shape.sizes.map((size) => (
            <Chip
              key={size.join()}
              label={formatSize(...size, units)}
              selected={scale === 1 && size[0] === patch.widthIn && size[1] === patch.heightIn}
              onPress={() => resize((to) => withPreset(to, shape, size, measureText))}
            />
          ))}
        </Strip>
      )}
      {scale !== 1 && (
        <Inset>
          <Text variant="caption" color="muted">
            The front shows it at {percentText(scale)}. Choose or type a size to make it exact.
          </Text>
        </Inset>
      )}
    </>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 }, units: { marginTop: 23 } });
