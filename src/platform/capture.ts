import type { CaptureView } from "./capture.types";
import { captureViewShot } from "./viewShot";

export const captureView: CaptureView = (view) => captureViewShot(view);
