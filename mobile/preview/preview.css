.preview {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  align-content: safe center;
  justify-content: center;
  gap: 24px 40px;
  padding: 12px;
  overflow: auto;
  background: var(--outline);
}

.bezel {
  position: relative;
  overflow: hidden;
  border: 8px solid var(--text);
  border-radius: 36px;
}

.screen {
  display: flex;
  flex-direction: column;
  max-width: 100vw;
  max-height: calc(100dvh - 40px);
  overflow: hidden;
  isolation: isolate;
  background: var(--page);
}

.panel,
.prompt {
  color: var(--text);
  font:
    14px/1.5 var(--regular),
    sans-serif;
}

.panel {
  display: grid;
  gap: 12px;
  box-sizing: border-box;
  width: 340px;
  max-width: 100%;
  max-height: calc(100dvh - 24px);
  padding: 20px;
  overflow: auto;
  border-radius: 16px;
  background: var(--card);
}

.prompt {
  position: absolute;
  inset: 0;
  display: grid;
  align-items: end;
  padding: 16px;
  background: var(--scrim);
  text-align: center;
}

.prompt > div {
  padding: 20px;
  border-radius: 20px;
  background: var(--card);
}

:is(.panel, .prompt) :is(h1, h2, strong) {
  margin: 0 0 4px;
  font:
    16px/1.5 var(--bold),
    sans-serif;
}

.panel h1 {
  font-size: 20px;
}

:is(.panel, .prompt) p {
  margin: 4px 0;
  color: var(--secondary);
}

.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 44px;
  cursor: pointer;
}

.panel [type='checkbox'] {
  width: 22px;
  height: 22px;
  accent-color: var(--brandStrong);
}

:is(.panel, .prompt) :is(button, select, [type='text']) {
  box-sizing: border-box;
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--card);
  color: inherit;
  font: inherit;
}

:is(.panel, .prompt) button {
  cursor: pointer;
}

:is(.panel, .prompt) button:active {
  opacity: 0.7;
}

:is(.panel, .prompt) button.main {
  border: 0;
  background: var(--brandStrong);
  color: var(--onSolid);
  font-family: var(--bold), sans-serif;
}

.row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 8px;
}

.row > * {
  flex: 1 1 auto;
}

.row > input {
  flex: 1000 1 0;
  min-width: 0;
}

.demo {
  display: grid;
  gap: 4px;
  padding: 16px;
  border-radius: 12px;
  background: var(--brandTint);
}

.panel .demo p {
  color: var(--brandInk);
}

@media (max-width: 450px) {
  .preview {
    padding: 0 0 12px;
  }

  .bezel {
    border: 0;
    border-radius: 0;
  }
}
