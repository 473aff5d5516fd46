:root {
  color-scheme: light dark;
}
.preview {
  flex: 1;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 56px;
  background: light-dark(#e9e5f4, #0d0b1c);
}
.phone {
  box-sizing: content-box;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid light-dark(#232046, #47427a);
  border-radius: 44px;
  overflow: hidden;
  box-shadow: 0 24px 60px rgb(35 32 70 / 25%);
}
.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}
.panel,
.system-dialog {
  font:
    15px/1.4 system-ui,
    sans-serif;
  color: light-dark(#232046, #f6f3ff);
}
.panel,
.panel section,
.system-dialog {
  display: grid;
  gap: 12px;
}
.panel {
  width: 300px;
}
.panel :is(h1, h2, p),
.system-dialog :is(h2, p) {
  margin: 0;
  overflow-wrap: anywhere;
}
.panel h1 {
  font-size: 22px;
}
.panel h2,
.system-dialog h2 {
  font-size: 16px;
}
.panel section,
.panel .notice {
  padding: 16px;
  border-radius: 16px;
  background: light-dark(#fff, #242145);
}
.panel .notice {
  color: #7a4b00;
  background: #fff0c7;
}
.panel output {
  font:
    600 32px/1 ui-monospace,
    monospace;
  letter-spacing: 6px;
  user-select: all;
}
.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  font-weight: 600;
}
.panel input {
  width: 20px;
  height: 20px;
  accent-color: #5b3df5;
}
.panel select {
  font: inherit;
}
.system-dialog {
  box-sizing: border-box;
  width: 280px;
  padding: 16px;
  border: 0;
  border-radius: 16px;
  text-align: center;
}
.system-dialog::backdrop {
  background: rgb(0 0 0 / 45%);
}
.system-dialog img {
  display: block;
  width: 100%;
  margin-bottom: 8px;
  border-radius: 8px;
}
.system-dialog :is(button, .file-button) {
  position: relative;
  padding: 10px;
  border: 0;
  border-radius: 12px;
  font: inherit;
  font-weight: 600;
  color: inherit;
  background: light-dark(#ece7ff, #312970);
  cursor: pointer;
}
.file-button input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}
