import licenses from "@assets/help/licenses.json";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { ScreenProps } from "@/components/routes";
import type { Notices } from "@/model/notices";
import { List } from "@/ui/List";
import { ListRow } from "@/ui/ListRow";
import { Screen } from "@/ui/Screen";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { COLUMN_WIDTH, space } from "@/ui/tokens";

const { packages, paragraphs }: Notices = licenses;

export default function LicensesScreen({ navigation }: ScreenProps<"Licenses">): ReactNode {
  const [open, setOpen] = useState<Notices["packages"][number] | null>(null);
  return (
    <Screen title="Licenses" onBack={navigation.goBack}>
      <View style={styles.column}>
        <List
          data={packages}
          keyExtractor={(item) => item.name}
          ListHeaderComponent={
            <Text color="muted" style={styles.lead}>
              Hat Mockup is built with these open-source fonts and libraries.
            </Text>
          }
          renderItem={({ item }) => (
            <ListRow title={item.name} detail={item.license} onPress={() => setOpen(item)} />
          )}
        />
      </View>
      {open && (
        <Sheet visible title="License" onClose={() => setOpen(null)}>
          <View tabIndex={0} role="article" style={styles.text}>
            <Text variant="strong">{open.name}</Text>
            {open.text.length === 0 && (
              <Text>Licensed under {open.license}. Its authors include no separate notice.</Text>
            )}
            {open.text.map((paragraph, index) => (
              <Text key={index} variant="caption" selectable>
                {paragraphs[paragraph]}
              </Text>
            ))}
          </View>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: "100%", maxWidth: COLUMN_WIDTH, alignSelf: "center" },
  lead: { padding: space.lg },
  text: { gap: space.md },
});
