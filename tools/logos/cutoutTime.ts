import { WHOLE_PICTURE } from "@/model/crop";
import { planCutout, STUDY_PX, studyPicture } from "@/model/cutout";

// Times the JavaScript part of Remove background. It only sees a small copy, so a photo's size makes no difference.
const [width, height] = [STUDY_PX, (STUDY_PX * 3) / 4];
const data = new Uint8Array(width * height * 4).map((_, at) => {
  const [x, y] = [(at >> 2) % width, Math.floor(at / 4 / width)];
  const radius = Math.hypot(x - width / 2, y - height / 2);
  const paper = 225 - radius / 6 + ((x * 7 + y * 13) % 5);
  return at % 4 === 3 ? 255 : radius < 110 && radius % 20 < 10 ? 40 : paper;
});

async function timed<Result>(
  label: string,
  work: (pause: () => Promise<void>) => Promise<Result>,
): Promise<Result> {
  const start = performance.now();
  let [last, longest] = [start, 0];
  const pause = async (): Promise<void> => {
    longest = Math.max(longest, performance.now() - last);
    last = performance.now();
  };
  const result = await work(pause);
  await pause();
  console.log(
    `${label}: ${Math.round(last - start)} ms, at most ${Math.round(longest)} ms between chances to yield`,
  );
  return result;
}

const settings = { crop: WHOLE_PICTURE, tolerance: null, remove: "everywhere" as const, taps: [] };
void timed("Finding the background", (pause) => studyPicture({ width, height, data }, pause)).then((study) =>
  timed("Each change of tolerance", (pause) => planCutout(study, settings, pause)),
);
