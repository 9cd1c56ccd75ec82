import Library from "lucide-react-native/icons/library";
import type { ReactNode } from "react";

import { usePatchEntries } from "@/components/libraryEntries";
import { LibraryList } from "@/components/LibraryList";
import { applyPatchToEditor } from "@/store/editorSession";
import { readPatch } from "@/store/patches";
import { EmptyState } from "@/ui/EmptyState";
import { Sheet } from "@/ui/Sheet";
import { toastError } from "@/ui/toast";

export function SavedPatchSheet({ onClose }: { onClose(this: void): void }): ReactNode {
  const empty = (
    <EmptyState
      icon={Library}
      title="No saved patches yet"
      message="Choose “Save patch to library” from the menu, and the patch can go on any hat."
    />
  );
  return (
    <Sheet visible title="Apply a saved patch" layout="fill" onClose={onClose}>
      <LibraryList
        entries={usePatchEntries()}
        empty={empty}
        searchLabel="Search name or material"
        onOpen={({ id }) => void readPatch(id).then(applyPatchToEditor).then(onClose, toastError)}
        rowTestID="library-patch"
      />
    </Sheet>
  );
}
