import { advanceTime, CLAIM_TEXT, setUpService } from "./set-up-service";

const SUBMISSION = { claimText: CLAIM_TEXT, contactPhone: "0912345678" };

it("sends one request for a double submit", async () => {
  const { verify, server } = await setUpService();
  void verify.updateDraft(SUBMISSION);
  await Promise.all([
    verify.submitDraft(SUBMISSION),
    verify.submitDraft(SUBMISSION),
  ]);
  await advanceTime();
  expect(server.postCount).toBe(1);
});

it("keeps the draft and sends nothing when storing fails", async () => {
  const phone = await setUpService();
  phone.keyValueStorage.isFull = true;
  expect(await phone.submit()).toBeNull();
  expect(phone.getDraftText()).toBe(CLAIM_TEXT);
  expect(phone.server.postCount).toBe(0);
});

// Change 1 stores the draft, 2 the request, and 6 is the last of a delivery.
describe.each([2, 3, 4, 5, 6])("a kill after storage change %i", (count) => {
  async function submitAndRelaunch() {
    const phone = await setUpService();
    phone.killAfterStorageChanges(count);
    await phone.submit(SUBMISSION);
    expect(phone.isRunning()).toBe(false);
    await phone.launch();
    return phone;
  }

  it("yields one request on the server and no draft", async () => {
    const phone = await submitAndRelaunch();
    expect(phone.server.listClaims()).toEqual([CLAIM_TEXT]);
    expect(phone.getDraftText()).toBe("");
  });

  it("leaves no contact details in storage", async () => {
    const phone = await submitAndRelaunch();
    expect(phone.keyValueStorage.dump()).not.toContain("0912345678");
  });
});

describe("editing a request that was rejected after a lost response", () => {
  async function editRejectedRequest() {
    const phone = await setUpService();
    phone.server.outcome = "lost-response";
    await phone.submit();
    phone.server.outcome = { status: 422 };
    await advanceTime(5000);
    await phone.verify.editRequest(phone.getRequests()[0]);
    phone.server.outcome = "accept";
    await phone.launch();
    return phone;
  }

  it("reuses the key when the text is unchanged", async () => {
    const phone = await editRejectedRequest();
    await phone.verify.submitDraft({ claimText: phone.getDraftText() });
    await advanceTime();
    expect(phone.getStatuses()).toEqual(["submitted"]);
    expect(phone.server.listClaims()).toEqual([CLAIM_TEXT]);
  });

  it("delivers changed text under a new key", async () => {
    const phone = await editRejectedRequest();
    await phone.submit({ claimText: "نص الخبر بعد التعديل" });
    expect(phone.server.listClaims()).toContain("نص الخبر بعد التعديل");
  });
});

it("reads no accepted request at launch", async () => {
  const phone = await setUpService();
  await phone.submit();
  const getItem = jest.spyOn(phone.keyValueStorage, "getItem");
  await phone.launch();
  expect(getItem.mock.calls).toEqual([["verify-draft"]]);
});

it("loses only the request whose record is corrupt", async () => {
  const phone = await setUpService({ isOnline: false });
  const corruptId = await phone.submit({ claimText: "خبر سيتلف سجله" });
  await phone.submit();
  phone.keyValueStorage.values.set(`verify-unsent/${corruptId}`, "{");
  await phone.launch();
  await phone.setDeviceStatus({ isOnline: true });
  expect(phone.server.listClaims()).toEqual([CLAIM_TEXT]);
});
