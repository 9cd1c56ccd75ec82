import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { checkLock, lockNow, resetPinByWiping, setPin } from "@/store/lock";

import { freshPhone } from "../../../jest/shop";
import { sampleOrder } from "../../../tools/shop/sampleRecords";
import { Paperwork } from "./Paperwork";

async function makeInvoice(save) {
  await render(<Paperwork editor={{ save }} />);
  await fireEvent.press(screen.getByTestId("order-invoice"));
  await waitFor(() => expect(screen.queryByText(/Making the PDF/)).toBeNull(), { timeout: 90_000 });
}

test("an invoice reaches the share sheet only while orders are unlocked, and its file goes with the wipe", async () => {
  await freshPhone();
  await checkLock();
  await setPin("1234");
  await makeInvoice(async () => sampleOrder(0));
  const file = new File(shareAsync.mock.lastCall[0]);
  expect(Buffer.from(await file.bytes()).toString("latin1", 0, 5)).toBe("%PDF-");

  await makeInvoice(async () => {
    lockNow();
    return sampleOrder(0);
  });
  expect(shareAsync).toHaveBeenCalledTimes(1);

  await resetPinByWiping();
  expect(file.exists).toBe(false);
});
