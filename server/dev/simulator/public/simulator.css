:root {
  color-scheme: light dark;
  --background: light-dark(#fff, #242424);
  --surface: light-dark(#f5f5f0, #363636);
  --border: light-dark(#e5e5e0, #454545);
  --text: light-dark(#0a0a0a, #f0f0ec);
  --muted: light-dark(#666660, #ababa6);
  --accent: #efa04e;
}
* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
body {
  display: grid;
  grid-template: auto minmax(0, 1fr) / minmax(0, 1fr) 360px;
  gap: 16px 32px;
  max-width: 1160px;
  height: 100dvh;
  margin: auto;
  padding: 24px;
  background: var(--background);
  color: var(--text);
  font:
    15px/1.4 system-ui,
    sans-serif;
}
header {
  grid-column: 1 / -1;
  display: flex;
  align-items: baseline;
  gap: 12px;
}
h1 span {
  color: var(--accent);
}
h2,
label {
  color: var(--muted);
  font-size: 12px;
  font-weight: 600;
}
header p,
#status,
aside p {
  color: var(--muted);
  font-size: 13px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
#error {
  color: light-dark(#b5341b, #ff9a80);
}
main,
aside,
aside section {
  display: flex;
  flex-direction: column;
  gap: 8px;
}
aside {
  gap: 18px;
  overflow-y: auto;
}
input,
select,
button {
  min-width: 0;
  padding: 8px 14px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--background);
  color: var(--text);
  font:
    14px system-ui,
    sans-serif;
}
button {
  cursor: pointer;
}
button[aria-pressed='true'] {
  background: var(--text);
  color: var(--background);
}
button.primary {
  border-color: var(--accent);
  background: var(--accent);
  color: #0a0a0a;
  font-weight: 600;
}
.pickers,
.chips,
form {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.pickers label {
  display: grid;
  flex: 1;
  gap: 4px;
}
.chips button {
  padding: 5px 12px;
  font-size: 13px;
}
#text {
  flex: 1;
}
#file {
  width: 210px;
  border: 0;
}
#messages {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 6px;
  min-height: 240px;
  padding: 16px;
  overflow-y: auto;
  border: 1px solid var(--border);
  border-radius: 12px;
  list-style: none;
}
#messages li {
  align-self: start;
  max-width: 80%;
  padding: 9px 14px;
  border-radius: 20px;
  background: var(--surface);
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
#messages li.customer {
  align-self: end;
  background: var(--text);
  color: var(--background);
}
@media (width < 800px) {
  body {
    grid-template: none / minmax(0, 1fr);
    height: auto;
  }
}
