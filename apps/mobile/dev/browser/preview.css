@font-face {
  font-family: 'BricolageGrotesque-Regular';
  src: url('../../assets/fonts/BricolageGrotesque-Regular.ttf');
}

@font-face {
  font-family: 'BricolageGrotesque-SemiBold';
  src: url('../../assets/fonts/BricolageGrotesque-SemiBold.ttf');
}

@font-face {
  font-family: 'BricolageGrotesque-Bold';
  src: url('../../assets/fonts/BricolageGrotesque-Bold.ttf');
}

:root {
  --background: #0b211c;
  --surface: #13312a;
  --text: #f4eedf;
  --text-secondary: #a3b5ab;
  --border: #64807a;
  --accent: #f4c84a;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: var(--background);
}

#root {
  display: flex;
  /* As on a phone, only inputs and selectable text can be selected. */
  user-select: none;
}

/* On a phone, a multiline input grows with its text and no input has a focus ring. */
textarea {
  field-sizing: content;
}

#root input,
[role='dialog'] input,
textarea {
  outline: none;
}

/* The page around the app in a wide window. */
.frame-page {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 96px;
  color: var(--text);
  font: 18px/26px 'BricolageGrotesque-Regular';

  header {
    width: 340px;
    @media (width < 900px) {
      display: none;
    }
  }
  img {
    margin-left: -14px;
  }
  h1 {
    margin: 16px 0;
    font: 52px/54px 'BricolageGrotesque-Bold';
    letter-spacing: -0.035em;
  }
  p {
    color: var(--text-secondary);
  }
  iframe {
    width: 390px;
    height: min(844px, 100vh - 48px);
    border: 8px solid #000;
    border-radius: 24px;
    outline: 1px solid var(--border);
  }
}

/* Stand-ins for what the operating system draws. */
.system-ui {
  box-sizing: border-box;
  padding: 20px;
  color: var(--text);
  color-scheme: dark;
  font:
    15px/20px system-ui,
    sans-serif;

  h2 {
    margin: 0 0 12px;
    font-size: 17px;
  }
  p {
    margin: 0 0 12px;
    white-space: pre-wrap;
    overflow-wrap: anywhere;
  }
  button,
  input {
    box-sizing: border-box;
    width: 100%;
    min-height: 44px;
    margin-top: 8px;
    padding: 8px 12px;
    border: 1px solid var(--border);
    border-radius: 8px;
    background: var(--surface);
    color: inherit;
    font: inherit;
    cursor: pointer;
  }
  button[type='submit'] {
    border: 0;
    background: var(--accent);
    color: var(--background);
    font-weight: 600;
  }
  button:active {
    opacity: 0.7;
  }
}

dialog.system-ui {
  width: 100%;
  max-width: none;
  margin-bottom: 0;
  border: 0;
  border-radius: 12px 12px 0 0;
  background: var(--surface);

  &::backdrop {
    background: rgb(0 0 0 / 50%);
  }
}

/* A row of posters that scrolls through the app's viewfinder. */
.scanner {
  position: absolute;
  inset: 0;
  display: flex;
  align-items: center;
  gap: 32px;
  padding: 0 calc(50% - 78px);
  overflow-x: auto;
  scroll-snap-type: x mandatory;
  background: #000;

  button {
    flex: none;
    width: 156px;
    height: 156px;
    margin: 0;
    padding: 8px;
    border-radius: 0;
    background: #fff;
    color: #000;
    font: 12px/14px 'BricolageGrotesque-SemiBold';
    scroll-snap-align: center;
  }
  svg {
    display: block;
    margin: 6px auto;
  }
}

.apple-button {
  height: 52px;
  border: 0;
  border-radius: 2px;
  background: #fff;
  color: #000;
  font:
    600 17px system-ui,
    sans-serif;
  cursor: pointer;
}
