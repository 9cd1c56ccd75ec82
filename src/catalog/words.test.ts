import { findHat } from "./hats";
import { searchColorways, searchHats } from "./search";

const first = (query, filters?) => {
  const [{ hat, colorway }] = searchHats(query, filters);
  return `${hat.model} ${colorway.name}`;
};

test.each([
  ["richardson112", /^112 /],
  ["  RICHARDSON   １１２ hat", /^112 /],
  ["richardson heather gray", /^112 Heather Grey/],
  ["112 black white", /^112 Black\/White$/],
  ["112 white/black", /^112 White\/Black/],
  ["112 navy", /^112 Navy$/],
  ["112 lodn", /^112 Loden$/],
  ["ricahrdson 256", /^256 /],
  ["port authority 402", /^C402 /],
])("%s is understood", (query, expected) => expect(first(query)).toMatch(expected));

test("every word must be true of one colorway", () => {
  expect(searchHats("112 coffee neon")).toEqual([]);
  expect(searchHats("113113")).toEqual([]);
  expect(searchHats("帽子")).toEqual([]);
});

test("a construction can be named in words", () => {
  const constructions = (query) => new Set(searchHats(query).map(({ hat }) => hat.construction));
  expect(constructions("five panel trucker")).toContain("trucker-5");
  expect(constructions("five panel trucker")).not.toContain("dad");
  expect(constructions("flat brim")).toContain("fitted-flat");
});

test("a model's colorways are found by name or by family", () => {
  const names = (query) => searchColorways(findHat("richardson-112"), query).map(({ name }) => name);
  expect(names("green")).toEqual(expect.arrayContaining(["Dark Green", "Kelly"]));
  expect(names("green")).not.toContain("Black");
  expect(names("black gold")[0]).toBe("Black/Gold");
});
