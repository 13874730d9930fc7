.date-picker {
  width: min(320px, 100vw - 32px);
  box-sizing: border-box;
  padding: 24px 24px 12px;
  border: 0;
  border-radius: 24px;
  color: #0f172a;
  font:
    16px/1.5 NotoSansTamil_600SemiBold,
    system-ui,
    sans-serif;
  pointer-events: auto;
}
.date-picker::backdrop {
  background: #0f172a99;
}
.date-picker input {
  display: block;
  width: 100%;
  min-height: 52px;
  box-sizing: border-box;
  margin: 12px 0;
  padding: 0 12px;
  border: 1px solid #7b8a9f;
  border-radius: 12px;
  font:
    18px system-ui,
    sans-serif;
}
.date-picker footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: end;
  gap: 8px;
}
.date-picker button {
  min-width: 64px;
  min-height: 48px;
  padding: 0 12px;
  border: 0;
  border-radius: 12px;
  background: none;
  color: #047857;
  font: inherit;
  cursor: pointer;
}
.date-picker button:hover {
  background: #dcfce7;
}

.scanner {
  display: flex;
  flex: 1;
  flex-direction: column;
  justify-content: center;
  gap: 8px;
  padding: 16px;
  background: #0f172a;
  color: #f1f5f9;
  font:
    14px system-ui,
    sans-serif;
}
.scanner p {
  margin: 0;
}
.scanner div {
  display: flex;
  gap: 8px;
}
.scanner input {
  width: 100%;
  min-width: 0;
}
.scanner input,
.scanner button,
.scanner ::file-selector-button {
  min-height: 48px;
  box-sizing: border-box;
  border: 0;
  border-radius: 8px;
  font: inherit;
}
.scanner div > *,
.scanner ::file-selector-button {
  padding: 0 14px;
}

.camera {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
