@font-face {
  font-family: Geist;
  src: url('../../../mobile/assets/fonts/Geist-Regular.ttf');
}

@font-face {
  font-family: Geist;
  font-weight: bold;
  src: url('../../../mobile/assets/fonts/Geist-Bold.ttf');
}

@font-face {
  font-family: 'Noto Sans JP';
  src: url('../../../mobile/assets/fonts/NotoSansJP-Regular.ttf');
}

.desk {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: clamp(16px, 4vw, 56px);
  height: 100%;
  background: #e5e7eb;
  color: #111827;
  font:
    14px/1.4 Geist,
    'Noto Sans JP',
    sans-serif;
}

.phone {
  flex: none;
  width: 390px;
  height: min(820px, 100% - 64px);
  padding: 30px 10px 10px;
  border-radius: 46px;
  background: #000;
  box-shadow:
    0 0 0 2px #4b5563,
    0 20px 50px rgb(0 0 0 / 25%);

  iframe {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0 0 36px 36px;
  }
}

.panel {
  display: grid;
  gap: 18px;
  box-sizing: border-box;
  width: 350px;
  max-height: calc(100% - 24px);
  padding: 24px;
  overflow-y: auto;
  border-radius: 24px;
  background: #fff;

  h1 {
    margin: 0;
    font-size: 22px;
  }

  h2,
  legend {
    margin: 0 0 6px;
    padding: 0;
    color: #5b6472;
    font-size: 11px;
    font-weight: bold;
    letter-spacing: 1px;
    text-transform: uppercase;
  }

  p,
  small {
    display: block;
    margin: 0;
    color: #5b6472;
    font-size: 12px;
    font-weight: normal;
  }

  fieldset {
    min-width: 0;
    margin: 0;
    padding: 0;
    border: 0;
  }

  button,
  select {
    border: 0;
    background: none;
    color: #111827;
    font: inherit;
    cursor: pointer;
  }

  select,
  details,
  .segments {
    border-radius: 12px;
    background: #f3f4f6;
  }

  select {
    width: 100%;
    height: 40px;
    border-inline: 10px solid transparent;
  }

  details {
    margin-top: 8px;
    padding: 12px;
    overflow-wrap: anywhere;

    p {
      margin-top: 8px;
      color: inherit;
      font-size: 13px;
      white-space: pre-line;
    }
  }

  summary {
    display: block;
    font-weight: bold;
    cursor: pointer;
  }

  .segments {
    display: flex;
    padding: 3px;

    button {
      flex: auto;
      height: 34px;
      border-radius: 9px;
    }

    [aria-pressed='true'] {
      background: #000;
      color: #fff;
    }
  }

  .caption {
    display: flex;
    justify-content: space-between;
    margin-top: 6px;

    button {
      padding: 0;
      text-decoration: underline;
    }
  }
}

/* A window that is made narrow later keeps the running app, and loses the rest. */
@media (max-width: 759px) {
  .panel {
    display: none;
  }

  .phone,
  .phone iframe {
    width: 100%;
    height: 100%;
    padding: 0;
    border-radius: 0;
  }
}
