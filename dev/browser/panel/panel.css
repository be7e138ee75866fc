.device-panel {
  --accent: #5cb8ff;
  --control-fill: #2a3442;
  --control-border: #465366;
  --muted-text: #a9b5c5;
  width: min(580px, 100vw - 500px);
  max-height: calc(100vh - 32px);
  overflow-y: auto;
  color: #eef2f7;
  color-scheme: dark;
  font: 14px/20px Lato-Regular, sans-serif;
}

.device-panel fieldset {
  min-width: 0;
  margin: 0;
  padding: 4px;
  border: 0;
}

.device-panel header {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-bottom: 4px;
}

.device-panel header div {
  flex: 1;
}

.device-panel h1 {
  margin: 0;
  font: 22px/28px Lato-Black, sans-serif;
}

.device-panel h2 {
  margin: 0 0 4px;
  color: var(--accent);
  font: 14px/20px Lato-Black, sans-serif;
}

.device-panel p {
  margin: 0;
  color: var(--muted-text);
}

.device-panel .columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(270px, 1fr));
  column-gap: 12px;
}

.device-panel section {
  margin-top: 12px;
  padding: 12px 14px;
  border: 1px solid #2d3746;
  border-radius: 14px;
  background: #1b232e;
}

.device-panel .field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 38px;
}

.device-panel .buttons {
  display: flex;
  gap: 6px;
  margin-top: 8px;
}

.device-panel :is(button, select) {
  height: 32px;
  padding: 0 12px;
  border: 1px solid var(--control-border);
  border-radius: 8px;
  background: var(--control-fill);
  color: inherit;
  font: inherit;
  white-space: nowrap;
  cursor: pointer;
}

.device-panel select {
  width: 140px;
  padding: 0 6px;
}

.device-panel .buttons button {
  flex: auto;
  padding: 0 6px;
}

.device-panel button.primary {
  border-color: var(--accent);
  background: var(--accent);
  color: #06213a;
  font-family: Lato-Black, sans-serif;
}

.device-panel :is(button, select):hover {
  filter: brightness(1.15);
}

.device-panel :is(button, select, input):disabled {
  opacity: 0.5;
  cursor: progress;
}

.device-panel :focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.device-panel [role='switch'] {
  width: 38px;
  height: 22px;
  margin: 0;
  border-radius: 11px;
  appearance: none;
  background: radial-gradient(circle, #fff 7.5px, transparent 8.5px) left / 22px no-repeat
    var(--control-border);
  transition: background 0.15s;
  cursor: pointer;
}

.device-panel [role='switch']:checked {
  background-color: #0a84e8;
  background-position: right;
}

.device-panel kbd {
  margin-left: 4px;
  color: var(--muted-text);
  font: inherit;
}

.device-panel .event {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
