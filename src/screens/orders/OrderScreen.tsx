import CircleAlert from "lucide-react-native/icons/circle-alert";
import { type ReactNode, useEffect, useState } from "react";

import { PinGate } from "@/components/PinGate";
import type { ScreenProps } from "@/components/routes";
import { useMoney } from "@/components/useMoney";
import { reasonOf } from "@/store/commit";
import { UnreadableRecordError } from "@/store/format";
import { deleteOrder } from "@/store/orders";
import { useSetting } from "@/store/settings";
import { Button } from "@/ui/Button";
import { confirm } from "@/ui/dialogs";
import { EmptyState } from "@/ui/EmptyState";
import { Progress } from "@/ui/Progress";
import { Screen } from "@/ui/Screen";
import { useTask } from "@/ui/useTask";

import { openOrder, type OpenedOrder } from "./openOrder";
import { OrderPage } from "./OrderPage";
import { useOrderEditor } from "./useOrderEditor";

function Editing({ opened }: { opened: OpenedOrder }): ReactNode {
  const editor = useOrderEditor(opened);
  return (
    <PinGate title="Order">
      <OrderPage editor={editor} />
    </PinGate>
  );
}

/** Until it is deleted, a damaged order stays in the list and leaves a gap in every backup. */
function DeleteDamaged({ orderId, onDeleted }: { orderId: string; onDeleted(this: void): void }): ReactNode {
  const { busy, run } = useTask();
  async function offer(): Promise<void> {
    const agreed = await confirm({
      title: "Delete the damaged order?",
      message: "An earlier backup may still hold it whole. This can't be undone.",
      confirmLabel: "Delete",
      danger: true,
    });
    if (!agreed) return;
    await deleteOrder(orderId);
    onDeleted();
  }
  return (
    <Button kind="plain" label="Delete it" busy={busy} onPress={() => run(offer)} testID="order-delete" />
  );
}

function Opening({ navigation, route }: ScreenProps<"Order">): ReactNode {
  const { decimalSeparator } = useMoney();
  const [result, setResult] = useState<OpenedOrder | { error: unknown }>();
  useEffect(() => {
    openOrder(route.params, decimalSeparator).then(setResult, (error: unknown) => setResult({ error }));
  }, [route.params, decimalSeparator]);

  if (result && "id" in result) return <Editing key={result.id} opened={result} />;
  const back = (): void => navigation.goBack();
  if (!result) {
    return (
      <Screen title="Order" onBack={back}>
        <Progress label="Opening" />
      </Screen>
    );
  }
  return (
    <PinGate title="Order">
      <Screen title="Order" onBack={back}>
        <EmptyState icon={CircleAlert} title="Can't open this order" message={reasonOf(result.error)}>
          <Button label="Go back" onPress={back} />
          {result.error instanceof UnreadableRecordError && route.params && "orderId" in route.params && (
            <DeleteDamaged orderId={route.params.orderId} onDeleted={back} />
          )}
        </EmptyState>
      </Screen>
    </PinGate>
  );
}

export default function OrderScreen(props: ScreenProps<"Order">): ReactNode {
  // Resetting the PIN starts the screen over, so that what was in the form goes with the wipe.
  return <Opening key={String(useSetting("pinSet"))} {...props} />;
}
