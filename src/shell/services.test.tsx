import { NavigationContainer } from "@react-navigation/native";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { setConnected } from "expo-network";
import { Appearance } from "react-native";

import QuickStartScreen from "@/screens/help/QuickStartScreen";
import * as outbox from "@/store/outbox";
import { updateSettings } from "@/store/settings";
import { Text } from "@/ui/Text";
import { palettes } from "@/ui/tokens";

import { freshPhone } from "../../jest/shop";
import { Services } from "./Services";
import { Themed } from "./Themed";

beforeEach(freshPhone);

test("the outbox is tried at start, and again when the phone joins a network", async () => {
  const flush = jest.spyOn(outbox, "flushOutbox");
  await render(<Services />);
  setConnected(false);
  expect(flush).toHaveBeenCalledTimes(1);
  setConnected(true);
  expect(flush).toHaveBeenCalledTimes(2);
});

test("Appearance reaches our screens and the system's own controls together", async () => {
  const system = jest.spyOn(Appearance, "setColorScheme");
  await render(
    <Themed>
      <Text>Hats</Text>
    </Themed>,
  );
  await act(() => updateSettings({ appearance: "dark" }));
  expect(screen.getByText("Hats")).toHaveStyle({ color: palettes.dark.text });
  await act(() => updateSettings({ appearance: "system" }));
  expect(screen.getByText("Hats")).toHaveStyle({ color: palettes.light.text });
  expect(system.mock.calls).toEqual([["auto"], ["dark"], ["auto"]]);
});

test("the Quick Start video plays from the app's own file, and can be tried again if it fails", async () => {
  await render(
    <NavigationContainer>
      <QuickStartScreen navigation={{ goBack() {} }} />
    </NavigationContainer>,
  );
  const player = async () => (await screen.findByTestId("quick-start-video")).children[0];
  expect((await player()).props.source).toEqual({ uri: require("@assets/help/quick-start.mp4") });
  await fireEvent(await player(), "load");
  await waitFor(async () => expect((await player()).props.paused).toBe(false));

  await fireEvent(await player(), "error");
  await fireEvent.press(screen.getByRole("button", { name: "Try again" }));
  expect((await player()).props.controls).toBe(true);
});
