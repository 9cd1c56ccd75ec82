import { useNavigation } from "@react-navigation/native";
import Bookmark from "lucide-react-native/icons/bookmark";
import ClipboardPlus from "lucide-react-native/icons/clipboard-plus";
import FileClock from "lucide-react-native/icons/file-clock";
import Library from "lucide-react-native/icons/library";
import Maximize2 from "lucide-react-native/icons/maximize-2";
import Plus from "lucide-react-native/icons/plus";
import Replace from "lucide-react-native/icons/replace";
import { type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { DEFAULT_HAT, hatLabel } from "@/catalog/hats";
import { offerDrafts } from "@/components/DraftOffer";
import { HatPickerSheet } from "@/components/HatPickerSheet";
import { HelpButton } from "@/components/HelpButton";
import { type Entry, useMockupEntries, usePatchEntries } from "@/components/libraryEntries";
import { LibraryList } from "@/components/LibraryList";
import type { HatChoice, Mockup } from "@/model/mockup";
import { newMockup } from "@/model/newMockup";
import { newId, nowIso } from "@/platform/ids";
import { anglesOf } from "@/render/surfaces";
import { applyPatchToEditor, openEditor } from "@/store/editorSession";
import { readPatch } from "@/store/patches";
import { useRows } from "@/store/records";
import { useSetting } from "@/store/settings";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { ListRow } from "@/ui/ListRow";
import { Menu, type MenuItem } from "@/ui/Menu";
import { Screen } from "@/ui/Screen";
import { Segmented } from "@/ui/Segmented";
import { toastError } from "@/ui/toast";
import { space } from "@/ui/tokens";

import { currentMockup, editSaved, type Kind, readMockup, upkeepItems } from "./savedActions";

const KINDS = [
  { value: "mockups", label: "Mockups", testID: "saved-mockups" },
  { value: "patches", label: "Patches", testID: "saved-patches" },
] as const;

const LEAST_COLUMN_WIDTH = 380;

interface ShelfProps {
  columns: number;
  /** Goes to the editor, which the caller has given its mockup. */
  showEditor(this: void): void;
  toCatalog: ReactNode;
}

function Mockups({ columns, showEditor, toCatalog }: ShelfProps): ReactNode {
  const navigation = useNavigation();
  const [chosen, setChosen] = useState<Entry>();

  async function preview(id: string): Promise<void> {
    const mockup = await readMockup(id);
    const angle = anglesOf(mockup).find((view) => !mockup.leftOff.includes(view)) ?? "front";
    navigation.navigate("Preview", { mockup, angle });
  }
  const itemsFor = (entry: Entry): MenuItem[] => [
    { title: "Large preview", icon: Maximize2, onPress: () => preview(entry.id), testID: "saved-preview" },
    {
      title: "Create order",
      icon: ClipboardPlus,
      onPress: () => navigation.navigate("Order", { fromMockupId: entry.id }),
      testID: "saved-order",
    },
    ...upkeepItems("mockups", entry),
  ];

  return (
    <>
      <LibraryList
        entries={useMockupEntries()}
        empty={
          <EmptyState
            icon={Bookmark}
            title="No saved mockups yet"
            message="Pick a hat, design a patch and save it."
          >
            {toCatalog}
          </EmptyState>
        }
        searchLabel="Search title, customer or hat"
        columns={columns}
        onOpen={({ id }) => void editSaved(id).then((opened) => opened && showEditor(), toastError)}
        onMore={setChosen}
        rowTestID="saved-row"
      />
      {chosen && (
        <Menu
          visible
          title="Mockup"
          subject={chosen.title}
          items={itemsFor(chosen)}
          onClose={() => setChosen(undefined)}
        />
      )}
    </>
  );
}

function Patches({ columns, showEditor, toCatalog }: ShelfProps): ReactNode {
  const [lastHat = DEFAULT_HAT] = useSetting("recentHats");
  const [chosen, setChosen] = useState<{ entry: Entry; items: MenuItem[] }>();
  const [needsHat, setNeedsHat] = useState<string>();

  async function putOnNew(id: string, hat: HatChoice): Promise<void> {
    setNeedsHat(undefined);
    openEditor(newMockup({ id: newId(), now: nowIso() }, hat, await readPatch(id)));
    showEditor();
  }
  // As an edit, so that Undo brings the mockup's own patch back.
  async function putOnCurrent(id: string, current: Mockup): Promise<void> {
    const patch = await readPatch(id);
    if (current.version === 0) openEditor(current);
    else if (!(await editSaved(current.id))) return;
    applyPatchToEditor(patch);
    showEditor();
  }
  async function offer(entry: Entry, more: MenuItem[] = []): Promise<void> {
    const current = await currentMockup();
    if (!current && more.length === 0) return setNeedsHat(entry.id);
    const items: MenuItem[] = [
      {
        title: "Apply to a new mockup",
        icon: Plus,
        onPress: () => setNeedsHat(entry.id),
        testID: "patch-to-new",
      },
    ];
    if (current) {
      items.push({
        title: "Apply to the current mockup",
        detail: current.title || hatLabel(current),
        icon: Replace,
        onPress: () => putOnCurrent(entry.id, current),
        testID: "patch-to-current",
      });
    }
    setChosen({ entry, items: [...items, ...more] });
  }

  return (
    <>
      <LibraryList
        entries={usePatchEntries()}
        empty={
          <EmptyState
            icon={Library}
            title="No saved patches yet"
            message="Choose “Save patch to library” in the Editor’s menu, and the patch can go on any hat."
          >
            {toCatalog}
          </EmptyState>
        }
        searchLabel="Search name or material"
        columns={columns}
        onOpen={(entry) => void offer(entry).catch(toastError)}
        onMore={(entry) => void offer(entry, upkeepItems("patches", entry)).catch(toastError)}
        rowTestID="saved-row"
      />
      {chosen && (
        <Menu
          visible
          title="Patch"
          subject={chosen.entry.title}
          items={chosen.items}
          onClose={() => setChosen(undefined)}
        />
      )}
      {needsHat !== undefined && (
        <HatPickerSheet
          visible
          value={lastHat}
          onPick={(hat) => void putOnNew(needsHat, hat).catch(toastError)}
          onClose={() => setNeedsHat(undefined)}
        />
      )}
    </>
  );
}

/** Drafts that were put off with "Not now". */
function WaitingDrafts({ showEditor }: Pick<ShelfProps, "showEditor">): ReactNode {
  const count = useRows("drafts")?.length ?? 0;
  if (count === 0) return null;
  return (
    <ListRow
      icon={FileClock}
      title={count === 1 ? "1 unsaved draft" : `${count} unsaved drafts`}
      detail="Restore or discard"
      onPress={() => void offerDrafts().then((restored) => restored && showEditor(), toastError)}
      testID="saved-drafts"
    />
  );
}

export default function SavedScreen(): ReactNode {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const [kind, setKind] = useState<Kind>("mockups");
  const shelf: ShelfProps = {
    columns: Math.max(1, Math.floor(width / LEAST_COLUMN_WIDTH)),
    showEditor: () => navigation.navigate("Editor"),
    toCatalog: (
      <Button
        kind="primary"
        label="Go to the Catalog"
        onPress={() => navigation.navigate("Tabs", { screen: "Design" })}
      />
    ),
  };
  return (
    <Screen title="Saved" actions={<HelpButton article="saved" />}>
      <Segmented label="Kind" options={KINDS} value={kind} onChange={setKind} style={styles.kinds} />
      <WaitingDrafts showEditor={shelf.showEditor} />
      {kind === "mockups" ? <Mockups {...shelf} /> : <Patches {...shelf} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  kinds: { marginHorizontal: space.lg, marginBottom: space.xs, maxWidth: 560 },
});
