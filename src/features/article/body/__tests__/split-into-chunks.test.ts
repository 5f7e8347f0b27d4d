import { splitIntoChunks } from "../split-into-chunks";

const PARAGRAPH = `<p>${"ن".repeat(493)}</p>`;

function buildHtml(paragraphCount) {
  return Array(paragraphCount).fill(PARAGRAPH).join("\n");
}

test.each([10, 100])(
  "puts three 500-character paragraphs of %i in the first chunk",
  (paragraphCount) => {
    expect(splitIntoChunks(buildHtml(paragraphCount))[0]).toBe(
      PARAGRAPH.repeat(3),
    );
  },
);

test("keeps every element", () => {
  expect(splitIntoChunks(buildHtml(100)).join("")).toBe(PARAGRAPH.repeat(100));
});
