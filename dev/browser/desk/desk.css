.desk,
.phone {
  display: flex;
  flex: 1;
  min-width: 0;
  min-height: 0;
}
.phone {
  position: relative;
  flex-direction: column;
  overflow: clip;
  background: #f8fafc;
}
.wide {
  align-items: center;
  justify-content: center;
  gap: 32px;
  background: #e2e8f0;
}
.wide > * {
  flex: none;
  height: min(780px, 100vh - 40px);
  box-sizing: border-box;
}
/* Containment keeps the app's fixed layers inside the frame. */
.wide .phone {
  width: 360px;
  border-radius: 24px;
  box-shadow:
    0 0 0 8px #0f172a,
    0 16px 48px #0f172a55;
  contain: paint;
}
/* Over the phone, which is left of centre by half the panel and the gap. */
.wide .date-picker {
  translate: -206px;
}

.message {
  margin: auto 24px;
  color: #0f172a;
  font:
    16px/1.5 system-ui,
    sans-serif;
  text-align: center;
}
.message h1 {
  font-size: 20px;
}
.message a {
  display: block;
  padding: 14px;
  border-radius: 12px;
  background: #047857;
  color: white;
  font-weight: 600;
  text-decoration: none;
}
