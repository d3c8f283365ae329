:root {
  color-scheme: light dark;
  --ground: #f5f3ec;
  --surface: #fff;
  --ink: #17211c;
  --muted: #56615a;
  --line: #ddd9cb;
}
@media (prefers-color-scheme: dark) {
  :root {
    --ground: #0c110f;
    --surface: #171f1b;
    --ink: #eff1ea;
    --muted: #a3afa7;
    --line: #2c3832;
  }
}
html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
  font:
    14px/1.4 Inter_400Regular,
    system-ui,
    sans-serif;
  color: var(--ink);
}

/* A phone draws neither a focus ring around a text field nor a permanent scroll bar. */
.phone input,
.phone textarea {
  outline: none;
}
.phone * {
  scrollbar-width: none;
}

/* A multiline field on a phone grows with its text. */
.phone textarea {
  field-sizing: content;
}

.preview {
  position: absolute;
  inset: 0;
  display: flex;
}
.phone {
  position: relative;
  display: flex;
  flex: 1;
  min-width: 0;
  overflow: hidden;
  background: var(--ground);
}
.app {
  display: flex;
  flex: 1;
  min-width: 0;
}

.indicators {
  position: absolute;
  top: 1px;
  left: 0;
  right: 0;
  display: flex;
  gap: 4px;
  justify-content: center;
  pointer-events: none;
}
.indicators span {
  padding: 0 8px;
  border-radius: 9px;
  background: #17211c;
  color: #fff;
  font-size: 11px;
}
.indicators .active {
  background: #ffc247;
  color: #17211c;
}
.toast {
  position: absolute;
  top: 64px;
  left: 50%;
  translate: -50%;
  padding: 12px 20px;
  border-radius: 24px;
  background: #2b332f;
  color: #fff;
  white-space: nowrap;
  pointer-events: none;
}

.backdrop {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  padding: 24px;
  background: #0009;
}
.system-screen {
  box-sizing: border-box;
  width: 100%;
  max-width: 320px;
  max-height: 100%;
  overflow: auto;
  padding: 20px;
  border-radius: 20px;
  background: var(--surface);
  text-align: center;
}
.system-screen h2 {
  margin: 0 0 8px;
  font-size: 17px;
}
.system-screen p {
  margin: 0 0 16px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.actions {
  display: flex;
  gap: 8px;
}
.actions button {
  flex: 1;
  min-height: 48px;
  border: 1px solid var(--line);
  border-radius: 12px;
  background: var(--ground);
  color: var(--ink);
  font: inherit;
  cursor: pointer;
}

.panel {
  position: absolute;
  inset: 0;
  display: none;
  overflow: auto;
  padding: 20px 24px;
  background: var(--surface);
}
.panel.open {
  display: block;
}
.panel h1 {
  margin: 0 0 12px;
  font-size: 18px;
}
.panel h2 {
  margin: 14px 0 4px;
  color: var(--muted);
  font-size: 12px;
  text-transform: uppercase;
}
.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 28px;
}
.panel small {
  display: block;
  margin: -2px 0 2px;
  color: #515b55;
  font-size: 11px;
}
.panel select,
.panel input {
  box-sizing: border-box;
  width: 160px;
  font: inherit;
}
.panel select {
  padding: 3px 6px;
  border: 1px solid var(--line);
  border-radius: 8px;
  background: var(--ground);
  color: var(--ink);
}
.panel input {
  accent-color: #4e8a6f;
}
.panel-toggle {
  position: absolute;
  top: 45%;
  right: 0;
  width: 12px;
  height: 48px;
  padding: 0;
  border: 0;
  border-radius: 6px 0 0 6px;
  background: #8886;
  cursor: pointer;
}

@media (min-width: 820px) {
  .preview {
    align-items: center;
    justify-content: center;
    gap: 40px;
    background: #8d938c;
  }
  .phone {
    flex: none;
    box-sizing: border-box;
    width: 410px;
    height: min(864px, 100% - 24px);
    padding: 28px 0 14px;
    border: 10px solid #101412;
    border-radius: 48px;
  }
  .indicators {
    top: 6px;
  }
  .panel {
    position: static;
    display: block;
    box-sizing: border-box;
    width: 360px;
    max-height: min(864px, 100% - 24px);
    border-radius: 24px;
  }
  .panel-toggle {
    display: none;
  }
}

/* Expo's Fast Refresh badge would cover the first tab. */
.__expo_fast_refresh {
  display: none !important;
}
