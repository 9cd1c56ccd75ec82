import { StackActions, useNavigation } from "@react-navigation/native";
import Copy from "lucide-react-native/icons/copy";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import Repeat from "lucide-react-native/icons/repeat";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";

import type { Order } from "@/model/order";
import { isOpen } from "@/model/status";
import { deleteOrder, reorder } from "@/store/orders";
import { Button } from "@/ui/Button";
import { confirm } from "@/ui/dialogs";
import type { Glyph } from "@/ui/Icon";
import { IconButton } from "@/ui/IconButton";
import { Menu } from "@/ui/Menu";
import { toast } from "@/ui/toast";
import { useTask } from "@/ui/useTask";

import type { OrderEditor } from "./useOrderEditor";

interface Props {
  editor: OrderEditor;
  order: Order;
}

function useReorder({ editor, order }: Props): {
  icon: Glyph;
  title: string;
  onPress(this: void): Promise<void>;
} {
  const navigation = useNavigation();
  async function onPress(): Promise<void> {
    const again = await editor.save(reorder);
    if (!again) return;
    navigation.dispatch(StackActions.replace("Order", { orderId: again.id }));
    toast(`Order ${again.number} made from order ${order.number}`);
  }
  const wentAhead = order.approvedAt !== null && order.status !== "cancelled";
  return wentAhead
    ? { icon: Repeat, title: "Reorder", onPress }
    : { icon: Copy, title: "Duplicate", onPress };
}

/** A closed order is opened mostly to be made again, so there the action stands on the page. */
export function ReorderButton(props: Props): ReactNode {
  const { icon, title, onPress } = useReorder(props);
  const { busy, run } = useTask();
  if (isOpen(props.order.status)) return null;
  return <Button icon={icon} label={title} busy={busy} onPress={() => run(onPress)} testID="order-reorder" />;
}

export function OrderMenu({ editor, order }: Props): ReactNode {
  const navigation = useNavigation();
  const [visible, setVisible] = useState(false);
  const again = useReorder({ editor, order });

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: `Delete order ${order.number}?`,
      message: "Its payments and approved designs go with it, and its mockups stay. This can't be undone.",
      confirmLabel: "Delete",
      danger: true,
    });
    if (!agreed) return;
    await deleteOrder(order.id);
    await editor.discard();
    navigation.goBack();
    toast(`Order ${order.number} deleted`);
  }

  return (
    <>
      <IconButton icon={EllipsisVertical} label="More" onPress={() => setVisible(true)} testID="order-more" />
      <Menu
        visible={visible}
        title={`Order ${order.number}`}
        onClose={() => setVisible(false)}
        items={[
          { ...again, detail: "A new order with the same lines and designs", testID: "order-again" },
          { icon: Trash, title: "Delete", danger: true, onPress: remove, testID: "order-delete" },
        ]}
      />
    </>
  );
}
