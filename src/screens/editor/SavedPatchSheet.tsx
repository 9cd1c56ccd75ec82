import { FlashList } from "@shopify/flash-list";
import Library from "lucide-react-native/icons/library";
import type { ReactNode } from "react";
import { View } from "react-native";

import { StoredImage } from "@/components/pictures";
import { MATERIAL_LABELS, patchDesignSchema } from "@/model/patch";
import { formatSize } from "@/model/units";
import { applyPatchToEditor } from "@/store/editorSession";
import { readRecord, useRows } from "@/store/records";
import { useSetting } from "@/store/settings";
import { EmptyState } from "@/ui/EmptyState";
import { Progress } from "@/ui/Progress";
import { Sheet } from "@/ui/Sheet";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import { makeStyles } from "@/ui/theme";
import { toastError } from "@/ui/toast";
import { radius, space } from "@/ui/tokens";

export function SavedPatchSheet({ onClose }: { onClose(this: void): void }): ReactNode {
  const styles = useStyles();
  const units = useSetting("units");
  const rows = useRows("patches");

  async function apply(id: string): Promise<void> {
    applyPatchToEditor(patchDesignSchema.parse(await readRecord("patches", id)));
    onClose();
  }

  return (
    <Sheet visible title="Apply a saved patch" layout="fill" onClose={onClose}>
      {!rows && <Progress label="Opening the library" />}
      {rows?.length === 0 && (
        <EmptyState
          icon={Library}
          title="No saved patches yet"
          message="Choose “Save patch to library” from the menu, and the patch can go on any hat."
        />
      )}
      {rows && rows.length > 0 && (
        <FlashList
          data={rows}
          keyExtractor={(row) => row.id}
          renderItem={({ item }) => {
            const name = item.name || "Untitled patch";
            const detail = `${MATERIAL_LABELS[item.material]}, ${formatSize(item.widthIn, item.heightIn, units)}`;
            return (
              <Tappable
                label={`${name}, ${detail}`}
                onPress={() => void apply(item.id).catch(toastError)}
                style={styles.row}
                testID="library-patch"
              >
                <StoredImage name={item.thumbnailUri} style={styles.picture} />
                <View style={styles.words}>
                  <Text variant="strong" numberOfLines={2}>
                    {name}
                  </Text>
                  <Text variant="caption" color="muted">
                    {detail}
                  </Text>
                </View>
              </Tappable>
            );
          }}
        />
      )}
    </Sheet>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  picture: { width: 88, height: 68, borderRadius: radius.control, backgroundColor: colors.stage },
  words: { flex: 1 },
}));
