import Link2 from "lucide-react-native/icons/link-2";
import Unlink2 from "lucide-react-native/icons/unlink-2";
import { type ReactNode, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { withFullSize } from "@/model/edits";
import type { Mockup } from "@/model/mockup";
import { MAX_PATCH_IN, MIN_PATCH_IN } from "@/model/patch";
import { placementOn } from "@/model/placement";
import { UNITS, type Units } from "@/model/settings";
import { withSize } from "@/model/shapeEdits";
import { findShape, type Size } from "@/model/shapes";
import { formatLength, formatSize, lengthText, parseLength } from "@/model/units";
import { surfaceOf } from "@/render/surfaces";
import { editMockup, finishRun, reviseMockup } from "@/store/editorSession";
import { updateSettings, useSetting } from "@/store/settings";
import { Chip } from "@/ui/Chip";
import { IconButton } from "@/ui/IconButton";
import { Segmented } from "@/ui/Segmented";
import { Text } from "@/ui/Text";
import { TextField } from "@/ui/TextField";
import { toastError } from "@/ui/toast";
import { space } from "@/ui/tokens";

import { measureText, withFacts } from "./artFacts";
import { Inset, Strip } from "./Tools";

const SIDES = ["Width", "Height"] as const;
const UNIT_OPTIONS = UNITS.map((value) => ({ value, label: value }));

/** The size that gets made, which is the patch's own at the front's scale. */
function madeSize(mockup: Mockup): Size {
  const scale = placementOn(mockup, "front", surfaceOf(mockup, "front"))?.scale ?? 1;
  return [mockup.patch.widthIn * scale, mockup.patch.heightIn * scale];
}

const sized = (mockup: Mockup, size: Size): Mockup =>
  withFullSize({ ...mockup, patch: withSize(mockup.patch, size, measureText) });

const isNear = (a: number, b: number): boolean => Math.abs(a - b) < 0.002;

/** What is in a field while it differs from the size's own text. */
interface Typed {
  side: number;
  text: string;
  /** Null when the text is no allowed length. */
  inches: number | null;
  /** The size as it was when the field was left with such a text. */
  refusedAt?: Size;
}

function rangeOf(size: Size, side: number, linked: boolean): { least: number; most: number } {
  const ratio = linked ? size[side]! / size[1 - side]! : 1;
  return { least: MIN_PATCH_IN * Math.max(1, ratio), most: MAX_PATCH_IN * Math.min(1, ratio) };
}

function rangeText({ least, most }: ReturnType<typeof rangeOf>, units: Units): string {
  return `${lengthText(Math.ceil(least * 100 - 1e-6) / 100, units)} to ${formatLength(Math.floor(most * 100 + 1e-6) / 100, units)}`;
}

export function SizeTool({ mockup }: { mockup: Mockup }): ReactNode {
  const { patch } = mockup;
  const units = useSetting("units");
  const shape = findShape(patch.presetId);
  const size = madeSize(mockup);
  const [chosenLink, setLinked] = useState<boolean>();
  // A shape that was drawn or cut around a logo is spoiled by stretching.
  const linked = shape?.equalSides ?? chosenLink ?? !shape;

  const [lastTyped, setTyped] = useState<Typed | null>(null);
  // Undo, a pinch or a trade size takes over from what was typed.
  const overtaken = ({ side, inches, refusedAt }: Typed): boolean =>
    inches === null
      ? refusedAt?.some((was, at) => !isNear(was, size[at]!)) === true
      : !isNear(inches, size[side]!);
  const typed = lastTyped && !overtaken(lastTyped) ? lastTyped : null;

  // Each keystroke is on the hat at once, so Save and Export never meet a size that is still on its way.
  function type(side: number, text: string): void {
    const length = parseLength(text, units);
    const { least, most } = rangeOf(size, side, linked);
    const inches = length !== null && length > least - 0.002 && length < most + 0.002 ? length : null;
    function revised(before: Mockup): Mockup {
      if (inches === null) return before;
      const was = madeSize(before);
      const other = was[1 - side]! * (linked ? inches / was[side]! : 1);
      return sized(before, side === 0 ? [inches, other] : [other, inches]);
    }
    withFacts(() => {
      reviseMockup(revised, SIDES[side]!);
      setTyped({ side, text, inches });
    });
  }

  function leave(): void {
    finishRun();
    setTyped(typed?.inches === null && typed.text.trim() !== "" ? { ...typed, refusedAt: size } : null);
  }

  function setUnits(chosen: Units): void {
    setTyped(null);
    updateSettings({ units: chosen }).catch(toastError);
  }

  const field = (side: number): ReactNode => (
    <TextField
      label={SIDES[side]!}
      value={typed?.side === side ? typed.text : lengthText(size[side]!, units)}
      error={typed?.side === side && typed.refusedAt ? "" : undefined}
      onChangeText={(text) => type(side, text)}
      onBlur={leave}
      // The iPhone's decimal pad has no return key, and neither pad has the slash of "2 1/4".
      keyboardType={Platform.OS === "ios" ? "numbers-and-punctuation" : "decimal-pad"}
      returnKeyType="done"
      maxLength={12}
      selectTextOnFocus
      containerStyle={styles.field}
      testID={`patch-${SIDES[side]!.toLowerCase()}`}
    />
  );

  return (
    <>
      <Inset>
        <View style={styles.fields}>
          {field(0)}
          <IconButton
            icon={linked ? Link2 : Unlink2}
            label="Keep proportions"
            selected={linked}
            disabled={shape?.equalSides}
            onPress={() => setLinked(!linked)}
            testID="size-link"
          />
          {field(1)}
          <Segmented
            label="Units"
            options={UNIT_OPTIONS}
            value={units}
            onChange={setUnits}
            style={styles.units}
          />
        </View>
        {typed?.refusedAt && (
          <Text variant="caption" color="danger" role="alert" style={styles.error}>
            {SIDES[typed.side]} can be {rangeText(rangeOf(size, typed.side, linked), units)}.
          </Text>
        )}
      </Inset>
      {shape && (
        <Strip gap={space.sm} wraps>
          {shape.sizes.map((trade) => (
            <Chip
              key={trade.join()}
              label={formatSize(...trade, units)}
              selected={isNear(trade[0], size[0]) && isNear(trade[1], size[1])}
              onPress={() => withFacts(() => editMockup((to) => sized(to, trade)))}
            />
          ))}
        </Strip>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: "row", alignItems: "flex-end" },
  field: { flex: 1 },
  units: { marginLeft: space.md, minHeight: 46 },
  error: { marginTop: space.xs },
});
