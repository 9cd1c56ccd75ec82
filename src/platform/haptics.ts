import { selectionAsync } from "expo-haptics";
import { Platform } from "react-native";

/** The small tick of something snapping into place. A device that cannot tick stays silent. */
export function tick(): void {
  if (Platform.OS !== "web") selectionAsync().catch(() => {});
}
