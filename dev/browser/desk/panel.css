.panel {
  width: 380px;
  padding: 16px 20px;
  overflow-y: auto;
  border-radius: 16px;
  background: white;
  color: #0f172a;
  font:
    13px/1.4 system-ui,
    sans-serif;
}
.panel header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-bottom: 16px;
}
.panel h1 {
  margin: 0;
  color: #065f46;
  font-size: 18px;
}
.panel h2 {
  margin: 16px 0 8px;
  padding-top: 12px;
  border-top: 1px solid #e2e8f0;
  color: #065f46;
  font-size: 14px;
}
.panel p,
.panel label,
.panel summary,
.panel time {
  color: #475569;
}
.panel p {
  margin: 0 0 8px;
  overflow-wrap: anywhere;
}
.panel [role='alert'] {
  width: 100%;
  color: #b91c1c;
}
.panel button,
.panel input,
.panel select {
  min-height: 34px;
  box-sizing: border-box;
  padding: 0 8px;
  border: 1px solid #7b8a9f;
  border-radius: 8px;
  background: white;
  color: #0f172a;
  font: inherit;
}
.panel button,
.panel summary {
  cursor: pointer;
}
.panel button:hover {
  filter: brightness(0.95);
}
.panel button:disabled {
  opacity: 0.6;
  cursor: progress;
}
.panel .main {
  border-color: #047857;
  background: #047857;
  color: white;
  font-weight: 600;
}
.panel .asking {
  border-color: #b91c1c;
  background: #b91c1c;
  color: white;
}
.panel [type='number'] {
  width: 44px;
  padding-right: 0;
}
.panel .actions {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-top: 6px;
}
.panel .actions > button {
  flex-grow: 1;
}
.panel .switches {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 10px 6px;
}
.panel select {
  width: 100%;
  margin-top: 2px;
  padding: 0 4px;
}
.panel .notification {
  display: grid;
  width: 100%;
  margin: 6px 0;
  padding: 8px 10px;
  border: 0;
  background: #dcfce7;
  text-align: left;
}
.panel details .notification {
  background: #f1f5f9;
}
