import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { makeStyles } from "./theme";
import { COLUMN_WIDTH, space, WIDE_COLUMN_WIDTH } from "./tokens";

interface Props {
  title: string;
  /** Given on every screen but a tab's root, which has a large title and ends at the tab bar. */
  onBack?(this: void): void;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  /** Puts the content in a centered column that scrolls and keeps the focused field above the keyboard. */
  scroll?: boolean;
  /** Insets scrolling content and spaces its children. Leave it off for rows, which run edge to edge. */
  padded?: boolean;
  /** Lets the column grow for content that lays itself out side by side. */
  wide?: boolean;
  /** Stays at the bottom, for the main action. */
  footer?: ReactNode;
  children: ReactNode;
  testID?: string;
}

export function Screen({
  title,
  onBack,
  actions,
  scroll,
  padded,
  wide,
  footer,
  children,
  testID,
}: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const homeBar = onBack ? insets.bottom : 0;
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
      testID={testID}
    >
      <View style={[styles.header, onBack && styles.pushedHeader]}>
        {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={onBack} testID="back" />}
        <Text variant={onBack ? "title" : "display"} role="heading" numberOfLines={1} style={styles.fill}>
          {title}
        </Text>
        {actions}
      </View>
      {scroll ? (
        <KeyboardAwareScrollView
          bottomOffset={space.xxl}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
        >
          <View
            style={[
              styles.column,
              wide && styles.wide,
              padded && styles.padded,
              { paddingBottom: space.xl + (footer ? 0 : homeBar) },
            ]}
          >
            {children}
          </View>
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, !footer && { paddingBottom: homeBar }]}>{children}</View>
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom: space.md + homeBar }]}>
          <View style={[styles.column, wide && styles.wide, styles.footerColumn]}>{footer}</View>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  header: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  pushedHeader: {
    minHeight: 52,
    paddingLeft: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  column: { width: "100%", maxWidth: COLUMN_WIDTH, alignSelf: "center" },
  wide: { maxWidth: WIDE_COLUMN_WIDTH },
  padded: { padding: space.lg, gap: space.lg },
  footer: {
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
    backgroundColor: colors.surface,
  },
  footerColumn: { paddingHorizontal: space.lg, gap: space.sm },
}));
