import { emailLink, phoneLink } from "./contactLinks";

test.each([
  ["(312) 555-0100 ext. 4", "tel:3125550100"],
  ["\u202a+1\u00a0(312)\u00a0555\u20110100\u202c", "tel:+13125550100"],
  ["+44 (0)20 7946 0958", "tel:+442079460958"],
  ["(+61) 2 5550 0100", "tel:+61255500100"],
  ["(cell) 312.555.0100", "tel:3125550100"],
  ["312-555-0100 (2nd shift)", "tel:3125550100"],
  ["312-555-0100 / 312-555-0101", "tel:3125550100"],
  ["030/23125000", "tel:03023125000"],
  ["ask Ana", null],
])("%j dials %j", (phone, link) => expect(phoneLink(phone)).toBe(link));

test("nothing in an address adds to the message", () => {
  expect(emailLink("a?bcc=b@example.com", "Order 1001")).toBe(
    "mailto:a%3Fbcc%3Db@example.com?subject=Order%201001",
  );
});
