import { createReadingPosition, HEADER_INDEX } from "../reading-position";

const SEGMENT_COUNT = 10;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function setUpPosition() {
  const position = createReadingPosition();
  const scrollTo = jest.fn();
  position.attachScrollView({ scrollTo });

  function layOut(headerHeight, segmentHeight, count = SEGMENT_COUNT) {
    position.recordHeight(HEADER_INDEX, headerHeight);
    for (let index = 0; index < count; index++) {
      position.recordHeight(index, segmentHeight);
    }
    jest.runAllTimers();
  }

  function scroll(y) {
    position.recordScroll(
      { contentOffset: { y }, layoutMeasurement: { height: 500 } },
      SEGMENT_COUNT,
    );
  }

  return { position, scrollTo, layOut, scroll };
}

test("stays at the top of the page when heights change there", () => {
  const { position, scrollTo, layOut } = setUpPosition();
  layOut(400, 200);
  position.hold();

  layOut(500, 400);

  expect(scrollTo).not.toHaveBeenCalled();
});

test("ignores a change of heights after a release", () => {
  const { position, scrollTo, layOut, scroll } = setUpPosition();
  layOut(400, 200);
  scroll(1000);
  position.hold();
  position.release();

  layOut(500, 400);

  expect(scrollTo).not.toHaveBeenCalled();
});

test("keeps following through the scroll events of its own animation", () => {
  const { position, scrollTo, layOut, scroll } = setUpPosition();
  layOut(400, 200);
  position.follow(0, true);
  [100, 200, 272].forEach(scroll);

  position.follow(1, true);

  expect(scrollTo).toHaveBeenLastCalledWith({ y: 472, animated: true });
});

test("stops following once the reader scrolls", () => {
  const { position, scrollTo, layOut, scroll } = setUpPosition();
  layOut(400, 200);
  position.follow(0, true);
  [272, 300].forEach(scroll);

  position.follow(1, true);

  expect(scrollTo).toHaveBeenCalledTimes(1);
});

test("counts the segments that have not mounted in the progress", () => {
  const { position, layOut, scroll } = setUpPosition();
  layOut(400, 200, 5);

  scroll(1000);

  expect(position.progress.getState()).toBe(50);
});
