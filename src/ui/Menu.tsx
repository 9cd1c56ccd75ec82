import type { ComponentProps, ReactNode } from "react";

import { ListRow } from "./ListRow";
import { afterOverlayCloses } from "./Overlay";
import { Sheet } from "./Sheet";
import { toastError } from "./toast";

export interface MenuItem extends Omit<ComponentProps<typeof ListRow>, "onPress" | "trailing"> {
  /** Runs once the menu has closed. A failure is shown as a toast. */
  onPress(this: void): unknown;
}

interface Props {
  visible: boolean;
  title: string;
  items: MenuItem[];
  onClose(this: void): void;
}

export function Menu({ items, ...sheet }: Props): ReactNode {
  return (
    <Sheet layout="rows" {...sheet}>
      {items.map(({ onPress, ...row }) => (
        <ListRow
          key={row.title}
          {...row}
          trailing={null}
          onPress={() => {
            sheet.onClose();
            afterOverlayCloses().then(onPress).catch(toastError);
          }}
        />
      ))}
    </Sheet>
  );
}
