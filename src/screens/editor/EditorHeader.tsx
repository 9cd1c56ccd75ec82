import { useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import Share from "lucide-react-native/icons/share";
import { type ReactNode, useRef, useState } from "react";
import { View } from "react-native";

import { ExportSheet } from "@/components/ExportSheet";
import type { Angle } from "@/model/hat";
import { MAX_TITLE_LENGTH, type Mockup } from "@/model/mockup";
import { editMockup, finishRun } from "@/store/editorSession";
import { Button } from "@/ui/Button";
import { IconButton } from "@/ui/IconButton";
import { Sheet } from "@/ui/Sheet";
import { Tappable } from "@/ui/Tappable";
import { Text } from "@/ui/Text";
import { TextField, type TextFieldRef } from "@/ui/TextField";
import { makeStyles } from "@/ui/theme";
import { space, TOUCH_TARGET } from "@/ui/tokens";

import { EditorMenu } from "./EditorMenu";
import type { Saver } from "./useKeepWork";

export const HEADER_HEIGHT = 52;

function Names({ mockup, onClose }: { mockup: Mockup; onClose(this: void): void }): ReactNode {
  const customer = useRef<TextFieldRef>(null);
  const name = (names: Partial<Mockup>): void => editMockup((to) => ({ ...to, ...names }), "names");
  function close(): void {
    name({ title: mockup.title.trim(), customerName: mockup.customerName?.trim() || null });
    finishRun();
    onClose();
  }
  return (
    <Sheet
      visible
      title="Title and customer"
      onClose={close}
      footer={<Button kind="primary" label="Done" onPress={close} testID="names-done" />}
    >
      <TextField
        label="Title"
        value={mockup.title}
        maxLength={MAX_TITLE_LENGTH}
        onChangeText={(title) => name({ title })}
        onSubmitEditing={() => customer.current?.focus()}
        submitBehavior="submit"
        returnKeyType="next"
        autoFocus
        testID="mockup-title"
      />
      <TextField
        ref={customer}
        label="Customer"
        value={mockup.customerName ?? ""}
        maxLength={MAX_TITLE_LENGTH}
        onChangeText={(customerName) => name({ customerName: customerName || null })}
        onSubmitEditing={close}
        autoCapitalize="words"
        returnKeyType="done"
        testID="mockup-customer"
      />
    </Sheet>
  );
}

interface Props extends Saver {
  mockup: Mockup;
  angle: Angle;
  /** Whether the store has the mockup just as it is here. */
  saved: boolean;
}

export function EditorHeader({ mockup, angle, saved, saving, save }: Props): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const [open, setOpen] = useState<"names" | "export" | null>(null);
  const close = (): void => setOpen(null);
  const title = mockup.title || "Untitled";
  const customer = mockup.customerName ?? "Add title, customer";
  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} label="Back" onPress={() => navigation.goBack()} testID="back" />
      <Tappable
        label={`${title}, ${customer}. Edit title and customer`}
        onPress={() => setOpen("names")}
        style={styles.names}
        testID="mockup-names"
      >
        <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {mockup.customerName ?? (mockup.title ? "Add customer" : customer)}
        </Text>
      </Tappable>
      <EditorMenu mockup={mockup} angle={angle} ensureSaved={async () => saved || save()} />
      <IconButton icon={Share} label="Export" onPress={() => setOpen("export")} testID="export" />
      <Button
        kind={saved ? "secondary" : "primary"}
        label={saved ? "Saved" : "Save"}
        busy={saving}
        onPress={() => void save()}
        style={styles.save}
        testID="save"
      />
      {open === "names" && <Names mockup={mockup} onClose={close} />}
      <ExportSheet mockup={mockup} angle={angle} visible={open === "export"} onClose={close} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  header: {
    height: HEADER_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  names: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: "center" },
  save: { minWidth: 76, marginLeft: space.xs, paddingHorizontal: space.md },
}));
