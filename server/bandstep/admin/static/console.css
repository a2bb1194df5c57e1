/* Colours and type follow the app's src/constants/theme.ts. */
@font-face {
  font-family: Nunito;
  font-weight: 800;
  font-display: swap;
  src: url(fonts/Nunito-ExtraBold.ttf);
}
@font-face {
  font-family: 'Hanken Grotesk';
  font-weight: 400;
  font-display: swap;
  src: url(fonts/HankenGrotesk-Regular.ttf);
}
@font-face {
  font-family: 'Hanken Grotesk';
  font-weight: 600;
  font-display: swap;
  src: url(fonts/HankenGrotesk-SemiBold.ttf);
}

:root {
  --background: #f9faf5;
  --surface: #fff;
  --border: #e5e7eb;
  --input-border: #cdd1d6;
  --track: #edeee8;
  --text: #171717;
  --muted: #5f6670;
  --on-solid: #fff;
  --selected: #1b4d1e;
  --primary: #2e7d32;
  --primary-tint: #e7f6e9;
  --danger: #b91c1c;
  --danger-tint: #fee2e2;
  --warning: #92400e;
  --warning-tint: #fef7dc;
  --listening: #0e7490;
  --listening-tint: #e2f1f4;
  --reading: #4f46e5;
  --reading-tint: #eae9fc;
  --writing: #b45309;
  --writing-tint: #fcf1e7;
  --speaking: #be185d;
  --speaking-tint: #f9e5ed;
  --hero: linear-gradient(135deg, #2e7d32, #14532d);
  --on-hero: #fff;
  --accent: #facc15;
  --on-accent: #143615;
  --heading-font: Nunito, system-ui, sans-serif;
}
@media screen and (prefers-color-scheme: dark) {
  :root {
    color-scheme: dark;
    --background: #0c0e0d;
    --surface: #161a18;
    --border: #2a2e2c;
    --input-border: #3d4440;
    --track: #252a27;
    --text: #f0f2f1;
    --muted: #9aa39e;
    --on-solid: #0c0e0d;
    --selected: #4ade80;
    --primary: #4ade80;
    --primary-tint: #143615;
    --danger: #fca5a5;
    --danger-tint: #451a1a;
    --warning: #fcd34d;
    --warning-tint: #2e2710;
    --listening: #22d3ee;
    --listening-tint: #173032;
    --reading: #a5b4fc;
    --reading-tint: #272c38;
    --writing: #fbbf24;
    --writing-tint: #322e19;
    --speaking: #f9a8d4;
    --speaking-tint: #342a30;
  }
}

/* A tone colours a badge, tile, notice or bar. */
.tone-primary {
  --tone: var(--primary);
  --tint: var(--primary-tint);
}
.tone-muted {
  --tone: var(--muted);
  --tint: var(--track);
}
.tone-danger {
  --tone: var(--danger);
  --tint: var(--danger-tint);
}
.tone-warning {
  --tone: var(--warning);
  --tint: var(--warning-tint);
}
.tone-listening {
  --tone: var(--listening);
  --tint: var(--listening-tint);
}
.tone-reading {
  --tone: var(--reading);
  --tint: var(--reading-tint);
}
.tone-writing {
  --tone: var(--writing);
  --tint: var(--writing-tint);
}
.tone-speaking {
  --tone: var(--speaking);
  --tint: var(--speaking-tint);
}

/* Elements */
* {
  box-sizing: border-box;
}
body,
h1,
h2,
h3,
p,
ul,
ol,
dl,
dd {
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    15px/22px 'Hanken Grotesk',
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}
h1 {
  font: 800 28px/36px var(--heading-font);
  overflow-wrap: anywhere;
}
h2 {
  font: 800 18px/25px var(--heading-font);
}
strong {
  font-weight: 600;
}
a {
  color: var(--primary);
  font-weight: 600;
  text-underline-offset: 3px;
}
code {
  padding: 2px 6px;
  border-radius: 6px;
  background: var(--track);
  font-size: 13px;
  white-space: nowrap;
}
ul,
ol {
  padding-left: 20px;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: currentColor;
}
.muted {
  color: var(--muted);
}
.caption {
  color: var(--muted);
  font-size: 13px;
  font-weight: 400;
  line-height: 18px;
}
.band {
  font: 800 17px/22px var(--heading-font);
}
.visually-hidden,
.skip-link:not(:focus) {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
.skip-link {
  position: fixed;
  top: 8px;
  left: 8px;
  z-index: 2;
}

/* Layout */
.shell {
  display: grid;
  grid-template-columns: 248px minmax(0, 1fr);
  min-height: 100vh;
}
.sidebar {
  border-right: 1px solid var(--border);
  background: var(--surface);
}
.sidebar-content {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 20px;
  height: 100vh;
  padding: 22px 14px 16px;
  overflow-y: auto;
}
.sidebar nav {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 2px;
}
.sidebar-footer {
  display: grid;
  gap: 2px;
  padding-top: 12px;
  border-top: 1px solid var(--border);
}
.sidebar-footer > p {
  padding: 0 12px 4px;
}
.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 0 8px;
}
.brand strong {
  display: block;
  font: 800 20px/24px var(--heading-font);
}
.nav-link {
  position: relative;
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 12px;
  background: none;
  color: var(--muted);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}
.nav-link:hover {
  background: var(--track);
  color: var(--text);
}
.nav-link[aria-current] {
  background: var(--primary-tint);
  color: var(--primary);
}
.page {
  display: flex;
  flex-direction: column;
  gap: 18px;
  width: 100%;
  max-width: 1200px;
  margin: 0 auto;
  padding: 30px 36px 48px;
}
.page-header,
.card-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px 20px;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 10px;
}
.media {
  display: flex;
  align-items: center;
  gap: 12px;
  min-width: 0;
}
.media a {
  color: var(--text);
  text-decoration: none;
}
.media a:hover {
  color: var(--primary);
  text-decoration: underline;
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}
.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 320px;
  align-items: start;
  gap: 18px;
}
.narrow {
  width: 100%;
  max-width: 680px;
}

/* Cards */
.card {
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}
.padded {
  padding: 22px;
}
.card-header {
  padding: 18px 22px;
}
.list-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 12px 22px;
  border-top: 1px solid var(--border);
}
.list-row > .row {
  flex: none;
  gap: 4px;
}
.hero {
  position: relative;
  display: grid;
  justify-items: start;
  gap: 8px;
  padding: 26px 28px;
  overflow: hidden;
  border-radius: 24px;
  background: var(--hero);
  color: var(--on-hero);
}
.hero h2 {
  font-size: 24px;
  line-height: 32px;
}
.hero .button {
  position: relative;
  margin-top: 10px;
  outline-color: var(--on-hero);
}
.hero-label {
  padding: 3px 12px;
  border-radius: 99px;
  background: rgb(0 0 0 / 26%);
  font-size: 12px;
  font-weight: 600;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}
.watermark {
  position: absolute;
  right: 32px;
  bottom: -16px;
  height: 95%;
  aspect-ratio: 1;
  opacity: 0.12;
  pointer-events: none;
}
.stats {
  display: grid;
  grid-template-columns: repeat(4, minmax(0, 1fr));
  gap: 14px;
}
.stat {
  display: grid;
  align-content: start;
  gap: 4px;
  padding: 18px;
}
.stat-value {
  margin-top: 8px;
  font: 800 32px/38px var(--heading-font);
}
.tile,
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 12px;
  background: var(--tint);
  color: var(--tone);
}
.avatar {
  border-radius: 50%;
  font: 800 14px var(--heading-font);
}
.badge {
  display: inline-block;
  padding: 3px 10px;
  border-radius: 99px;
  background: var(--tint);
  color: var(--tone);
  font-size: 12px;
  font-weight: 600;
  line-height: 18px;
  white-space: nowrap;
}
.notice {
  display: flex;
  gap: 10px;
  padding: 13px 16px;
  border-radius: 14px;
  background: var(--tint);
}
.notice > .icon {
  margin-top: 1px;
  color: var(--tone);
}
.notes {
  flex: 1;
  max-height: 140px;
  overflow-y: auto;
}
.empty {
  display: grid;
  justify-items: center;
  gap: 10px;
  padding: 40px 22px 46px;
  text-align: center;
}
.empty p {
  max-width: 460px;
}
.empty .row {
  justify-content: center;
  margin-top: 8px;
}
.empty progress {
  max-width: 420px;
  height: 12px;
}
.illustration {
  color: var(--tone);
  fill: currentColor;
}
.illustration-ground {
  fill: var(--tint);
}
.illustration-card {
  fill: var(--surface);
  stroke: var(--border);
}
.illustration-lines {
  fill: var(--track);
}
.illustration-dot {
  fill: var(--accent);
}
progress {
  display: block;
  width: 100%;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 99px;
  appearance: none;
  background: var(--track);
}
progress::-webkit-progress-bar {
  background: var(--track);
}
progress::-webkit-progress-value {
  border-radius: 99px;
  background: var(--tone);
}
progress::-moz-progress-bar {
  border-radius: 99px;
  background: var(--tone);
}
.bar {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 6px;
}
.bar progress {
  grid-column: 1 / -1;
}
.change {
  display: grid;
  grid-template-columns: 52px minmax(50px, 1fr);
  align-items: center;
  justify-items: start;
  gap: 8px;
}

/* Buttons and tabs */
.button,
.icon-button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 18px;
  border: 1px solid var(--input-border);
  border-radius: 14px;
  background: var(--surface);
  color: var(--text);
  font: 800 15px/20px var(--heading-font);
  text-decoration: none;
  cursor: pointer;
}
.icon-button {
  width: 44px;
  padding: 0;
  border-color: var(--border);
  border-radius: 50%;
}
.button.primary {
  border-color: transparent;
  background: var(--primary);
  color: var(--on-solid);
}
.button.accent {
  border-color: transparent;
  background: var(--accent);
  color: var(--on-accent);
}
.button.danger {
  color: var(--danger);
}
.button.primary.danger {
  background: var(--danger);
  color: var(--on-solid);
}
:is(.button, .icon-button, .tab):hover {
  box-shadow: inset 0 0 0 99px rgb(128 128 128 / 9%);
}
:is(.button, .icon-button, .tab):active {
  scale: 0.98;
}
:is(.button, .icon-button):disabled {
  opacity: 0.4;
  pointer-events: none;
}
[aria-busy] .button {
  cursor: progress;
}
.tab {
  display: inline-flex;
  align-items: center;
  min-height: 44px;
  padding: 0 18px;
  border: 1px solid var(--border);
  border-radius: 99px;
  background: var(--surface);
  color: var(--text);
  text-decoration: none;
}
.tab[aria-current] {
  border-color: transparent;
  background: var(--selected);
  color: var(--on-solid);
}
dialog {
  width: 460px;
  padding: 26px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--surface);
  color: var(--text);
}
dialog::backdrop {
  background: rgb(0 0 0 / 55%);
}
dialog .row {
  justify-content: end;
}

/* Forms */
input,
select,
textarea {
  width: 100%;
  min-height: 44px;
  padding: 9px 14px;
  border: 1px solid var(--input-border);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}
select {
  padding-right: 36px;
  appearance: none;
  background: var(--surface) url(chevron.svg) no-repeat right 12px center;
  text-overflow: ellipsis;
}
textarea {
  resize: vertical;
}
::placeholder {
  color: var(--muted);
}
[type='checkbox'] {
  flex: none;
  width: 18px;
  height: 18px;
  min-height: 0;
  margin: 0;
  accent-color: var(--primary);
}
[type='file'] {
  padding: 34px 24px;
  border: 2px dashed var(--input-border);
  border-radius: 16px;
  background: var(--background);
  cursor: pointer;
}
::file-selector-button {
  height: 44px;
  margin-right: 16px;
  padding: 0 18px;
  border: 0;
  border-radius: 14px;
  background: var(--primary-tint);
  color: var(--primary);
  font: 800 15px var(--heading-font);
  cursor: pointer;
}
[aria-invalid] {
  border-color: var(--danger);
}
.field {
  display: grid;
  align-content: start;
  gap: 6px;
}
.field label {
  color: var(--muted);
  font-size: 13px;
  font-weight: 600;
}
.field .error {
  color: var(--danger);
  font-weight: 600;
}
.field-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(230px, 1fr));
  gap: 16px;
}
form:has([name='role'] [value='mentor']:checked) .student-only {
  display: none;
}
.student-only {
  display: contents;
}
.check {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  cursor: pointer;
}
.checklist {
  max-height: 330px;
  padding-left: 4px;
  overflow-y: auto;
}
.filters {
  padding: 16px 22px;
}
.filters select {
  width: auto;
  max-width: 190px;
}
.search {
  position: relative;
  flex: 1 1 200px;
}
.search .icon {
  position: absolute;
  top: 12px;
  left: 13px;
  color: var(--muted);
}
.search input {
  padding-left: 42px;
}

/* Tables */
.table-scroll {
  position: relative;
  overflow-x: auto;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 10px 12px;
  text-align: left;
}
th {
  height: 44px;
  padding-block: 0;
  color: var(--muted);
  font-size: 13px;
  font-weight: 600;
  white-space: nowrap;
}
td {
  max-width: 420px;
  border-top: 1px solid var(--border);
}
:is(th, td):first-child {
  padding-left: 22px;
}
:is(th, td):last-child {
  padding-right: 22px;
}
:is(th, td):first-child:has(> .check) {
  width: 44px;
  padding: 0;
}
:is(th, td) > .check {
  padding: 0 4px 0 22px;
}
tbody tr:has(:checked),
tbody tr:hover {
  background: var(--background);
}
td > .media {
  min-width: 170px;
}
td > .row {
  flex-wrap: nowrap;
  justify-content: end;
}
.nowrap {
  white-space: nowrap;
}
.selection-bar {
  position: sticky;
  bottom: 12px;
  margin: 0 12px 12px;
  padding: 10px 16px;
  border-radius: 16px;
  background: var(--primary-tint);
  box-shadow: 0 6px 24px rgb(0 0 0 / 16%);
  justify-content: space-between;
}
.selection-bar select {
  width: 230px;
}
[data-selection]:not(:has([name='user_id']:checked)) .selection-bar {
  display: none;
}

/* Sign-in and error pages */
.sign-in {
  display: grid;
  grid-template-columns: 1fr 1fr;
  min-height: 100vh;
}
.sign-in .hero {
  align-content: center;
  gap: 12px;
  padding: 48px 12%;
  border-radius: 0;
  font-size: 17px;
}
.sign-in .hero strong {
  font: 800 44px/52px var(--heading-font);
}
.sign-in .watermark {
  right: -20px;
  height: 42%;
}
.sign-in form {
  place-self: center;
  width: 100%;
  max-width: 420px;
  padding: 32px 20px;
}
.standalone {
  display: grid;
  place-items: center;
  min-height: 100vh;
}

/* Lessons */
.lesson {
  font-size: 17px;
  line-height: 27px;
}
.example {
  padding: 14px 18px;
  border-left: 3px solid var(--primary);
  border-radius: 4px 12px 12px 4px;
  background: var(--background);
}

/* Slips */
.slips {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(280px, 1fr));
  gap: 14px;
}
.slip {
  display: grid;
  align-content: start;
  gap: 10px;
  padding: 18px;
  border: 1px dashed var(--muted);
  border-radius: 16px;
  background: var(--surface);
  overflow-wrap: anywhere;
  break-inside: avoid;
}
.slip dl {
  display: grid;
  grid-template-columns: 88px 1fr;
  align-items: baseline;
  gap: 4px;
}
.slip dd {
  font:
    600 16px/22px ui-monospace,
    'DejaVu Sans Mono',
    Consolas,
    monospace;
  letter-spacing: 0.06em;
}

@media screen and (max-width: 1150px) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
  .stats {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}
@media screen and (max-width: 820px) {
  .shell,
  .sign-in {
    grid-template: auto 1fr / minmax(0, 1fr);
  }
  .sidebar {
    border-right: 0;
    border-bottom: 1px solid var(--border);
  }
  .sidebar-content {
    display: grid;
    grid-template-columns: minmax(0, 1fr) auto;
    gap: 10px;
    height: auto;
    padding: 12px;
  }
  .sidebar nav {
    grid-area: 2 / 1 / 3 / 3;
    flex-flow: row wrap;
  }
  .sidebar nav .nav-link {
    width: auto;
  }
  .sidebar nav .icon,
  .sidebar-footer > p {
    display: none;
  }
  .sidebar-footer {
    display: flex;
    padding: 0;
    border: 0;
  }
  .sidebar-footer .nav-link {
    gap: 0;
    font-size: 0;
  }
  .page {
    padding: 20px 16px 32px;
  }
  .stat .tile {
    display: none;
  }
}
@media print {
  @page {
    margin: 12mm;
  }
  body {
    background: none;
  }
  .shell,
  .page {
    display: block;
    min-height: 0;
    padding: 0;
  }
  .sidebar,
  .skip-link,
  .page:has(.slips) > :not(.slips) {
    display: none;
  }
  .slips {
    grid-template-columns: 1fr 1fr;
    gap: 0;
  }
  .slip {
    min-height: 62mm;
    padding: 6mm;
    border-radius: 0;
  }
}
