import { forceRightToLeft } from "../bidi";

it("marks Arabic text that starts with a Latin word as right-to-left", () => {
  expect(forceRightToLeft("Starlink تصل")).toBe("\u200FStarlink تصل");
});

it.each(["تصل Starlink", "USD", "20000.00"])("leaves %s unchanged", (text) => {
  expect(forceRightToLeft(text)).toBe(text);
});
