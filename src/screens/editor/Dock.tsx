import Hexagon from "lucide-react-native/icons/hexagon";
import Image from "lucide-react-native/icons/image";
import HardHat from "lucide-react-native/icons/hard-hat";
import SwatchBook from "lucide-react-native/icons/swatch-book";
import Type from "lucide-react-native/icons/type";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { clamp } from "@/model/clamp";
import { type EditorSession, finishRun, type Panel, setView } from "@/store/editorSession";
import type { Glyph } from "@/ui/Icon";
import { IconTab } from "@/ui/IconTab";
import { makeStyles, useIsWide } from "@/ui/theme";

import { HEADER_HEIGHT } from "./EditorHeader";
import { HatPanel } from "./HatPanel";
import { LogoPanel } from "./LogoPanel";
import { PatchPanel } from "./PatchPanel";
import { ShapePanel } from "./ShapePanel";
import { TextPanel } from "./TextPanel";

const PANELS: { id: Panel; label: string; icon: Glyph }[] = [
  { id: "hat", label: "Hat", icon: HardHat },
  { id: "shape", label: "Shape", icon: Hexagon },
  { id: "patch", label: "Patch", icon: SwatchBook },
  { id: "text", label: "Text", icon: Type },
  { id: "logo", label: "Logo", icon: Image },
];

const DOCK_HEIGHT = { least: 168, most: 316, typing: 124 };

function PanelOf({ history, panel, angle, selectedLayerId }: EditorSession): ReactNode {
  const mockup = history.present;
  const { patch } = mockup;
  switch (panel) {
    case "hat":
      return <HatPanel mockup={mockup} angle={angle} />;
    case "shape":
      return <ShapePanel mockup={mockup} />;
    case "patch":
      return <PatchPanel patch={patch} />;
    case "text":
      return <TextPanel patch={patch} text={patch.texts.find((text) => text.id === selectedLayerId)} />;
    case "logo":
      return <LogoPanel patch={patch} />;
  }
}

/** The panels and their tabs. Under the stage it keeps one height, so the hat never jumps, and leaves it half the screen. */
export function Dock(session: EditorSession): ReactNode {
  const styles = useStyles();
  const wide = useIsWide();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const typing = useKeyboardState((keyboard) => keyboard.isVisible) && !wide;
  const homeBar = typing ? 0 : insets.bottom;
  const room = Math.floor(window.height / 2) - insets.top - HEADER_HEIGHT;
  const height = typing ? DOCK_HEIGHT.typing : clamp(room, DOCK_HEIGHT.least, DOCK_HEIGHT.most + homeBar);

  function show(panel: Panel): void {
    finishRun();
    setView({ panel });
  }

  const tabs = (
    <View role="tablist" style={[styles.tabs, wide ? styles.tabsAbove : styles.tabsBelow]}>
      {PANELS.map(({ id, ...tab }) => (
        <IconTab
          key={id}
          {...tab}
          selected={id === session.panel}
          onPress={() => show(id)}
          testID={`panel-${id}`}
        />
      ))}
    </View>
  );
  return (
    <View style={[styles.dock, wide ? styles.beside : { height }, { paddingBottom: homeBar }]}>
      {wide && tabs}
      <View style={styles.panel}>
        <PanelOf {...session} />
      </View>
      {!wide && !typing && tabs}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  dock: { backgroundColor: colors.surface },
  beside: { width: 400, borderLeftWidth: 1, borderLeftColor: colors.rule },
  panel: { flex: 1 },
  tabs: { flexDirection: "row", justifyContent: "center", borderColor: colors.rule },
  tabsAbove: { borderBottomWidth: 1 },
  tabsBelow: { borderTopWidth: 1 },
}));
