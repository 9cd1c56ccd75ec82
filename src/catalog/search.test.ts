import { searchHats } from "./search";

test.each([
  ["112", "112"],
  ["richardsen 112", "112"],
  ["yupoong 6606", "6606"],
])("%s finds the %s first", (query, model) => expect(searchHats(query)[0].hat.model).toBe(model));

test("a color in the query or the filter picks the colorway", () => {
  expect(searchHats("richardson heather gray")[0].colorway.name).toMatch(/Heather Grey/);
  expect(
    new Set(searchHats("", { color: "red" }).map(({ colorway }) => colorway.parts.front.family)),
  ).toEqual(new Set(["red"]));
});
