import CircleAlert from "lucide-react-native/icons/circle-alert";
import { type ReactNode, useEffect, useState } from "react";

import { PinGate } from "@/components/PinGate";
import type { ScreenProps } from "@/components/routes";
import { useMoney } from "@/components/useMoney";
import { reasonOf } from "@/store/commit";
import { useSetting } from "@/store/settings";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Progress } from "@/ui/Progress";
import { Screen } from "@/ui/Screen";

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

function Opening({ navigation, route }: ScreenProps<"Order">): ReactNode {
  const { decimalSeparator } = useMoney();
  const [result, setResult] = useState<OpenedOrder | { problem: string }>();
  useEffect(() => {
    openOrder(route.params, decimalSeparator).then(setResult, (error) =>
      setResult({ problem: reasonOf(error) }),
    );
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
        <EmptyState icon={CircleAlert} title="Can't open this order" message={result.problem}>
          <Button label="Go back" onPress={back} />
        </EmptyState>
      </Screen>
    </PinGate>
  );
}

export default function OrderScreen(props: ScreenProps<"Order">): ReactNode {
  // Resetting the PIN starts the screen over, so that what was in the form goes with the wipe.
  return <Opening key={String(useSetting("pinSet"))} {...props} />;
}
