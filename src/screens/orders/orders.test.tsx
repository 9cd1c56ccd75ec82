import androidCalendar from "@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker";
import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from "expo-screen-capture";
import { AppState, Linking, Platform } from "react-native";

import { lockNow } from "@/store/lock";
import { MessageHost } from "@/ui/MessageHost";

import device from "../../../jest/device";
import { freshPhone, wholeShop } from "../../../jest/shop";
import OrderScreen from "./OrderScreen";
import OrdersScreen from "./OrdersScreen";

const PATIENT = { timeout: 60_000 };
const Stack = createNativeStackNavigator();

const find = (id) => screen.findByTestId(id, {}, PATIENT);
const press = async (id) => fireEvent.press(await find(id));
const type = async (id, text) => fireEvent.changeText(await find(id), text);

async function keyIn(pin) {
  await find("pin-input");
  for (const digit of pin) await fireEvent.press(screen.getByLabelText(digit));
  await press("pin-submit");
}

async function pickDueDate(date) {
  androidCalendar.open.mockResolvedValue({ action: "dateSetAction", timestamp: date.getTime() });
  await press("order-due");
  if (Platform.OS === "android") return;
  await fireEvent(await find("calendar"), "valueChange", {}, date);
  await fireEvent.press(screen.getByLabelText("Done"));
}

test("an order is typed behind the gate, outlasts the app switcher, a lock and a full disk, and is saved", async () => {
  const listeners = new Set();
  AppState.addEventListener.mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const become = (state) =>
    act(async () => {
      AppState.currentState = state;
      for (const listener of listeners) listener(state);
    });
  await freshPhone();
  await render(
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Orders" component={OrdersScreen} />
        <Stack.Screen name="Order" component={OrderScreen} />
      </Stack.Navigator>
      <MessageHost />
    </NavigationContainer>,
  );
  await keyIn("1234");
  await keyIn("1234");
  await screen.findByText("No orders yet", {}, PATIENT);
  expect(
    Platform.OS === "ios" ? enableAppSwitcherProtectionAsync : preventScreenCaptureAsync,
  ).toHaveBeenCalled();

  await press("order-new");
  await press("line-add-hat");
  await type("line-quantity", "12");
  await type("line-price", "8,50");
  await type("order-phone", "(312) 555-0100 ext. 4");
  await pickDueDate(new Date(2031, 1, 21, 23, 30));
  await press("order-save");
  await screen.findByText("Enter the customer's name", {}, PATIENT);
  await type("order-customer", "Peña Roofing");
  Linking.openURL.mockResolvedValue(true);
  await fireEvent.press(screen.getByLabelText("Call the customer"));
  expect(Linking.openURL).toHaveBeenLastCalledWith("tel:3125550100");

  await become("inactive");
  await find("privacy-cover");
  await become("active");
  await act(async () => lockNow());
  expect(screen.queryByDisplayValue("Peña Roofing", { includeHiddenElements: true })).toBeNull();
  await keyIn("1234");
  expect(await find("order-total")).toHaveTextContent("$102.00");

  device.beforeWrite = () => {
    throw new Error("database or disk is full");
  };
  await press("order-save");
  await screen.findByText(/^Storage is full/, {}, PATIENT);
  device.beforeWrite = null;
  await press("order-save");
  await waitFor(() => expect(screen.getByTestId("order-save")).toHaveTextContent("Saved"), PATIENT);
  expect((await wholeShop()).orders).toMatchObject([
    {
      number: 1001,
      customerName: "Peña Roofing",
      dueDate: "2031-02-21",
      lines: [{ quantity: 12, unitPriceCents: 850 }],
    },
  ]);
  await act(async () => lockNow());
}, 300_000);
