:root {
  color-scheme: light dark;
  --page: light-dark(#f2f1ec, #141413);
  --card: light-dark(#fff, #252523);
  --rule: light-dark(#d9d6cc, #484743);
  --primary: light-dark(#0b3d8c, #a9c7ff);
  font:
    15px/1.5 system-ui,
    sans-serif;
}
* {
  box-sizing: border-box;
}
body {
  max-width: 1280px;
  margin: auto;
  padding: 0 16px 32px;
  background: var(--page);
}
header {
  position: sticky;
  top: 0;
  display: flex;
  flex-wrap: wrap;
  gap: 0 16px;
  align-items: baseline;
  padding: 16px 0;
  background: var(--page);
}
h1,
h2 {
  margin: 0;
}
h1 {
  color: var(--primary);
  font-size: 22px;
}
h2 {
  font-size: 17px;
}
output.error {
  color: light-dark(#b00f1a, #ffb4ab);
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(360px, 100%), 1fr));
  gap: 12px;
}
section {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 16px;
  border-radius: 16px;
  background: var(--card);
}
form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 10px;
}
label {
  font-size: 13px;
}
.wide,
form button {
  grid-column: 1 / -1;
}
input,
select,
textarea,
button {
  min-height: 44px;
  padding: 6px 12px;
  border: 1px solid var(--rule);
  border-radius: 12px;
  background: var(--card);
  font: inherit;
}
label > * {
  width: 100%;
}
button {
  color: var(--primary);
  cursor: pointer;
}
button:active {
  opacity: 0.6;
}
form button {
  border: 0;
  background: var(--primary);
  color: var(--card);
  font-weight: 600;
}
ul {
  max-height: 260px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
}
ul:empty::before {
  content: "None";
  opacity: 0.7;
}
li {
  display: flex;
  gap: 8px;
  align-items: center;
  padding: 6px 0;
  border-top: 1px solid var(--rule);
  font-size: 13px;
}
li span {
  flex: 1;
  overflow-wrap: anywhere;
}
