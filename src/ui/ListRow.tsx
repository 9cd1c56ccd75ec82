import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { View } from "react-native";

import { type Glyph, Icon } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";
import { makeStyles } from "./theme";
import { space } from "./tokens";

interface Props {
  title: string;
  detail?: string;
  icon?: Glyph;
  /** Shown at the end of the row. A row that can be pressed has a chevron there unless this is given. */
  trailing?: ReactNode;
  danger?: boolean;
  disabled?: boolean;
  onPress?(this: void): void;
  testID?: string;
}

/** A full-width row with a hairline beneath it. */
export function ListRow({
  title,
  detail,
  icon,
  trailing,
  danger,
  disabled,
  onPress,
  testID,
}: Props): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon glyph={icon} color={danger ? "danger" : "muted"} />}
      <View style={styles.words}>
        <Text color={danger ? "danger" : "text"}>{title}</Text>
        {detail !== undefined && (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        )}
      </View>
      {trailing === undefined && onPress ? <Icon glyph={ChevronRight} color="muted" size={18} /> : trailing}
    </>
  );
  const label = detail === undefined ? title : `${title}, ${detail}`;
  return onPress ? (
    <Tappable label={label} disabled={disabled} onPress={onPress} style={styles.row} testID={testID}>
      {content}
    </Tappable>
  ) : (
    <View style={styles.row} testID={testID}>
      {content}
    </View>
  );
}

/** A heading over a run of rows. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <View style={styles.heading}>
        <Text variant="label" color="muted" role="heading" aria-level={2}>
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
    backgroundColor: colors.surface,
  },
  words: { flex: 1 },
  heading: {
    paddingHorizontal: space.lg,
    paddingTop: space.xl,
    paddingBottom: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
}));
