/* On a phone, a multiline input starts at one line and grows with its text. */
textarea {
  field-sizing: content;
}

/* A desktop window shows the app at a phone's size. */
@media (min-width: 600px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
  }

  body > #root {
    position: relative;
    max-width: 390px;
    max-height: min(844px, 100% - 24px);
    overflow: hidden;
    border-radius: 16px;
    box-shadow: 0 0 0 100vmax #2b3637;
  }
}
