/* The colours and the court mirror the app's src/theme and its court artwork. */
:root {
  color-scheme: dark;
  --background: #0e1014;
  --surface: #181b22;
  --surface-raised: #242834;
  --border: #2e3342;
  --text: #f5f6f8;
  --text-secondary: #a9b0bf;
  --accent: #ffc526;
  --title-font: 'Barlow Condensed', system-ui, sans-serif;
}

@font-face {
  font-family: 'Barlow Condensed';
  src: url('barlow-condensed.ttf');
  font-weight: 800;
  font-style: italic;
  font-display: swap;
}

* { box-sizing: border-box; margin: 0; }

body {
  max-width: 460px;
  margin: 0 auto;
  padding: 20px 20px 40px;
  background: var(--background);
  color: var(--text);
  font: 15px/1.45 Inter, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 10px;
  margin-bottom: 20px;
  font: italic 800 28px var(--title-font);
  text-transform: uppercase;
}

main { display: grid; gap: 24px; }
article { overflow: hidden; border: 1px solid var(--border); border-radius: 18px; background: var(--surface); }
.content { display: grid; gap: 12px; padding: 20px; }
h1 { font: italic 800 34px/1.1 var(--title-font); }
dl { display: grid; grid-template-columns: auto 1fr; gap: 6px 16px; }
dt, section { color: var(--text-secondary); }
section { display: grid; gap: 8px; text-align: center; }

.label { color: var(--text-secondary); font-size: 12px; font-weight: 600; letter-spacing: 0.8px; text-transform: uppercase; }
.code { color: var(--text); font: italic 800 40px/1.1 var(--title-font); letter-spacing: 4px; user-select: all; }

.notice { padding: 10px 12px; border-radius: 10px; font-weight: 600; }
.success { background: #1d372f; color: #4ade8f; }
.warning { background: #3a2e26; color: #ffa14a; }
.danger { background: #3a252a; color: #ff6b63; }
.neutral { padding: 0; color: var(--text-secondary); font-weight: 400; }

.stores { display: flex; gap: 12px; }
.button {
  display: grid;
  flex: 1;
  place-items: center;
  min-height: 54px;
  border-radius: 14px;
  background: var(--surface-raised);
  color: var(--text);
  font: italic 800 22px var(--title-font);
  letter-spacing: 0.4px;
  text-decoration: none;
  text-transform: uppercase;
}
.button:active { opacity: 0.7; }
.primary { background: var(--accent); color: var(--background); }

.artwork { display: block; width: 100%; height: min(150px, 18vh); background: var(--surround); }
.court { fill: var(--court); stroke: var(--lines); stroke-width: 8; }
.indoor .attack-lines { stroke: var(--lines); stroke-width: 5; }
.net { stroke: #fff; stroke-width: 11; }
.sand { --surround: #e3ae62; --court: #f0c887; --lines: #1560bd; }
.indoor { --surround: #12707f; --court: #f0803c; --lines: #fff; }
.grass { --surround: #27743f; --court: #3c9a54; --lines: #fff; }
