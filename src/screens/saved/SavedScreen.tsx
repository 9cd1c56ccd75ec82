import { useNavigation } from "@react-navigation/native";
import Bookmark from "lucide-react-native/icons/bookmark";
import { type ReactNode, useState } from "react";

import { DEFAULT_HAT } from "@/catalog/hats";
import { HatPickerSheet } from "@/components/HatPickerSheet";
import { type Entry, LibraryList, mockupEntry } from "@/components/LibraryList";
import { type HatChoice, MAX_TITLE_LENGTH, type Mockup } from "@/model/mockup";
import { newMockup } from "@/model/newMockup";
import { MATERIAL_LABELS, patchDesignSchema } from "@/model/patch";
import { newId, nowIso } from "@/platform/ids";
import { openEditor } from "@/store/editorSession";
import { deleteMockup, duplicateMockup, linkedOrderCount, renameMockup } from "@/store/mockups";
import { deletePatch, duplicatePatch, renamePatch } from "@/store/patches";
import { readRecord, useRows } from "@/store/records";
import { Button } from "@/ui/Button";
import { confirm, prompt } from "@/ui/dialogs";
import { EmptyState } from "@/ui/EmptyState";
import { Menu, type MenuItem } from "@/ui/Menu";
import { Screen } from "@/ui/Screen";
import { Segmented } from "@/ui/Segmented";
import { toastError } from "@/ui/toast";
import { space } from "@/ui/tokens";

const KINDS = [
  { value: "mockups", label: "Mockups" },
  { value: "patches", label: "Patches" },
] as const;
type Kind = (typeof KINDS)[number]["value"];

const OPERATIONS = {
  mockups: { rename: renameMockup, duplicate: duplicateMockup, remove: deleteMockup },
  patches: { rename: renamePatch, duplicate: duplicatePatch, remove: deletePatch },
};

function menuFor(kind: Kind, { id, title }: Entry): MenuItem[] {
  const { rename, duplicate, remove } = OPERATIONS[kind];
  async function askName(): Promise<void> {
    const name = await prompt({
      title: "Rename",
      label: "Name",
      initial: title,
      maxLength: MAX_TITLE_LENGTH,
      confirmLabel: "Rename",
    });
    if (name !== null) await rename(id, name);
  }
  async function askDelete(): Promise<void> {
    const linked = kind === "mockups" ? await linkedOrderCount(id) : 0;
    const warning =
      linked > 0 ? `Orders that link to it: ${linked}. Their lines keep their text and lose the link. ` : "";
    if (
      await confirm({
        title: `Delete “${title}”?`,
        message: `${warning}This cannot be undone.`,
        confirmLabel: "Delete",
        danger: true,
      })
    )
      await remove(id);
  }
  return [
    { title: "Duplicate", onPress: () => duplicate(id) },
    { title: "Rename", onPress: askName },
    { title: "Delete", danger: true, onPress: askDelete },
  ];
}

export default function SavedScreen(): ReactNode {
  const navigation = useNavigation();
  const [kind, setKind] = useState<Kind>("mockups");
  const [chosen, setChosen] = useState<Entry>();
  const [patchId, setPatchId] = useState<string>();
  const mockups = useRows("mockups");
  const patches = useRows("patches");
  const entries =
    kind === "mockups"
      ? mockups?.map(mockupEntry)
      : patches?.map((row) => ({
          ...row,
          title: row.name || "Untitled patch",
          detail: MATERIAL_LABELS[row.material],
        }));

  const edit = (mockup: Mockup | null): void => {
    if (!mockup) return;
    openEditor(mockup);
    navigation.navigate("Editor");
  };
  async function applyPatch(id: string, hat: HatChoice): Promise<void> {
    setPatchId(undefined);
    edit(
      newMockup(
        { id: newId(), now: nowIso() },
        hat,
        patchDesignSchema.parse(await readRecord("patches", id)),
      ),
    );
  }

  const empty = (
    <EmptyState
      icon={Bookmark}
      title={`No saved ${kind} yet`}
      message="Pick a hat, design a patch and save it."
    >
      <Button
        kind="primary"
        label="Go to the Catalog"
        onPress={() => navigation.navigate("Tabs", { screen: "Design" })}
      />
    </EmptyState>
  );
  return (
    <Screen title="Saved">
      <Segmented
        label="Kind"
        options={KINDS}
        value={kind}
        onChange={setKind}
        style={{ marginHorizontal: space.lg }}
      />
      <LibraryList
        entries={entries}
        empty={empty}
        onOpen={({ id }) =>
          kind === "mockups" ? void readRecord("mockups", id).then(edit, toastError) : setPatchId(id)
        }
        onMore={setChosen}
        rowTestID="saved-row"
      />
      {chosen && (
        <Menu
          visible
          title={chosen.title}
          items={menuFor(kind, chosen)}
          onClose={() => setChosen(undefined)}
        />
      )}
      {patchId && (
        <HatPickerSheet
          visible
          value={DEFAULT_HAT}
          onPick={(hat) => void applyPatch(patchId, hat).catch(toastError)}
          onClose={() => setPatchId(undefined)}
        />
      )}
    </Screen>
  );
}
