import { render, screen } from "@testing-library/react-native";

import { List } from "./List";
import { Text } from "./Text";

jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ width: 400, height: 800 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 800 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 50 }),
}));

test("a size that arrives for a row that has gone is ignored", async () => {
  const listOf = (data) => <List data={data} renderItem={({ item }) => <Text>{item}</Text>} />;
  await render(listOf(["first", "second", "third"]));
  const { onLayout } = screen.getByText("third").parent.props;
  await screen.rerender(listOf(["first"]));
  expect(() => onLayout({ nativeEvent: { layout: { width: 400, height: 50 } } })).not.toThrow();
});
