import { useNavigation } from "@react-navigation/native";
import BookmarkPlus from "lucide-react-native/icons/bookmark-plus";
import Camera from "lucide-react-native/icons/camera";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import ClipboardPlus from "lucide-react-native/icons/clipboard-plus";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import FileCheck from "lucide-react-native/icons/file-check";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import Library from "lucide-react-native/icons/library";
import Maximize from "lucide-react-native/icons/maximize";
import Sparkles from "lucide-react-native/icons/sparkles";
import RotateCcwClock from "lucide-react-native/icons/rotate-ccw-clock";
import { type ReactNode, useState } from "react";

import { HelpSheet } from "@/components/HelpButton";
import { LineupSheet } from "@/components/LineupSheet";
import { VersionsSheet } from "@/components/VersionsSheet";
import { withDesignOf } from "@/model/edits";
import type { Angle } from "@/model/hat";
import { MAX_TITLE_LENGTH, type Mockup } from "@/model/mockup";
import { patchPicture } from "@/render/pictures";
import { saveErrorMessage } from "@/store/commit";
import { editMockup, editorMockup } from "@/store/editorSession";
import { savePatch } from "@/store/patches";
import { prompt } from "@/ui/dialogs";
import { IconButton } from "@/ui/IconButton";
import { Menu, type MenuItem } from "@/ui/Menu";
import { toast, toastError } from "@/ui/toast";

import { SavedPatchSheet } from "./SavedPatchSheet";

async function saveToLibrary({ patch, title }: Mockup): Promise<void> {
  const name = await prompt({
    title: "Save patch to library",
    label: "Patch name",
    initial: title || patch.texts[0]?.content || patch.name,
    maxLength: MAX_TITLE_LENGTH,
    confirmLabel: "Save patch",
  });
  if (name === null) return;
  try {
    await savePatch({ ...patch, name }, await patchPicture(patch, { sizePx: 384, background: "studio", format: "jpg" }));
    toast("Patch saved to the library");
  } catch (error) {
    toastError(saveErrorMessage(error));
  }
}

interface Props {
  mockup: Mockup;
  angle: Angle;
  /** Saves the mockup if it needs it, and says whether it is saved now. */
  ensureSaved(this: void): Promise<boolean>;
}

export function EditorMenu({ mockup, angle, ensureSaved }: Props): ReactNode {
  const navigation = useNavigation();
  const [open, setOpen] = useState<"menu" | "patches" | "lineup" | "versions" | "help" | null>(null);
  const close = (): void => setOpen(null);
  const show = (route: "Preview" | "Handoff") => () => navigation.navigate(route, { mockup, angle });

  // A proof names its version and an order links to its mockup, so both need the stored one.
  async function makeProof(): Promise<void> {
    if (await ensureSaved()) navigation.navigate("Proof", { mockup: editorMockup() ?? mockup, angle });
  }
  async function makeOrder(): Promise<void> {
    if (await ensureSaved()) navigation.navigate("Order", { fromMockupId: mockup.id });
  }

  const items: MenuItem[] = [
    { title: "Large preview", icon: Maximize, onPress: show("Preview"), testID: "menu-preview" },
    { title: "Send a proof", icon: FileCheck, onPress: makeProof, testID: "menu-proof" },
    { title: "Create order", icon: ClipboardPlus, onPress: makeOrder, testID: "menu-order" },
    { title: "Save patch to library", icon: BookmarkPlus, onPress: () => saveToLibrary(mockup), testID: "menu-save-patch" },
    { title: "Apply a saved patch", icon: Library, onPress: () => setOpen("patches"), testID: "menu-apply-patch" },
    { title: "Lineup", icon: LayoutGrid, onPress: () => setOpen("lineup"), testID: "menu-lineup" },
    { title: "Versions", icon: RotateCcwClock, onPress: () => setOpen("versions"), testID: "menu-versions" },
    { title: "Use a hat photo", icon: Camera, onPress: usePhoto, testID: "menu-photo" },
    { title: "AI handoff", icon: Sparkles, onPress: show("Handoff"), testID: "menu-handoff" },
    { title: "Help", icon: CircleQuestionMark, onPress: () => setOpen("help"), testID: "menu-help" },
  ];

  return (
    <>
      <IconButton icon={Ellipsis} label="More" onPress={() => setOpen("menu")} testID="editor-menu" />
      <Menu visible={open === "menu"} title="Mockup" items={items} onClose={close} />
      {open === "patches" && <SavedPatchSheet onClose={close} />}
      <LineupSheet mockup={mockup} visible={open === "lineup"} onChange={(lineup) => editMockup((to) => ({ ...to, lineup }))} onClose={close} />
      <VersionsSheet
        mockup={mockup}
        visible={open === "versions"}
        onRestore={(earlier) => {
          close();
          editMockup((to) => withDesignOf(to, earlier));
        }}
        onClose={close}
      />
      {open === "help" && <HelpSheet article="editor" onClose={close} />}
    </>
  );
}
