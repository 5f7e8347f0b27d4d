import { act, fireEvent, screen, within } from "@testing-library/react-native";

export const LEAD_TITLE = /^افتتاح جسر جديد/;

// With an empty transform cache, a file's first launch also compiles the app.
const LAUNCH_TIMEOUT_MS = 90_000;

/** Waits for the tab bar, which a sheet may hide from screen readers. */
export async function waitForLaunch() {
  await screen.findByLabelText(
    "الرئيسية",
    { includeHiddenElements: true },
    { timeout: LAUNCH_TIMEOUT_MS },
  );
}

/** Waits for the control with this role and label, then taps it. */
export async function tap(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

/** Like tap, and several times faster, for tests that run in large tables. */
export async function tapLabel(label) {
  await screen.findByLabelText(label);
  // A response may have replaced the element since findByLabelText returned it.
  await act(async () => fireEvent.press(screen.getByLabelText(label)));
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Taps a headline and waits for the article's body. */
export async function openArticle(title) {
  await tap("link", title);
  await screen.findByText(/قراءة في/);
}

/** Waits for the visible list, and returns the headlines that it has mounted. */
export async function findListedTitles(testId = "paged-list") {
  const list = await screen.findByTestId(testId);
  const links = await within(list).findAllByRole("link");
  // A row's name is its headline, «؛», and its section, region and time.
  return links.map((link) =>
    (link.props.accessibilityLabel ?? link.props["aria-label"]).replace(
      /؛ [^؛]*$/,
      "",
    ),
  );
}

export function pullToRefresh() {
  const scrollView = screen.root
    .findAll(
      (node) => typeof node.type === "string" && node.props.refreshControl,
    )
    .pop();
  return act(async () => scrollView.props.refreshControl.props.onRefresh());
}

export function getListCells(testId = "paged-list") {
  return screen
    .UNSAFE_getAllByProps({ testID: testId })
    .findLast((node) => node.props.data).props.data;
}

/** The ids of all the rows that a list has loaded, mounted or not. */
export function getListedIds(testId = "paged-list") {
  // A cell of Home holds no article, one or two.
  return getListCells(testId)
    .flatMap((cell) => cell.articles ?? cell)
    .map(({ id }) => id);
}

const VIEWPORT = { width: 390, height: 844 };

export function scrollTo(
  testId,
  offset,
  contentHeight = offset + VIEWPORT.height,
) {
  return act(async () =>
    fireEvent.scroll(screen.getByTestId(testId), {
      nativeEvent: {
        contentOffset: { x: 0, y: offset },
        contentSize: { width: VIEWPORT.width, height: contentHeight },
        layoutMeasurement: VIEWPORT,
      },
    }),
  );
}

/** Scrolls a list of 100-high rows to its end. */
export function scrollToListEnd(testId = "paged-list") {
  const rowCount = getListCells(testId).length;
  return scrollTo(testId, rowCount * 100 - VIEWPORT.height, rowCount * 100);
}
