import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { ListRow } from "./ListRow";
import { afterOverlayCloses } from "./Overlay";
import { Sheet } from "./Sheet";
import { Text } from "./Text";
import { toastError } from "./toast";
import { space } from "./tokens";

export interface MenuItem extends Omit<ComponentProps<typeof ListRow>, "onPress" | "trailing"> {
  /** Runs once the menu has closed. A failure is shown as a toast. */
  onPress(this: void): unknown;
}

interface Props {
  visible: boolean;
  title: string;
  /** What the items act on, in the user's own words, which a title would put in capitals. */
  subject?: string;
  items: MenuItem[];
  onClose(this: void): void;
}

export function Menu({ items, subject, ...sheet }: Props): ReactNode {
  return (
    <Sheet layout="rows" {...sheet}>
      {subject !== undefined && (
        <Text variant="strong" numberOfLines={2} style={styles.subject}>
          {subject}
        </Text>
      )}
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

const styles = StyleSheet.create({
  subject: { marginHorizontal: space.lg, marginTop: space.md, marginBottom: space.xs },
});
