import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { OrderStatus } from "@/model/order";
import { STATUS_LABELS } from "@/model/status";
import { Text } from "@/ui/Text";
import { useColors } from "@/ui/theme";
import { type ColorName, radius, space } from "@/ui/tokens";

const TONES: Record<OrderStatus, { ink: ColorName; ground: ColorName }> = {
  pending: { ink: "text", ground: "sunken" },
  approved: { ink: "warning", ground: "warningWash" },
  in_production: { ink: "accent", ground: "accentWash" },
  ready: { ink: "success", ground: "successWash" },
  completed: { ink: "background", ground: "muted" },
  cancelled: { ink: "danger", ground: "dangerWash" },
};

export function StatusTag({ status }: { status: OrderStatus }): ReactNode {
  const { ink, ground } = TONES[status];
  const backgroundColor = useColors()[ground];
  return (
    <View style={[styles.tag, { backgroundColor }]}>
      <Text variant="label" color={ink} numberOfLines={1}>
        {STATUS_LABELS[status]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { flexShrink: 1, paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: radius.control },
});
