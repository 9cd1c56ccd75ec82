import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { File } from "expo-file-system";
import { launchCameraAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { AppState, Linking } from "react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import NativeShare from "react-native-share";
import sharp from "sharp";

import * as thumbnails from "@/components/drawnImages";
import { images } from "@/platform/images";
import { tempFiles } from "@/platform/tempFiles";
import { FULL_DETAIL, QUICK_DETAIL } from "@/render/scene/loadScene";
import { readDraft } from "@/store/drafts";
import { editMockup, editorMockup } from "@/store/editorSession";

import { plainFunctions } from "../../jest/worklets";
import { App } from "./App";

const PATIENT = { timeout: 90_000, interval: 100 };
const press = async (id) => fireEvent.press((await screen.findAllByTestId(id, {}, PATIENT))[0]);
const retitle = (title) => act(async () => editMockup((mockup) => ({ ...mockup, title })));
const draftTitle = async () => (await readDraft())?.mockup.title;

// Shaders run on the CPU here, so the pictures are small and thumbnails stay in their queue.
jest.spyOn(thumbnails, "requestDrawn").mockReturnValue(() => {});
Object.assign(FULL_DETAIL, { sizePx: 64, pxPerIn: 12 });
Object.assign(QUICK_DETAIL, { sizePx: 64, pxPerIn: 12 });

/** As a phone held upright saves it: sideways, with a tag that says so, and with where it was taken. */
async function cameraFile() {
  const bytes = await sharp({ create: { width: 400, height: 300, channels: 3, background: "#456" } })
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "44/1 3/1 0/1" } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  return new File(await tempFiles.write("camera.jpg", bytes));
}

test("a design is previewed, moved to a camera photo and handed to another app", async () => {
  await render(<App />);
  await press("tour-skip");
  await press("hat-card");

  await press("preview");
  const canvas = await screen.findByTestId("preview-canvas", {}, PATIENT);
  await fireEvent(canvas, "layout", { nativeEvent: { layout: { width: 400, height: 800 } } });
  await waitFor(() => expect(screen.getByTestId("preview-canvas").props["aria-busy"]).toBe(false), PATIENT);
  const { config } = getByGestureTestId("preview-canvas-touch");
  const callbacks = [config.onTouchesDown, config.onTouchesMove, config.onTouchesUp, config.onFinalize];
  // All that a gesture may leave the UI thread for is its three reports to React.
  const outside = new Set(callbacks.flatMap((callback) => plainFunctions(callback)));
  expect([...outside].filter((name) => name !== "scheduleOnRN")).toHaveLength(3);
  const at = (x) => ({ allTouches: [{ id: 0, x, y: 400 }], changedTouches: [] });
  await act(async () => {
    config.onTouchesDown(at(300));
    config.onTouchesMove(at(100));
    config.onFinalize({});
  });
  await waitFor(() => expect(screen.getByTestId("preview-angle-angled")).toBeSelected(), PATIENT);
  await press("preview-close");

  await retitle("Before the background");
  await act(async () => {
    for (const [event, listener] of AppState.addEventListener.mock.calls)
      if (event === "change") listener("background");
  });
  await waitFor(async () => expect(await draftTitle()).toBe("Before the background"));

  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await press("editor-menu");
  await press("menu-camera");
  await screen.findByText("The camera is turned off", {}, PATIENT);
  await fireEvent.press(screen.getByText("Open settings"));
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled(), PATIENT);
  expect(launchCameraAsync).not.toHaveBeenCalled();

  const original = await cameraFile();
  let draftedByThen;
  requestCameraPermissionsAsync.mockImplementationOnce(async () => {
    draftedByThen = await draftTitle();
    return { granted: true };
  });
  launchCameraAsync.mockResolvedValueOnce({ assets: [{ uri: original.uri }] });
  await press("editor-menu");
  await retitle("Okafor wedding");
  await press("menu-camera");
  await waitFor(() => expect(editorMockup().baseType).toBe("photo"), PATIENT);
  expect(draftedByThen).toBe("Okafor wedding");
  expect(editorMockup().photoFit.aspect).toBe(3 / 4);
  expect((await sharp(await images.read(editorMockup().photoUri)).metadata()).exif).toBeUndefined();
  expect(original.exists).toBe(false);

  await press("editor-menu");
  await press("menu-handoff");
  const field = await screen.findByTestId("handoff-prompt", {}, PATIENT);
  const prompt = `${field.props.value} On a workbench.`;
  await fireEvent.changeText(field, prompt);
  await press("handoff-share");
  await waitFor(() => expect(NativeShare.open).toHaveBeenCalled(), PATIENT);
  const [sent] = NativeShare.open.mock.lastCall;
  expect(sent).toMatchObject({ message: prompt, type: "image/png", failOnCancel: false });
  expect(setStringAsync).toHaveBeenLastCalledWith(prompt);
  expect(JSON.stringify(sent)).not.toContain("Okafor");
  const files = sent.urls.map((url) => new File(url));
  expect(files.map(({ name }) => name)).toEqual(["image-1-mockup.png", "image-2-patch.png"]);
  expect(await sharp(await files[0].bytes()).metadata()).toMatchObject({
    format: "png",
    width: 36,
    height: 48,
  });
}, 600_000);
