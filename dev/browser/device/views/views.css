.system-scrim {
  display: flex;
  flex: 1;
  align-items: flex-end;
  padding: 12px 12px max(12px, env(safe-area-inset-bottom));
  background: rgb(0 0 0 / 55%);
}

.system-sheet {
  display: grid;
  flex: 1;
  gap: 16px;
  padding: 20px;
  border-radius: 24px;
  background: #f3f4f6;
  color: #111827;
  font: 16px/1.4 Geist-Regular;

  h2 {
    margin: 0;
    font: 18px Geist-Bold;
  }

  p,
  figure {
    margin: 0;
  }

  input {
    height: 55px;
    padding: 0 16px;
    border: 1px solid #d1d5db;
    border-radius: 12px;
    font: 20px Geist-Regular;
  }

  button {
    flex: 1;
    height: 50px;
    border: 0;
    border-radius: 12px;
    background: #fff;
    color: inherit;
    font: 16px Geist-Bold;
    cursor: pointer;
  }

  button[type='submit'] {
    background: #000;
    color: #fff;
  }

  button:active {
    opacity: 0.7;
  }

  figure {
    flex: 1 0 auto;
    font-size: 14px;
    text-align: center;
  }

  img {
    max-width: 75vw;
    max-height: 40vh;
    border-radius: 8px;
  }
}

.system-row {
  display: flex;
  gap: 12px;
  overflow-x: auto;
}

.pager {
  position: relative;
  flex: 1;
  overflow: clip;
  user-select: none;
}

.pager,
.pager * {
  touch-action: pan-y !important;
}

.pager-page {
  position: absolute;
  inset: 0;
  display: grid;
  grid-template: 100% / 100%;
}

@media (prefers-reduced-motion: no-preference) {
  .pager[data-dragging='false'] > .pager-page {
    transition: translate 250ms ease-out;
  }
}
