body {
  margin: 0;
}

.frame-page {
  --text-secondary: light-dark(#566579, #a3b3c6);
  --border: light-dark(#e1e7ef, #263b52);
  --phone-height: min(844px, 100vh - 52px);

  display: flex;
  align-items: center;
  justify-content: center;
  gap: clamp(16px, 4vw, 56px);
  height: 100vh;
  padding: 0 16px;
  background: light-dark(#dde3ec, #070f18);
  color: light-dark(#0f2a44, #eef3f9);
  color-scheme: light dark;
  font:
    14px/20px Poppins-Medium,
    IBMPlexSansArabic-Medium;
}

.phone {
  flex: none;
  width: 390px;
  height: var(--phone-height);
  border: 10px solid #0a1018;
  border-radius: 46px;
  background: #0f3557;
  box-shadow:
    0 0 0 2px #46566a,
    0 24px 60px #0f2a4455;
}

.dev-panel {
  display: flex;
  flex-direction: column;
  gap: 14px;
  width: 500px;
  max-height: var(--phone-height);
  overflow-y: auto;

  header,
  .row {
    display: flex;
    align-items: center;
    gap: 12px;
  }

  .row > div,
  .row > p {
    flex: 1;
  }

  section {
    display: flex;
    flex-direction: column;
    gap: 8px;
    padding: 16px 20px;
    border-radius: 16px;
    background: light-dark(#fff, #152434);
  }

  h1,
  h2,
  p,
  ul {
    margin: 0;
    padding: 0;
  }

  h1 {
    font: 20px/28px Poppins-Bold;
  }

  h2 {
    font: 15px/22px Poppins-SemiBold;
  }

  p {
    color: var(--text-secondary);
    font: 12px/18px Poppins-Regular;
  }

  button {
    flex: none;
    width: 72px;
    height: 34px;
    border: 0;
    border-radius: 10px;
    background: light-dark(#eaf0f7, #1e3247);
    color: inherit;
    font: 13px Poppins-Medium;
    cursor: pointer;
  }
}

.latest-code {
  min-height: 40px;

  output {
    font: 28px/40px Poppins-Bold;
    letter-spacing: 4px;
  }
}

.test-logins {
  min-height: 140px;

  ul {
    overflow-y: auto;
  }

  li {
    flex-wrap: wrap;
    padding: 8px 0;
    border-bottom: 1px solid var(--border);
  }

  li > div {
    min-width: 160px;
  }

  .role {
    padding: 1px 8px;
    border-radius: 10px;
    background: light-dark(#fef1e1, #3a2a15);
    color: light-dark(#9a4a06, #f8bc7a);
    font-size: 12px;
  }
}

.switches {
  display: grid;
  grid-auto-flow: column;
  grid-template: repeat(3, auto) / 1fr 1fr;
  gap: 10px;

  input {
    flex: none;
    width: 38px;
    height: 22px;
    margin: 0;
    border-radius: 11px;
    background: radial-gradient(circle, #fff 8px, transparent 9px) left / 22px no-repeat #8593a6;
    transition: background 150ms;
    appearance: none;
    cursor: pointer;
  }

  input:checked {
    background-color: #13714a;
    background-position: right;
  }
}
