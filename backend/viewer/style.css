@import 'leaflet/dist/leaflet.css';

/* The app's own colours: see docs/look.md. */
:root {
  --brand: #ffd700;
  --ink: #0f172a;
  --body: #1e293b;
  --subtle: #475569;
  --faint: #94a3b8;
  --hairline: #f1f5f9;
  --page: #f8fafc;
  --danger: #b91c1c;
  --danger-tint: #fef2f2;
  --success: #15803d;
  --success-tint: #f0fdf4;
  --info: #1d4ed8;
  --shadow: 0 8px 24px #0f172a26;
  --gutter: clamp(16px, 6vw, 24px);
}

*,
::before {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  min-height: 100dvh;
  background: var(--page);
  color: var(--body);
  font:
    500 15px/1.4 -apple-system,
    'Segoe UI',
    Roboto,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  z-index: 2;
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 14px var(--gutter);
  border-radius: 0 0 28px 28px;
  background: var(--brand);
}

h1,
h2,
.brand,
.value,
.label,
.badge,
.button {
  color: var(--ink);
  font-weight: 900;
}
h1 {
  font-size: 24px;
  line-height: 1.2;
}
.brand {
  flex: none;
  font-size: 26px;
  font-style: italic;
}
.value {
  font-size: 17px;
  user-select: all;
}
.label,
.badge {
  color: var(--subtle);
  font-size: 11px;
  letter-spacing: 1.2px;
  text-transform: uppercase;
}
.badge {
  padding: 7px 12px;
  border-radius: 12px;
  background: white;
}
.badge.live {
  background: var(--danger);
  color: white;
}
.hint {
  color: var(--subtle);
  font-size: 13px;
}

.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  padding: 8px 18px;
  border-radius: 18px;
  background: var(--ink);
  color: var(--brand);
  text-align: center;
  text-decoration: none;
}
.button:active {
  opacity: 0.7;
}
.button.danger {
  margin-top: 6px;
  background: var(--danger);
  color: white;
}

.message {
  display: grid;
  gap: 14px;
  justify-items: center;
  max-width: 420px;
  margin: auto;
  padding: var(--gutter) var(--gutter) 80px;
  text-align: center;
}

.disc {
  display: grid;
  place-items: center;
  width: 96px;
  height: 96px;
  border-radius: 50%;
  background: white;
  box-shadow: var(--shadow);
}
/* A map pin. */
.disc::before {
  content: '';
  width: 38px;
  height: 38px;
  margin-top: -8px;
  border: 12px solid var(--faint);
  border-radius: 50% 50% 4px;
  transform: rotate(45deg);
}

.ride {
  display: flex;
  flex: 1;
  flex-direction: column;
  margin-top: -28px;
}
#map {
  z-index: 0;
  flex: 1;
  min-height: 280px;
  background: var(--hairline);
}
.leaflet-top {
  top: 32px;
}
.leaflet-bottom {
  right: 28px;
  bottom: 38px;
}
#map .leaflet-bar {
  display: grid;
  gap: 8px;
  border: 0;
  box-shadow: none;
}
#map .leaflet-bar a {
  width: 48px;
  height: 48px;
  border: 0;
  border-radius: 50%;
  box-shadow: var(--shadow);
  line-height: 48px;
}

.planned {
  stroke: var(--ink);
  stroke-width: 4px;
  stroke-dasharray: 4 10;
}
.casing {
  stroke: white;
  stroke-width: 9px;
}
.trail {
  stroke: var(--info);
  stroke-width: 5px;
}
.rider-marker {
  fill: var(--brand);
  fill-opacity: 1;
  stroke: var(--ink);
  stroke-width: 5px;
}
.fall-marker {
  fill: var(--danger);
  stroke: var(--danger);
}

.sheet {
  z-index: 1;
  display: grid;
  gap: 16px;
  margin-top: -38px;
  padding: var(--gutter);
  border-radius: 38px 38px 0 0;
  background: white;
  box-shadow: var(--shadow);
}
.position {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  padding-top: 16px;
  border-top: 1px solid var(--hairline);
}
.position > * {
  flex: auto;
}
.alert {
  display: grid;
  gap: 4px;
  padding: 16px;
  border-radius: 24px;
  background: var(--danger-tint);
}
.alert h2 {
  color: var(--danger);
  font-size: 20px;
  line-height: 1.2;
}
.cleared {
  background: var(--success-tint);
}
.cleared h2 {
  color: var(--success);
}

@media (min-width: 900px) {
  .sheet {
    position: absolute;
    bottom: 24px;
    left: 24px;
    width: 390px;
    border-radius: 32px;
  }
  .leaflet-bottom {
    right: 0;
    bottom: 0;
  }
}
