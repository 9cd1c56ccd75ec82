import type { ReactNode } from "react";
import { View } from "react-native";

import { formatCount, momentText } from "@/components/shopWords";
import type { Manifest } from "@/store/backup/layout";
import { storeState, useMemory } from "@/store/memory";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";
import { makeStyles } from "@/ui/theme";
import { space } from "@/ui/tokens";

import { useCounts } from "./useCounts";
import { gapsIn } from "./wording";

const KINDS = [
  ["mockups", "Mockups"],
  ["versions", "Earlier versions"],
  ["patches", "Patches"],
  ["orders", "Orders"],
  ["approvedDesigns", "Approved designs"],
] as const;

/** What a checked backup holds, beside what it would replace. */
export function ImportPreview({ manifest }: { manifest: Manifest }): ReactNode {
  const styles = useStyles();
  const { live, safetyCopy } = useMemory(() => storeState().root);
  const here = useCounts(live);
  const gaps = gapsIn(manifest);
  return (
    <>
      <View style={styles.words}>
        <Text variant="strong">Backup of {momentText(manifest.createdAt)}</Text>
        <Text color="muted">Every record and image in it has been checked.</Text>
      </View>
      <View role="table" aria-label="What the backup replaces" testID="backup-preview">
        <View role="row" style={styles.row}>
          {["Records", "Here now", "In backup"].map((heading, column) => (
            <Text
              key={heading}
              role="columnheader"
              variant="label"
              color="muted"
              style={column ? styles.count : styles.kind}
            >
              {heading}
            </Text>
          ))}
        </View>
        {KINDS.map(([table, label]) => (
          <View key={table} role="row" style={styles.row} testID={`backup-preview-${table}`}>
            <Text role="rowheader" style={styles.kind}>
              {label}
            </Text>
            <Text role="cell" color="muted" figures style={styles.count}>
              {here ? formatCount(here[table] ?? 0) : "…"}
            </Text>
            <Text role="cell" variant="strong" figures style={styles.count}>
              {formatCount(manifest.tables[table]?.records ?? 0)}
            </Text>
          </View>
        ))}
      </View>
      {gaps && <Notice tone="warning" message={gaps} />}
      <Text>
        Importing replaces all of these and your shop settings. Your PIN stays. What is here now is kept as a
        safety copy
        {safetyCopy
          ? `, in place of the one from ${momentText(safetyCopy.takenAt)}.`
          : " that you can restore."}
      </Text>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  words: { gap: space.xs },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  kind: { flex: 2 },
  count: { flex: 1, textAlign: "right" },
}));
