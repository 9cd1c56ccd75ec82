import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import sharp from "sharp";

import * as thumbnails from "@/components/drawnImages";
import { tempFiles } from "@/platform/tempFiles";
import * as baker from "@/render/patch/bakePatch";
import { FULL_DETAIL, QUICK_DETAIL } from "@/render/scene/loadScene";
import { editorMockup, editorSession } from "@/store/editorSession";

import { plainFunctions } from "../../jest/worklets";
import { App } from "./App";

const PATIENT = { timeout: 90_000, interval: 250 };
const press = async (id) => fireEvent.press((await screen.findAllByTestId(id, {}, PATIENT))[0]);
const settled = () =>
  waitFor(() => expect(screen.getByTestId("editor-canvas").props["aria-busy"]).toBe(false), PATIENT);

// Shaders run on the CPU here, so the pictures are small and the pickers' thumbnails stay in their queue.
jest.spyOn(thumbnails, "requestDrawn").mockReturnValue(() => {});
Object.assign(FULL_DETAIL, { sizePx: 96, pxPerIn: 16 });
Object.assign(QUICK_DETAIL, { sizePx: 96, pxPerIn: 16 });

test("a hat is picked, decorated, dragged, saved, reopened and exported", async () => {
  await render(<App />);
  await press("tour-skip");
  await fireEvent.changeText(screen.getByTestId("hat-search"), "112");
  await press("hat-card");

  const logo = await sharp(
    Buffer.from(
      '<svg xmlns="http://www.w3.org/2000/svg" width="48" height="48"><path d="M8 8h32v32H8z"/></svg>',
    ),
  )
    .png()
    .toBuffer();
  getDocumentAsync.mockResolvedValueOnce({
    assets: [{ uri: await tempFiles.write("logo.png", logo) }],
  });
  await press("panel-logo");
  await press("logo-upload");
  await waitFor(() => expect(editorMockup().patch.logo).not.toBeNull(), PATIENT);
  await press("panel-text");
  await fireEvent.changeText(screen.getByTestId("text-content"), "RIDGE");
  await waitFor(() => expect(editorMockup().patch.texts[0]?.content).toBe("RIDGE"), PATIENT);
  await press("panel-hat");
  await fireEvent(screen.getByTestId("editor-canvas"), "layout", {
    nativeEvent: { layout: { width: 400, height: 400 } },
  });
  await settled();

  const { config } = getByGestureTestId("editor-canvas-touch");
  const callbacks = [config.onTouchesDown, config.onTouchesMove, config.onTouchesUp, config.onFinalize];
  expect(callbacks.every((callback) => callback.__workletHash)).toBe(true);
  // All that a gesture may leave the UI thread for: the haptic tick and its one report, both through scheduleOnRN.
  const outside = new Set(callbacks.flatMap((callback) => plainFunctions(callback)));
  expect([...outside].filter((name) => !/^(scheduleOnRN|tick|finish|\d+)$/.test(name))).toEqual([]);

  const bakes = jest.spyOn(baker, "bakePatch");
  const before = editorSession();
  const at = (x) => ({ allTouches: [{ id: 0, x, y: 200 }], changedTouches: [] });
  await act(async () => {
    config.onTouchesDown(at(200));
    for (const x of [220, 300, 900]) config.onTouchesMove(at(x));
  });
  expect(editorSession()).toBe(before);
  expect(bakes).not.toHaveBeenCalled();
  await act(async () => config.onFinalize({}));
  await waitFor(() => expect(editorMockup().placements.front?.x).toBeGreaterThan(0.2), PATIENT);
  expect(editorMockup().placements.front.x).toBeLessThan(3);

  await press("save");
  await waitFor(() => expect(editorMockup().version).toBe(1), PATIENT);
  const saved = editorMockup();
  await press("back");
  await press("tab-saved");
  await press("saved-row");
  await press("export");
  expect(editorMockup()).not.toBe(saved);
  expect(editorMockup()).toEqual(saved);
  await press("export-share");
  await waitFor(() => expect(shareAsync).toHaveBeenCalled(), PATIENT);
  expect(await sharp(await new File(shareAsync.mock.lastCall[0]).bytes()).metadata()).toMatchObject({
    format: "png",
    width: 96,
  });
}, 600_000);
