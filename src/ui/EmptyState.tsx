import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { type Glyph, Icon } from "./Icon";
import { Text } from "./Text";
import { space } from "./tokens";

interface Props {
  icon: Glyph;
  title: string;
  message?: string;
  /** The way forward: one or two buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <Icon glyph={icon} color="outline" size={48} />
      <Text variant="title" role="heading" aria-level={2} centered>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="muted" centered style={styles.message}>
          {message}
        </Text>
      )}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.md, padding: space.xl },
  message: { maxWidth: 340 },
});
