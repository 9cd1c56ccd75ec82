import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/ui/Text";
import { makeStyles } from "@/ui/theme";
import { space } from "@/ui/tokens";

/** One titled part of the order form. */
export function Part({
  title,
  note,
  action,
  first,
  children,
}: {
  title: string;
  note?: string;
  /** An icon button at the end of the heading. */
  action?: ReactNode;
  /** At the top of a column, with nothing to be ruled off from. */
  first?: boolean;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.part, !first && styles.ruled]}>
      <View style={styles.heading}>
        <Text variant="title" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text variant="caption" color="muted" figures>
          {note}
        </Text>
        {action && <View style={styles.action}>{action}</View>}
      </View>
      {children}
    </View>
  );
}

interface AmountProps {
  label: string;
  amount: string;
  strong?: boolean;
  testID?: string;
}

export function AmountRow({ label, amount, strong, testID }: AmountProps): ReactNode {
  const styles = useStyles();
  const variant = strong ? "strong" : "body";
  return (
    <View style={styles.heading}>
      <Text variant={variant} color={strong ? "text" : "muted"}>
        {label}
      </Text>
      <Text variant={variant} figures style={styles.amount} testID={testID}>
        {amount}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  part: { gap: space.md },
  ruled: {
    marginTop: space.xs,
    paddingTop: space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
  action: { alignSelf: "center", marginVertical: -space.md, marginRight: -space.sm },
  heading: { flexDirection: "row", alignItems: "baseline", justifyContent: "space-between", gap: space.md },
  amount: { flexShrink: 1, textAlign: "right" },
}));
