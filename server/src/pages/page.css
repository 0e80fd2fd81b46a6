:root {
  color-scheme: light dark;
  --page: #f9fafb;
  --card: #fff;
  --border: #e5e7eb;
  --outline: #6b7280;
  --text: #111827;
  --secondary: #4b5563;
  --accent: #047857;
  --on-accent: #fff;
  --warning: #b45309;
  --danger: #b91c1c;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #0f172a;
    --card: #1e293b;
    --border: #334155;
    --outline: #94a3b8;
    --text: #f8fafc;
    --secondary: #cbd5e1;
    --accent: #10b981;
    --on-accent: #0f172a;
    --warning: #f59e0b;
    --danger: #f87171;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--page);
  color: var(--text);
  font:
    500 16px/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main,
.card,
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}
main {
  max-width: 560px;
  margin: auto;
  padding: 24px 16px 48px;
}
h1 {
  font-size: 30px;
  line-height: 1.15;
  font-weight: 800;
}
h2 {
  font-size: 18px;
  font-weight: 800;
}
a {
  color: var(--accent);
  font-weight: 700;
}
.brand {
  color: var(--accent);
  font-weight: 800;
  letter-spacing: 0.12em;
  text-transform: uppercase;
  font-size: 13px;
}
.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}
.row {
  display: flex;
  gap: 8px;
}
.row > * {
  flex: 1;
}
.secondary {
  color: var(--secondary);
}
.warning {
  color: var(--warning);
  font-weight: 700;
}
.danger {
  color: var(--danger);
  font-weight: 700;
}
.button,
input {
  min-height: 48px;
  padding: 11px 12px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--card);
  color: var(--text);
  font: inherit;
}
.button {
  display: block;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button.primary {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}
.button:active {
  opacity: 0.7;
}
