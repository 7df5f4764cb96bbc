.workbench {
  display: flex;
  gap: 32px;
  justify-content: center;
  box-sizing: border-box;
  width: 100%;
  height: 100vh;
  padding: 16px 24px;
  background: var(--ink);
  color: var(--line);
  font:
    14px/1.4 system-ui,
    sans-serif;
}
.workbench iframe {
  flex: none;
  box-sizing: content-box;
  align-self: center;
  width: 390px;
  height: min(844px, 100% - 16px);
  border: 8px solid var(--edge);
  border-radius: 36px;
  background: var(--white);
}
.workbench aside {
  flex: 0 1 520px;
  overflow-y: auto;
}
.workbench h1 {
  margin: 8px 0;
  color: var(--brand);
  font-size: 22px;
  font-style: italic;
  font-weight: 900;
}
.workbench section {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
  margin: 10px 0;
  padding: 14px;
  border-radius: 18px;
  background: var(--body);
}
.workbench h2 {
  color: var(--faint);
  font-size: 11px;
  font-weight: 900;
  letter-spacing: 1.5px;
  text-transform: uppercase;
}
.workbench h2,
.workbench section p,
.workbench article {
  flex-basis: 100%;
  overflow-wrap: anywhere;
}
.workbench article {
  padding: 10px;
  border-radius: 12px;
  background: var(--ink);
  white-space: pre-line;
}
.workbench label {
  display: inline-flex;
  gap: 6px;
  align-items: center;
}
.workbench a {
  color: var(--brand);
  text-decoration: underline;
}
.workbench button,
.workbench select,
.workbench input {
  padding: 6px 10px;
  border-radius: 10px;
  background: var(--edge);
  color: var(--white);
  font-weight: 600;
  color-scheme: dark;
}
.workbench button:hover {
  background: var(--brand);
  color: var(--ink);
}
.workbench menu {
  display: flex;
  gap: 6px;
  margin-top: 6px;
}
