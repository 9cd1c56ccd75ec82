import { useNavigation } from "@react-navigation/native";
import BookmarkPlus from "lucide-react-native/icons/bookmark-plus";
import Camera from "lucide-react-native/icons/camera";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import ClipboardPlus from "lucide-react-native/icons/clipboard-plus";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import History from "lucide-react-native/icons/history";
import ImagePlus from "lucide-react-native/icons/image-plus";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import Library from "lucide-react-native/icons/library";
import Maximize2 from "lucide-react-native/icons/maximize-2";
import Sparkles from "lucide-react-native/icons/sparkles";
import Stamp from "lucide-react-native/icons/stamp";
import { type ReactNode, useState } from "react";

import { HelpSheet } from "@/components/HelpButton";
import { putOnPhoto } from "@/components/pickHatPhoto";
import type { Angle } from "@/model/hat";
import { MAX_TITLE_LENGTH, type Mockup } from "@/model/mockup";
import { patchPicture } from "@/render/pictures";
import { saveErrorMessage } from "@/store/commit";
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
    await savePatch(
      { ...patch, name },
      await patchPicture(patch, { sizePx: 384, background: "studio", format: "jpg" }),
    );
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
  const [open, setOpen] = useState<"menu" | "patches" | "help" | null>(null);
  const close = (): void => setOpen(null);

  // A proof names a version, so it needs a saved one.
  async function showProof(): Promise<void> {
    if (await ensureSaved()) navigation.navigate("Proof");
  }

  // An order links to its mockup, so it needs the stored one.
  async function makeOrder(): Promise<void> {
    if (await ensureSaved()) navigation.navigate("Order", { fromMockupId: mockup.id });
  }

  const items: MenuItem[] = [
    {
      title: "Large preview",
      icon: Maximize2,
      onPress: () => navigation.navigate("Preview", { mockup, angle }),
      testID: "menu-preview",
    },
    {
      title: "AI handoff",
      icon: Sparkles,
      onPress: () => navigation.navigate("Handoff", { mockup, angle }),
      testID: "menu-handoff",
    },
    {
      title: "Lineup",
      icon: LayoutGrid,
      onPress: () => navigation.navigate("Lineup"),
      testID: "menu-lineup",
    },
    { title: "Proof", icon: Stamp, onPress: showProof, testID: "menu-proof" },
    {
      title: "Versions",
      icon: History,
      onPress: () => navigation.navigate("Versions"),
      testID: "menu-versions",
    },
    { title: "Create order", icon: ClipboardPlus, onPress: makeOrder, testID: "menu-order" },
    {
      title: "Save patch to library",
      icon: BookmarkPlus,
      onPress: () => saveToLibrary(mockup),
      testID: "menu-save-patch",
    },
    {
      title: "Apply a saved patch",
      icon: Library,
      onPress: () => setOpen("patches"),
      testID: "menu-apply-patch",
    },
    { title: "Take a hat photo", icon: Camera, onPress: () => putOnPhoto("camera"), testID: "menu-camera" },
    {
      title: "Choose a hat photo",
      icon: ImagePlus,
      onPress: () => putOnPhoto("gallery"),
      testID: "menu-photo",
    },
    { title: "Help", icon: CircleQuestionMark, onPress: () => setOpen("help"), testID: "menu-help" },
  ];

  return (
    <>
      <IconButton icon={Ellipsis} label="More" onPress={() => setOpen("menu")} testID="editor-menu" />
      <Menu visible={open === "menu"} title="Mockup" items={items} onClose={close} />
      {open === "patches" && <SavedPatchSheet onClose={close} />}
      {open === "help" && <HelpSheet article="editor" onClose={close} />}
    </>
  );
}
