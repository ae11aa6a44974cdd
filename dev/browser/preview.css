body.phone-frame {
  display: flex;
  gap: 24px;
  padding: 24px;
  background: #dfe2ea;
}

.phone-frame > iframe {
  flex: none;
  box-sizing: content-box;
  width: 390px;
  max-height: 844px;
  border: 8px solid #282c3f;
  border-radius: 32px;
}

.phone-frame > .simulator {
  flex: 1;
  overflow-y: auto;
}

.simulator {
  color: #282c3f;
  font:
    13px/1.4 Roboto,
    sans-serif;
}

.simulator-panel {
  columns: 280px;
  column-gap: 12px;
}

.simulator section {
  display: grid;
  gap: 8px;
  margin-bottom: 12px;
  padding: 14px;
  border-radius: 12px;
  background: #ffffff;
  break-inside: avoid;
  overflow-wrap: anywhere;
}

.simulator h2 {
  font-size: 15px;
  font-weight: 700;
}

.simulator p {
  color: #656979;
}

.simulator .figure {
  color: #282c3f;
  font-size: 20px;
  font-weight: 700;
}

.simulator label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.simulator .entry {
  display: grid;
  gap: 4px;
  justify-items: start;
  padding-top: 8px;
  border-top: 1px solid #e6e6e6;
}

.simulator .buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.simulator button,
.simulator select {
  padding: 6px 10px;
  border-radius: 8px;
  background: #ededef;
}

.simulator button:active {
  background: #fc8019;
}

.simulator-overlay > .simulator-panel {
  position: fixed;
  inset: 0;
  z-index: 10000;
  padding: 12px 28px 12px 12px;
  overflow-y: auto;
  columns: auto;
  background: #dfe2ea;
}

.simulator .simulator-toggle {
  position: fixed;
  top: 45%;
  right: 0;
  z-index: 10001;
  padding: 10px 0;
  border-radius: 6px 0 0 6px;
  background: #282c3f;
  color: #ffffff;
  writing-mode: vertical-rl;
}

/* Form controls, drawn as on a phone. The field around a text box shows its focus. */
input,
textarea {
  outline: none;
}

select {
  font-family: Roboto, sans-serif !important;
}

div:has(+ input[role='switch']) {
  background-color: #ffffff !important;
}
