html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

.phone {
  display: flex;
  flex-direction: column;
  height: 100%;
  background: #e2e9f2;
}

#app {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  overflow: clip;
}

/* On a phone, icons do not shrink and a focused field has only its own border. */
#app svg {
  flex-shrink: 0;
}

#app :is(input, textarea) {
  outline: none;
}

/* On a phone a covered screen keeps its layout. With the web navigator's `display: none`, a covered
   list measures rows of height 0 and mounts all of them. */
#app [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

@media (min-width: 900px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: clamp(32px, 4vw, 64px);
    background: radial-gradient(circle at 30% 30%, #26364b, #10151c 70%);
  }

  .phone {
    flex: none;
    width: 390px;
    /* A short window gets a shorter phone: scaling it would offset the app's touch coordinates. */
    height: min(844px, 100vh - 44px);
    overflow: clip;
    border: 10px solid #05070a;
    border-radius: 46px;
    box-shadow: 0 0 0 2px #566173, 0 30px 70px rgba(0, 0, 0, 0.55);
  }

  /* The app's scrollbars would take up width, which a phone's do not. */
  #app * {
    scrollbar-width: none;
  }

  /* The home indicator. */
  .phone::after {
    content: '';
    height: 22px;
    background: linear-gradient(#181b1f, #181b1f) center / 120px 4px no-repeat #fff;
  }

  #status-bar {
    display: grid;
    grid-template-columns: 1fr auto 1fr;
    align-items: center;
    height: 36px;
    padding: 0 26px;
    color: #181b1f;
    font: 14px Lato-Black, sans-serif;
  }

  .front-camera {
    width: 16px;
    height: 16px;
    border-radius: 50%;
    background: radial-gradient(circle, #1d2c47 25%, #05070a 45%);
  }

  .status-icons {
    display: flex;
    align-items: center;
    justify-content: flex-end;
    gap: 6px;
  }
}
