import { dequal } from "dequal";
import Copy from "lucide-react-native/icons/copy";
import Eraser from "lucide-react-native/icons/eraser";
import Trash from "lucide-react-native/icons/trash";
import Unlink from "lucide-react-native/icons/unlink";
import type { ReactNode } from "react";

import { DEFAULT_HAT, findColorway } from "@/catalog/hats";
import { HatPickerSheet } from "@/components/HatPickerSheet";
import { MockupPickerSheet } from "@/components/MockupPickerSheet";
import { approvalOf, designKey, type LineLinks } from "@/model/approval";
import type { HatChoice, Mockup } from "@/model/mockup";
import { newLineValues, type LineValues } from "@/model/orderForm";
import { readRecord } from "@/store/records";
import { confirm } from "@/ui/dialogs";
import { Menu, type MenuItem } from "@/ui/Menu";
import { toastError } from "@/ui/toast";

import type { LineSheet } from "./LineCard";
import { hatWords } from "./openOrder";

interface Props {
  sheet: LineSheet;
  number: number;
  line: LineValues;
  /** The order's lines as last saved. */
  saved: readonly LineLinks[];
  mockup: Mockup | undefined;
  onChange(this: void, change: Partial<LineValues>): void;
  /** Left out when the order is full. */
  onDuplicate?(this: void): void;
  onRemove(this: void): void;
  onClose(this: void): void;
}

/** Words that the app filled in follow the hat, and words that the user typed stay. */
function withHat(
  line: LineValues,
  before: Mockup | undefined,
  hat: HatChoice | Mockup,
  after = before,
): Partial<LineValues> {
  const filled = line.blank && hatWords(line.blank, before);
  const { blank, ...words } = hatWords(hat, after);
  const follow = (key: keyof typeof words): string =>
    line[key] === "" || line[key] === filled?.[key] ? words[key] : line[key];
  const size = line.blank?.size ?? "";
  const keepsSize = blank && findColorway(blank)?.hat.sizes.includes(size);
  return {
    blank: keepsSize ? { ...blank, size } : blank,
    description: follow("description"),
    variant: follow("variant"),
  };
}

function menuItems({ number, line, onChange, onDuplicate, onRemove }: Props): MenuItem[] {
  async function remove(): Promise<void> {
    const untouched = dequal(line, newLineValues(line.id, line.kind));
    if (
      untouched ||
      (await confirm({ title: `Remove line ${number}?`, confirmLabel: "Remove", danger: true }))
    )
      onRemove();
  }
  const unlink = (): void => onChange({ mockupId: null, approvedDesignId: null });
  return [
    onDuplicate && { icon: Copy, title: "Duplicate line", onPress: onDuplicate },
    designKey(line) !== "" && { icon: Unlink, title: "Unlink the design", onPress: unlink },
    line.blank && { icon: Eraser, title: "Clear the blank", onPress: () => onChange({ blank: null }) },
    { icon: Trash, title: "Remove line", danger: true, onPress: remove, testID: "line-remove" },
  ].flatMap((item) => item || []);
}

/** Whichever of a line's pickers is open. */
export function LineSheets(props: Props): ReactNode {
  const { sheet, number, line, saved, mockup, onChange, onClose } = props;
  const { blank } = line;

  async function link(mockupId: string): Promise<void> {
    onClose();
    const linked = await readRecord("mockups", mockupId);
    if (!linked || mockupId === line.mockupId) return;
    const words = line.kind === "hat" ? withHat(line, mockup, blank ?? linked, linked) : {};
    onChange({ ...words, mockupId, approvedDesignId: approvalOf(saved, mockupId) });
  }

  function pickBlank(choice: HatChoice): void {
    onClose();
    onChange(withHat(line, mockup, choice));
  }

  switch (sheet) {
    case "menu":
      return <Menu visible title={`Line ${number}`} items={menuItems(props)} onClose={onClose} />;
    case "mockup":
      return <MockupPickerSheet visible onPick={(id) => void link(id).catch(toastError)} onClose={onClose} />;
    case "blank":
      return <HatPickerSheet visible value={blank ?? DEFAULT_HAT} onPick={pickBlank} onClose={onClose} />;
    case "size": {
      const sizes = (blank && findColorway(blank)?.hat.sizes) ?? [];
      const items = sizes.map((size) => ({
        title: size,
        onPress: () => onChange({ blank: blank && { ...blank, size } }),
      }));
      return <Menu visible title="Size" items={items} onClose={onClose} />;
    }
  }
}
