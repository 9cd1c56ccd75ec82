import Bookmark from "lucide-react-native/icons/bookmark";
import type { ReactNode } from "react";

import { EmptyState } from "@/ui/EmptyState";
import { Sheet } from "@/ui/Sheet";

import { useMockupEntries } from "./libraryEntries";
import { LibraryList } from "./LibraryList";

interface Props {
  visible: boolean;
  onPick(this: void, mockupId: string): void;
  onClose(this: void): void;
}

export function MockupPickerSheet({ visible, onPick, onClose }: Props): ReactNode {
  const entries = useMockupEntries();
  const empty = (
    <EmptyState
      icon={Bookmark}
      title="No saved mockups yet"
      message="Save one in the Editor, then link it here."
    />
  );
  return (
    <Sheet visible={visible} title="Link a mockup" layout="fill" onClose={onClose}>
      <LibraryList
        entries={entries}
        empty={empty}
        searchLabel="Search title, customer or hat"
        onOpen={({ id }) => onPick(id)}
        rowTestID="picker-mockup"
      />
    </Sheet>
  );
}
