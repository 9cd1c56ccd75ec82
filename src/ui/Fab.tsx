import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Button } from "./Button";
import { LIFTED, space } from "./tokens";

/** Room to leave at the end of a list, so that its last row scrolls clear of the button. */
export const FAB_CLEARANCE = 88;

export function Fab(props: Omit<ComponentProps<typeof Button>, "kind" | "style">): ReactNode {
  return <Button kind="primary" style={styles.fab} {...props} />;
}

const styles = StyleSheet.create({
  fab: { position: "absolute", right: space.lg, bottom: space.lg, minHeight: 56, boxShadow: LIFTED },
});
