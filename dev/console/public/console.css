:root {
  color-scheme: light dark;
  --accent: light-dark(#075d59, #7fd8cf);
  --line: light-dark(#dce8e6, #2a3f3e);
  --tint: light-dark(#e3f3f0, #1c3534);
}
body {
  margin: 0;
  font:
    15px/1.5 system-ui,
    sans-serif;
  background: light-dark(#f3f8f7, #0c1817);
  color: light-dark(#14302e, #e6f1ef);
}
header {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 24px;
  align-items: center;
  justify-content: space-between;
  padding: 20px 24px;
  background: #075d59;
  color: white;
}
h1 {
  margin: 0;
  font-size: 20px;
}
h2 {
  margin: 0 0 8px;
  font-size: 16px;
}
nav {
  display: flex;
  gap: 20px;
}
a {
  color: var(--accent);
  font-weight: 600;
}
nav a {
  color: inherit;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(420px, 100%), 1fr));
  gap: 0 20px;
  max-width: 1200px;
  margin: auto;
  padding: 24px;
}
section {
  margin-bottom: 20px;
  padding: 20px;
  border: 1px solid var(--line);
  border-radius: 16px;
  background: light-dark(white, #142423);
  overflow-wrap: anywhere;
}
ul {
  margin: 0;
  padding: 0;
  list-style: none;
}
li {
  padding: 10px 0;
  border-top: 1px solid var(--line);
}
code {
  display: block;
  width: fit-content;
  user-select: all;
}
pre {
  font: inherit;
  white-space: pre-wrap;
}
iframe {
  width: 100%;
  height: 320px;
  border: 0;
  border-radius: 8px;
  background: white;
}
form {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 12px;
}
button,
.badge {
  padding: 8px 14px;
  border: 0;
  border-radius: 999px;
  background: var(--tint);
  color: var(--accent);
  font: inherit;
  font-weight: 600;
}
button,
summary {
  cursor: pointer;
}
.badge {
  padding: 2px 8px;
  font-size: 12px;
}
.time {
  margin: 0;
  font-size: 24px;
  font-weight: 700;
}
.muted {
  display: block;
  margin: 0;
  color: light-dark(#526866, #9fb5b2);
  font-size: 13px;
}
