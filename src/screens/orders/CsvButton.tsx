import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import { type ReactNode, useState } from "react";

import { counted } from "@/components/shopWords";
import { useMoney } from "@/components/useMoney";
import { calendarDate } from "@/model/calendarDate";
import { fileName } from "@/model/fileName";
import { nowIso } from "@/platform/ids";
import { share } from "@/platform/share";
import { readIntactRecord } from "@/store/records";
import { pacer } from "@/store/slices";
import type { RowOf } from "@/store/tables";
import { Button } from "@/ui/Button";
import { IconButton } from "@/ui/IconButton";
import { Progress } from "@/ui/Progress";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { toastError } from "@/ui/toast";
import { useTask } from "@/ui/useTask";

import { shareWhileUnlocked } from "./shareWhileUnlocked";

const ORDERS_PER_READ = 100;

/** Exports the orders that the list shows, oldest first. */
export function CsvButton({ rows }: { rows: readonly RowOf<"orders">[] }): ReactNode {
  const money = useMoney();
  const [visible, setVisible] = useState(false);
  const [fraction, setFraction] = useState(0);
  const { busy, run } = useTask();

  async function send(): Promise<void> {
    const { orderCsvLine, ordersCsv } = await import("@/documents/ordersCsv");
    const pace = pacer();
    const lines: string[] = [];
    const damaged: number[] = [];
    for (let done = 0; done < rows.length; done += ORDERS_PER_READ) {
      setFraction(done / rows.length);
      const batch = rows.slice(done, done + ORDERS_PER_READ);
      const orders = await Promise.all(batch.map(({ id }) => readIntactRecord("orders", id)));
      batch.forEach(({ number }, index) => {
        const order = orders[index];
        if (order) lines.push(orderCsvLine(order, money));
        else damaged.push(number);
      });
      await pace();
    }
    const name = fileName(["Orders", calendarDate(nowIso())], "csv");
    await shareWhileUnlocked({ name, bytes: ordersCsv(lines.reverse(), money), mimeType: "text/csv" });
    setVisible(false);
    if (damaged.length > 0) toastError(`These orders are damaged and were left out: ${damaged.join(", ")}`);
  }

  return (
    <>
      <IconButton
        icon={FileSpreadsheet}
        label="Export as CSV"
        disabled={rows.length === 0}
        onPress={() => setVisible(true)}
        testID="orders-csv"
      />
      <Sheet
        visible={visible}
        title="Export as CSV"
        onClose={() => setVisible(false)}
        footer={
          <Button
            kind="primary"
            label={`${share.verb} ${counted(rows.length, "order")}`}
            busy={busy}
            onPress={() => run(send)}
            testID="orders-csv-share"
          />
        }
      >
        <Text color="muted">
          A spreadsheet for the bookkeeper, with one row for each order now in the list: customer, totals,
          tax, payments and balance. Search or filter first to export fewer.
        </Text>
        {busy && <Progress label="Reading orders" fraction={fraction} />}
      </Sheet>
    </>
  );
}
