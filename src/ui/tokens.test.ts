import { palettes } from "./tokens";

const luminance = (hex) =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, channel) => {
    const value = parseInt(hex.slice(1 + channel * 2, 3 + channel * 2), 16) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0.05);

const contrast = (a, b) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));

const inks = ["text", "muted", "accent", "danger", "warning", "success"];
const pairs = [
  ...inks.flatMap((ink) => ["background", "surface", "sunken"].map((ground) => [ink, ground])),
  ...["accent", "danger", "warning", "success"].flatMap((tone) => [
    [tone, `${tone}Wash`],
    ["text", `${tone}Wash`],
  ]),
  ["onAccent", "accent"],
  ["onStage", "stage"],
];

test.each(["light", "dark"])("%s text meets WCAG AA on every ground it is used on", (scheme) => {
  const colors = palettes[scheme];
  expect(pairs.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < 4.5)).toEqual([]);
});
