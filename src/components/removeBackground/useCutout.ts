import { useEffect, useRef, useState } from "react";

import type { CutoutSettings } from "@/model/cutout";
import type { PickedImage } from "@/platform/picker.types";
import { type Cutout, type CutoutPreview, openCutout } from "@/render/logo/removeBackground";

/** A file this large is a photo, which is much quicker to hand over as a JPEG. */
const PHOTO_BYTES = 1_000_000;

async function open(file: PickedImage): Promise<Cutout> {
  const opening = (await file.read())[0];
  const isPhoto = file.sizeBytes > PHOTO_BYTES && (opening === 0xff || opening === 0);
  // The device decodes it off the JavaScript thread, HEIC included, and turns it upright.
  return openCutout(async (longestPx) => (await file.convert(isPhoto ? "jpg" : "png", longestPx)).bytes);
}

/** Holds the picked file open for as long as the component is mounted. Null while it opens. */
export function useCutout(file: PickedImage): Cutout | Error | null {
  const [cutout, setCutout] = useState<Cutout | Error | null>(null);
  useEffect(() => {
    const opening = open(file);
    opening.then(setCutout, setCutout);
    return () => {
      opening.then(
        (opened) => opened.close(),
        () => undefined,
      );
    };
  }, [file]);
  return cutout;
}

/** The newest result. While one is being drawn, settings that come and go are skipped, so a slider never queues work. */
export function usePreview(
  cutout: Cutout,
  settings: CutoutSettings,
  onError: (error: unknown) => void,
): { preview?: CutoutPreview; current: boolean } {
  const [shown, setShown] = useState<{ preview?: CutoutPreview; settings?: CutoutSettings }>({});
  const drawing = useRef(false);
  useEffect(() => {
    if (drawing.current || shown.settings === settings) return;
    drawing.current = true;
    const show = (preview?: CutoutPreview): void => {
      drawing.current = false;
      setShown({ preview, settings });
    };
    cutout.preview(settings).then(show, (error: unknown) => {
      onError(error);
      show(shown.preview);
    });
  }, [cutout, settings, shown, onError]);
  return { preview: shown.preview, current: shown.settings === settings };
}
