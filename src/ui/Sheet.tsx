import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "./IconButton";
import { MessageHost } from "./MessageHost";
import { Overlay } from "./Overlay";
import { Text } from "./Text";
import { makeStyles, useIsWide } from "./theme";
import { LIFTED, radius, space } from "./tokens";

interface Props {
  visible: boolean;
  title: string;
  onClose(this: void): void;
  /**
   * "padded" scrolls and insets its content, "rows" scrolls edge to edge, and "fill" is as tall as can be, for
   * content that is a list or a stage of its own.
   */
  layout?: "padded" | "rows" | "fill";
  /** Buttons in the header, before Close. */
  actions?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
  testID?: string;
}

/** Rises from the bottom of a phone and is centered in a wide window. A sheet opened from another is its child. */
export function Sheet({
  visible,
  title,
  onClose,
  layout = "padded",
  actions,
  footer,
  children,
  testID,
}: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  if (!visible) return null;
  const frame = wide ? styles.centered : { marginTop: insets.top + space.xl, paddingBottom: insets.bottom };
  return (
    <Overlay label={title} align={wide ? "center" : "bottom"} onClose={onClose}>
      <View style={[styles.sheet, frame, layout === "fill" && styles.fill]} testID={testID}>
        <View style={styles.header}>
          <Text variant="title" role="heading" aria-level={2} numberOfLines={1} style={styles.fill}>
            {title}
          </Text>
          {actions}
          <IconButton icon={X} label="Close" onPress={onClose} testID="sheet-close" />
        </View>
        {layout === "fill" ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView
            contentContainerStyle={layout === "padded" && styles.padded}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
      <MessageHost />
    </Overlay>
  );
}

const useStyles = makeStyles((colors) => ({
  sheet: {
    width: "100%",
    maxWidth: 640,
    flexShrink: 1,
    overflow: "hidden",
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: LIFTED,
  },
  centered: { marginVertical: space.xxl, borderRadius: radius.sheet },
  fill: { flex: 1 },
  header: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  padded: { padding: space.lg, gap: space.lg },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    gap: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
}));
