const POLL_INTERVAL_MS = 2000;

let renderedStateJson = "";

function showResult(message, isError) {
  const output = document.getElementById("result");
  output.textContent = message;
  output.classList.toggle("error", isError);
}

function showError(error) {
  showResult(error.message, true);
}

async function sendAction(method, path, body) {
  const response = await fetch(`/admin${path}`, {
    method,
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error((await response.json()).error);
  showResult(`${method} /admin${path}: ${response.status}`, false);
  await refreshState();
}

/** The form's non-empty fields, with number inputs as numbers. */
function readFields(form) {
  return Object.fromEntries(
    [...form.elements]
      .filter(({ name, value }) => name && value)
      .map(({ name, type, value }) => [
        name,
        type === "number" ? Number(value) : value,
      ]),
  );
}

function handleSubmit(formId, submitFields) {
  const form = document.getElementById(formId);
  form.addEventListener("submit", async (event) => {
    event.preventDefault();
    try {
      await submitFields(readFields(form));
    } catch (error) {
      showError(error);
    }
  });
}

/** `actions` maps each button's label to its async click handler. */
function createRow(text, actions = {}) {
  const label = document.createElement("span");
  label.dir = "auto";
  label.textContent = text;
  const buttons = Object.entries(actions).map(([name, runAction]) => {
    const button = document.createElement("button");
    button.textContent = name;
    button.addEventListener("click", () => runAction().catch(showError));
    return button;
  });
  const row = document.createElement("li");
  row.append(label, ...buttons);
  return row;
}

function renderRows(listId, rows) {
  document.getElementById(listId).replaceChildren(...rows);
}

function renderSwitches({ faults, isSpecOnly, bandwidthLimit }) {
  renderRows("faults", [
    ...faults.map(({ call, fault }) =>
      createRow(`${call}: ${JSON.stringify(fault)}`),
    ),
    createRow(`Active faults: ${faults.length}`, {
      "Clear faults": () => sendAction("DELETE", "/faults"),
    }),
  ]);
  const bandwidthText = bandwidthLimit
    ? `${bandwidthLimit.bitsPerSecond} bit/s, ${bandwidthLimit.latencyMs} ms`
    : "unlimited";
  renderRows("switches", [
    createRow(`Bandwidth: ${bandwidthText}`, {
      "Remove limit": () => sendAction("DELETE", "/bandwidth-limit"),
    }),
    createRow(`Spec-only mode: ${isSpecOnly ? "on" : "off"}`, {
      [isSpecOnly ? "Turn off" : "Turn on"]: () =>
        sendAction("PUT", "/spec-only", { isSpecOnly: !isSpecOnly }),
    }),
  ]);
}

function renderContent({ articles, breakingItems, verifyRequests }) {
  renderRows(
    "articles",
    articles.map(({ id, title }) =>
      createRow(title, {
        Breaking: () => sendAction("POST", "/breaking", { articleId: id }),
        Withdraw: () =>
          sendAction("DELETE", `/articles/${encodeURIComponent(id)}`),
      }),
    ),
  );
  renderRows(
    "breaking-items",
    breakingItems.map(({ articleId, title }) =>
      createRow(title, {
        Withdraw: () =>
          sendAction("DELETE", `/breaking/${encodeURIComponent(articleId)}`),
      }),
    ),
  );
  renderRows(
    "verify-requests",
    verifyRequests.map(({ serverRef, status, body }) =>
      createRow(`${serverRef} (${status}): ${body.claimText}`, {
        Select: async () => {
          document.querySelector("[name=serverRef]").value = serverRef;
        },
      }),
    ),
  );
}

function renderPushControls({ pushPermission, pushTokens }) {
  const isGranted = pushPermission === "granted";
  renderRows("push-controls", [
    createRow(`The permission prompt answers: ${pushPermission}`, {
      [isGranted ? "Deny" : "Grant"]: () =>
        sendAction("PUT", "/push/permission", {
          permission: isGranted ? "denied" : "granted",
        }),
    }),
    createRow("Emit a payload twice for a duplicate.", {
      "Emit invalid": () => sendAction("POST", "/push", { type: "promotion" }),
    }),
    createRow(`Registered tokens: ${pushTokens.length}`),
  ]);
}

function renderOptions({ options }) {
  for (const select of document.querySelectorAll("[data-options]")) {
    for (const value of options[select.dataset.options]) {
      const option = document.createElement("option");
      option.textContent = value;
      select.append(option);
    }
  }
}

async function refreshState() {
  const stateJson = await (await fetch("/admin/state")).text();
  // Rendering an unchanged state would move the keyboard focus.
  if (stateJson === renderedStateJson) return;

  const state = JSON.parse(stateJson);
  if (!renderedStateJson) renderOptions(state);
  renderedStateJson = stateJson;
  renderSwitches(state);
  renderContent(state);
  renderPushControls(state);
}

handleSubmit("fault", ({ call, ...fault }) =>
  sendAction("POST", "/faults", { call, fault }),
);
handleSubmit("bandwidth-limit", (fields) =>
  sendAction("PUT", "/bandwidth-limit", fields),
);
handleSubmit("article", (fields) => sendAction("POST", "/articles", fields));
handleSubmit("push", ({ payload }) =>
  sendAction("POST", "/push", JSON.parse(payload)),
);
handleSubmit("verify-status", ({ serverRef, ...fields }) =>
  sendAction("PUT", `/verify/${encodeURIComponent(serverRef.trim())}`, fields),
);

refreshState().catch(showError);
setInterval(() => refreshState().catch(showError), POLL_INTERVAL_MS);
