<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Mogran fake API</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="admin.css" />
    <script type="module" src="admin.js"></script>
  </head>
  <body>
    <header>
      <h1>Mogran fake API</h1>
      <output id="result" aria-live="polite">All content is fictional.</output>
    </header>
    <main>
      <section>
        <h2>Faults</h2>
        <form id="fault">
          <label
            >Type
            <select name="type">
              <option>status</option>
              <option>delay</option>
              <option>hang</option>
              <option>refusal</option>
              <option>lost-response</option>
              <option>captive-portal</option>
              <option>truncated-json</option>
              <option>one-malformed</option>
              <option>all-malformed</option>
              <option>empty</option>
              <option>oversized</option>
              <option>repeated-cursor</option>
            </select></label
          >
          <label
            >Call
            <select name="call" data-options="calls">
              <option value="">all calls</option>
            </select></label
          >
          <label
            >Status code (status)
            <input name="status" type="number" value="503"
          /></label>
          <label
            >Retry-After, s (status)
            <input name="retryAfterSeconds" type="number"
          /></label>
          <label
            >Delay, ms (delay) <input name="delayMs" type="number" value="3000"
          /></label>
          <label
            >Request count
            <input name="requestCount" type="number" placeholder="unlimited"
          /></label>
          <button>Set fault</button>
        </form>
        <ul id="faults"></ul>
      </section>
      <section>
        <h2>Server</h2>
        <form id="bandwidth-limit">
          <label
            >Bandwidth, bit/s
            <input name="bitsPerSecond" type="number" value="50000" required
          /></label>
          <label
            >Latency, ms
            <input name="latencyMs" type="number" value="800" required
          /></label>
          <button>Limit bandwidth</button>
        </form>
        <ul id="switches"></ul>
      </section>
      <section>
        <h2>Articles</h2>
        <form id="article">
          <label class="wide"
            >Title
            <input name="title" dir="auto" placeholder="generated when empty"
          /></label>
          <label
            >Section
            <select name="section" data-options="sections"></select
          ></label>
          <label>State code <input name="stateCode" placeholder="KH" /></label>
          <button>Publish article</button>
        </form>
        <ul id="articles"></ul>
      </section>
      <section>
        <h2>Breaking items</h2>
        <ul id="breaking-items"></ul>
        <h2>Push</h2>
        <form id="push">
          <label class="wide"
            >Payload, JSON
            <textarea name="payload" rows="3" required>
{ "type": "breaking", "articleId": "a-1001", "title": "افتتاح جسر ود مدني" }</textarea>
          </label>
          <button>Emit payload</button>
        </form>
        <ul id="push-controls"></ul>
      </section>
      <section>
        <h2>Verify requests</h2>
        <form id="verify-status">
          <label>Reference <input name="serverRef" required /></label>
          <label
            >Status
            <select name="status" data-options="verifyStatuses"></select
          ></label>
          <label class="wide"
            >Verdict note <input name="verdictNote" dir="auto"
          /></label>
          <button>Set status</button>
        </form>
        <ul id="verify-requests"></ul>
      </section>
    </main>
  </body>
</html>
