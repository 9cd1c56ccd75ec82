import Store from "lucide-react-native/icons/store";
import type { ReactNode } from "react";
import { View } from "react-native";

import { pickImage } from "@/components/pickImage";
import { StoredImage } from "@/components/pictures";
import { images } from "@/platform/images";
import { Button } from "@/ui/Button";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { makeStyles } from "@/ui/theme";
import { radius, space } from "@/ui/tokens";
import { useTask } from "@/ui/useTask";

/** Two inches of an invoice at print quality. */
const LOGO_PX = 600;

export function ShopLogoField({
  value,
  onChange,
}: {
  value: string | null;
  onChange(this: void, name: string | null): void;
}): ReactNode {
  const styles = useStyles();
  const task = useTask();

  async function choose(): Promise<void> {
    const file = await pickImage("gallery");
    if (file) onChange(await images.put((await file.convert("png", LOGO_PX)).bytes, "png"));
  }

  return (
    <View style={styles.field}>
      <View style={styles.paper}>
        {value ? (
          <StoredImage name={value} label="Shop logo" style={styles.logo} testID="shop-logo" />
        ) : (
          <Icon glyph={Store} color="outline" size={32} />
        )}
      </View>
      <View style={styles.beside}>
        <Text variant="label" color="muted">
          Logo
        </Text>
        <View style={styles.buttons}>
          <Button
            label={value ? "Change" : "Choose a logo"}
            busy={task.busy}
            onPress={() => task.run(choose)}
            testID="shop-logo-pick"
          />
          {value && <Button kind="plain" label="Remove" onPress={() => onChange(null)} />}
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  field: { flexDirection: "row", alignItems: "center", gap: space.lg },
  // White in both themes, as on the page that it prints on.
  paper: {
    width: 88,
    height: 88,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius.control,
    backgroundColor: "#ffffff",
  },
  logo: { width: 72, height: 72 },
  beside: { flex: 1, gap: space.xs },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
}));
