import { useNavigation } from "@react-navigation/native";
import CirclePlay from "lucide-react-native/icons/circle-play";
import type { ReactNode } from "react";

import { ListRow } from "@/ui/ListRow";

export function QuickStartRow(): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={CirclePlay}
      title="Quick Start video"
      detail="A whole job in about a minute"
      onPress={() => navigation.navigate("QuickStart")}
      testID="quick-start"
    />
  );
}
