import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { PixelRatio, StyleSheet } from "react-native";

import * as pictures from "@/render/pictures";
import { openEditor } from "@/store/editorSession";
import { updateSettings } from "@/store/settings";
import { MessageHost } from "@/ui/MessageHost";

import { freshPhone, imageBytes } from "../../../jest/shop";
import NativeViewShot from "../../../node_modules/react-native-view-shot/src/specs/NativeRNViewShot";
import { sampleMockup } from "../../../tools/shop/sampleRecords";
import ProofScreen from "./ProofScreen";

// Only the native half of view-shot is replaced, so its own checks of the view and the options run.
jest.mock("../../../node_modules/react-native-view-shot/src/specs/NativeRNViewShot", () => ({
  __esModule: true,
  default: { captureRef: jest.fn() },
}));

const Stack = createNativeStackNavigator();
const HIDDEN = { includeHiddenElements: true };
const PATIENT = { timeout: 20_000 };
const JPEG = imageBytes("the proof");

// The test renderer has no native views to give tags to.
jest
  .spyOn(require("react-native"), "findNodeHandle", "get")
  .mockReturnValue((view) => view?.props.collapsable === false && 7);
const drawHat = jest.spyOn(pictures, "mockupPicture");
jest.spyOn(pictures, "patchPicture").mockResolvedValue(imageBytes("close-up"));

async function showProof() {
  await freshPhone();
  await updateSettings({ shopName: "Peña Hats" });
  openEditor({
    ...sampleMockup(1),
    version: 3,
    lineup: [{ hatModelId: "richardson-112", colorwayId: "navy" }],
  });
  await render(
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="Proof" component={ProofScreen} />
      </Stack.Navigator>
      <MessageHost />
    </NavigationContainer>,
  );
  await fireEvent(screen.getByTestId("proof-room"), "layout", { nativeEvent: { layout: { width: 358 } } });
}

/** Presses Share, and gives the pictures of the card that is laid out for the capture. */
async function startSharing() {
  await waitFor(() => expect(screen.getByTestId("proof-share")).toBeEnabled(), PATIENT);
  await fireEvent.press(screen.getByTestId("proof-share"));
  return screen.getAllByLabelText(/^Richardson 112|^Close-up/, HIDDEN).slice(3);
}

async function display(images) {
  for (const image of images) await fireEvent(image, "display");
  await act(() => new Promise((resolve) => setTimeout(resolve, 50)));
}

beforeEach(() => {
  shareAsync.mockClear();
  NativeViewShot.captureRef.mockReset().mockResolvedValue(Buffer.from(JPEG).toString("base64"));
  drawHat.mockReset().mockImplementation(async ({ colorwayId }) => imageBytes(colorwayId));
});

test("a large, watermarked card is captured once its last picture shows, and reaches the share sheet", async () => {
  const warn = jest.spyOn(console, "warn");
  await showProof();
  const [last, ...others] = await startSharing();
  expect(screen.getAllByTestId("proof-watermark", HIDDEN)).toHaveLength(2);
  const widths = screen
    .getAllByTestId("proof-paper", HIDDEN)
    .map(({ props }) => StyleSheet.flatten(props.style).width);
  expect(widths).toEqual([356, 1600 / PixelRatio.get()]);

  await display([...others, ...others]);
  expect(NativeViewShot.captureRef).not.toHaveBeenCalled();
  await display([last]);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled(), PATIENT);

  expect(NativeViewShot.captureRef.mock.calls).toEqual([
    [7, expect.objectContaining({ format: "jpg", result: "base64", useRenderInContext: true })],
  ]);
  expect(warn).not.toHaveBeenCalledWith(expect.stringContaining("view-shot"));
  const [uri, options] = shareAsync.mock.lastCall;
  expect(options).toMatchObject({
    mimeType: process.env.EXPO_OS === "ios" ? undefined : "image/jpeg",
    dialogTitle: expect.stringMatching(/Crew-hat-1-proof-v3\.jpg$/),
  });
  expect(Buffer.from(await new File(uri).bytes())).toEqual(Buffer.from(JPEG));
  expect(screen.getAllByTestId("proof-paper", HIDDEN)).toHaveLength(1);
});

test("a picture or a capture that fails says why, shares nothing, and can be tried again", async () => {
  drawHat.mockRejectedValueOnce(new Error("Out of memory."));
  await showProof();
  await screen.findByText("The proof could not be drawn. Out of memory.", {}, PATIENT);
  expect(screen.getByTestId("proof-share")).toBeDisabled();
  await fireEvent.press(screen.getByLabelText("Try again"));

  NativeViewShot.captureRef.mockRejectedValueOnce(new Error("Failed to capture view snapshot"));
  await display(await startSharing());
  await screen.findByText("Failed to capture view snapshot", {}, PATIENT);
  expect(shareAsync).not.toHaveBeenCalled();

  await fireEvent(screen.getByTestId("proof-watermark-toggle"), "valueChange", false);
  const images = await startSharing();
  expect(screen.queryAllByTestId("proof-watermark", HIDDEN)).toEqual([]);
  await display(images);
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1), PATIENT);
});
