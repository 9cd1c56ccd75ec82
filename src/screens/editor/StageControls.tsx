import { useFocusEffect, useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Maximize2 from "lucide-react-native/icons/maximize-2";
import Redo2 from "lucide-react-native/icons/redo-2";
import Undo2 from "lucide-react-native/icons/undo-2";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { memo, type ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { linesDown } from "@/model/artEdits";
import type { Angle } from "@/model/hat";
import { LOGO_LAYER_ID, type PatchDesign } from "@/model/patch";
import { formatSize } from "@/model/units";
import { undoKeys } from "@/platform/undoKeys";
import { editorMockup, redoEdit, selectLayer, undoEdit } from "@/store/editorSession";
import { useSetting } from "@/store/settings";
import { IconButton } from "@/ui/IconButton";
import { type Signal, useSignal } from "@/ui/signal";
import { Text } from "@/ui/Text";
import { space } from "@/ui/tokens";
import { useKeyboard } from "@/ui/useKeyboard";

const followUndoKeys = (): (() => void) => undoKeys.listen(undoEdit, redoEdit);

export const UndoButtons = memo(function UndoButtons(props: { canUndo: boolean; canRedo: boolean }) {
  useFocusEffect(followUndoKeys);
  return (
    <>
      <IconButton icon={Undo2} label="Undo" disabled={!props.canUndo} onPress={undoEdit} testID="undo" />
      <IconButton icon={Redo2} label="Redo" disabled={!props.canRedo} onPress={redoEdit} testID="redo" />
    </>
  );
});

interface ViewProps {
  angle: Angle;
  /** Null when this view has no patch to zoom in on. */
  zoomed: boolean | null;
  onZoom(this: void, onPatch: boolean): void;
}

export const ViewButtons = memo(function ViewButtons({ angle, zoomed, onZoom }: ViewProps) {
  const navigation = useNavigation();
  function preview(): void {
    const mockup = editorMockup();
    if (mockup) navigation.navigate("Preview", { mockup, angle });
  }
  return (
    <>
      <IconButton
        icon={zoomed ? ZoomOut : ZoomIn}
        label={zoomed ? "Show the whole hat" : "Zoom in on the patch"}
        disabled={zoomed === null}
        onPress={() => onZoom(!zoomed)}
        testID="stage-zoom"
      />
      <IconButton icon={Maximize2} label="Large preview" onPress={preview} testID="preview" />
    </>
  );
});

interface SizeProps {
  widthIn: number;
  heightIn: number;
  scale: number;
  /** The scale during a pinch, which changes nothing else on the screen but the picture. */
  pinch: Signal<number | null>;
}

export const LiveSize = memo(function LiveSize({ widthIn, heightIn, scale, pinch }: SizeProps) {
  const units = useSetting("units");
  const shown = useSignal(pinch) ?? scale;
  return (
    <Text variant="caption" figures maxFontSizeMultiplier={1.3} style={styles.size} testID="live-size">
      {formatSize(widthIn * shown, heightIn * shown, units)}
    </Text>
  );
});

interface SwitchProps {
  patch: PatchDesign;
  selectedId: string | null;
  style: StyleProp<ViewStyle>;
}

/** The control for what a tap on a layer does. */
export function LayerSwitch({ patch, selectedId, style }: SwitchProps): ReactNode {
  const typing = useKeyboard().open;
  const layers = [
    ...(patch.logo ? [{ id: LOGO_LAYER_ID, name: "Logo" }] : []),
    ...linesDown(patch).map(({ id }, index) => ({ id, name: `Line ${index + 1}` })),
  ];
  const at = layers.findIndex(({ id }) => id === selectedId);
  if (typing || at < 0 || layers.length < 2) return null;
  const step = (by: number): void => selectLayer(layers[(at + by + layers.length) % layers.length]!.id);
  return (
    <View role="group" aria-label="Layer" style={[styles.layers, style]}>
      <IconButton icon={ChevronLeft} label="Previous layer" onPress={() => step(-1)} />
      <Text variant="label" centered aria-live="polite" style={styles.layer} testID="selected-layer">
        {layers[at]!.name}
      </Text>
      <IconButton icon={ChevronRight} label="Next layer" onPress={() => step(1)} testID="layer-next" />
    </View>
  );
}

const styles = StyleSheet.create({
  size: { paddingHorizontal: space.sm, paddingVertical: space.xs },
  layers: { flexDirection: "row", alignItems: "center" },
  layer: { minWidth: 44 },
});
