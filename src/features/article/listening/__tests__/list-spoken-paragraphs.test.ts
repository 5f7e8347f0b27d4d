import { readBody } from "../../body/read-body";
import { listSpokenParagraphs } from "../list-spoken-paragraphs";

function listSpokenTexts(bodyHtml) {
  const { segments } = readBody(
    { bodyHtml, canonicalUrl: "https://news.example/a" },
    "https://news.example",
  );
  return listSpokenParagraphs("عنوان", segments).map(({ text }) => text);
}

// prettier-ignore
test.each([
  ["opens with the headline", "<p>أ</p><p>ب</p>", ["عنوان.\nأ", "ب"]],
  ["skips media without a caption", '<img src="/a.jpg"><hr><p>أ</p>', ["عنوان.\nأ"]],
  ["omits a URL", "<p>انظر https://news.example/b</p>", ["عنوان.\nانظر"]],
  ["omits bullets", "<ul><li>أ<li>ب</ul>", ["عنوان.\nأ\nب"]],
  ["separates cells with a comma", "<table><tr><td>أ<td>1</table>", ["عنوان.\nأ، 1"]],
])("%s", (_title, bodyHtml, expectedTexts) => {
  expect(listSpokenTexts(bodyHtml)).toEqual(expectedTexts);
});
