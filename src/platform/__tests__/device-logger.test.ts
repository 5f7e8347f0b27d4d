import { createMemoryStorage } from "../../../tests/support/fake-device";
import { createDeviceLogger } from "../device-logger";

it("keeps only the newest 200 lines", async () => {
  const logger = createDeviceLogger(createMemoryStorage());

  for (let index = 0; index < 205; index++) logger.logError("event", { index });

  const lines = await logger.readLines();
  expect(lines).toHaveLength(200);
  expect(lines[0]).toContain('{"index":5}');
});

it("logs again after a write has failed", async () => {
  const storage = createMemoryStorage();
  const logger = createDeviceLogger(storage);
  storage.isFull = true;
  logger.logError("first");
  await logger.readLines();

  storage.isFull = false;
  logger.logError("second");

  expect(await logger.readLines()).toEqual([expect.stringContaining("second")]);
});
