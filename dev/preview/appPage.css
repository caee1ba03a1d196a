:root {
  --inset-top: 44px;
  --inset-bottom: 20px;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
}

/* A phone has overlay scroll indicators and no focus ring on text fields. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A desktop browser resolves the safe-area insets to 0, and CSS cannot assign `env()` values. */
[style*='env(safe-area-inset-top)'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

.system-bars {
  position: fixed;
  inset: 0;
  z-index: 10000;
  pointer-events: none;
}

.status-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top);
  padding: 0 28px;
  color: #fff;
}

/* Generated content keeps the clock out of the text that tests query. */
.status-bar::before {
  content: '9:41';
  font: 14px Poppins-SemiBold;
}

.home-indicator {
  position: absolute;
  bottom: 6px;
  left: calc(50% - 62px);
  width: 124px;
  height: 4px;
  border-radius: 2px;
  background: #8593a6;
}

/* On a phone `thumbColor` applies in both states of a switch; the browser renderer uses teal when on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}

/* A phone aligns text to the start of the layout; a browser, to the start of the text's own script. */
html[dir='ltr'] div[dir='auto'] {
  text-align: left;
}

html[dir='rtl'] div[dir='auto'] {
  text-align: right;
}
