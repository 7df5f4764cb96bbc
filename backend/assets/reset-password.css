* {
  box-sizing: border-box;
  margin: 0;
  font: inherit;
}
body {
  display: grid;
  place-items: center;
  min-height: 100dvh;
  padding: 16px;
  background: #ffd700;
  color: #0f172a;
  font:
    16px/1.4 system-ui,
    sans-serif;
}
main,
form {
  display: grid;
  gap: 12px;
}
main {
  width: min(100%, 420px);
  padding: 24px;
  border-radius: 32px;
  background: #fff;
}
header,
label {
  color: #475569;
  font-size: 12px;
  font-weight: 900;
  letter-spacing: 1.5px;
  text-transform: uppercase;
}
h1 {
  font-size: 26px;
  font-style: italic;
  font-weight: 900;
  line-height: 1.15;
}
input,
button {
  width: 100%;
  min-height: 56px;
  padding: 0 16px;
  border: 1.5px solid #64748b;
  border-radius: 20px;
}
button {
  border: 0;
  background: #0f172a;
  color: #ffd700;
  font-weight: 900;
  cursor: pointer;
}
[role='alert'] {
  color: #b91c1c;
}
