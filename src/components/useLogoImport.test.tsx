import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { launchImageLibraryAsync } from "expo-image-picker";
import sharp from "sharp";

import { images } from "@/platform/images";
import { tempFiles } from "@/platform/tempFiles";
import { Button } from "@/ui/Button";

import { useLogoImport } from "./useLogoImport";

const PATIENT = { timeout: 60_000 };

function Panel({ onLogo }) {
  const { pick, notice } = useLogoImport(onLogo);
  return (
    <>
      <Button label="Upload" onPress={() => pick("gallery")} />
      {notice}
    </>
  );
}

test("a JPEG named .png is refused, and Remove background then turns it into a stored logo", async () => {
  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg" width="48" height="48"><path d="M16 8h16v32H16z"/></svg>';
  const jpeg = await sharp(Buffer.from(svg)).flatten({ background: "white" }).jpeg().toBuffer();
  launchImageLibraryAsync.mockResolvedValueOnce({
    assets: [{ uri: await tempFiles.write("logo.png", jpeg) }],
  });
  const onLogo = jest.fn();
  await render(<Panel onLogo={onLogo} />);

  await fireEvent.press(screen.getByText("Upload"));
  await screen.findByText("Logo must be a transparent PNG", {}, PATIENT);
  expect(onLogo).not.toHaveBeenCalled();
  expect(await images.list()).toEqual([]);

  await fireEvent.press(screen.getByText("Remove background"));
  await fireEvent.press(await screen.findByText("Use this logo", {}, PATIENT));
  await waitFor(() => expect(onLogo).toHaveBeenCalled(), PATIENT);
  const [{ fileUri, visible }] = onLogo.mock.lastCall;
  expect(visible).toEqual({ x: 16, y: 8, width: 16, height: 32 });
  expect(await sharp(await images.read(fileUri)).metadata()).toMatchObject({ format: "png", hasAlpha: true });
  expect(screen.queryByText("Logo must be a transparent PNG")).toBeNull();
});
