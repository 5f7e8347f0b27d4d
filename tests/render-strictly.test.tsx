import { View } from "react-native";

import { renderStrictly } from "./support/render-strictly";

it("fails on text outside <Text> in a later commit", () => {
  const { rerender } = renderStrictly(<View />);

  expect(() => rerender(<View> </View>)).toThrow("outside <Text>");
});
