.system-alert,
.system-banner {
  border: 0;
  background-color: light-dark(#f6f6f6f2, #2a2a2cf2);
  backdrop-filter: blur(20px);
  color: light-dark(#000, #fff);
  font-family: 'Inter Variable', sans-serif;
}

.system-alert {
  --separator: 1px solid light-dark(#d4d4d6, #48484a);
  width: 270px;
  padding: 19px 0 0;
  border-radius: 14px;
  text-align: center;
  overflow-wrap: anywhere;

  &::backdrop {
    background: #0006;
  }

  h2 {
    margin: 0 16px;
    font-size: 17px;
    font-weight: 600;
    line-height: 22px;
  }

  p {
    margin: 3px 16px 0;
    font-size: 13px;
    line-height: 17px;
    white-space: pre-line;
  }

  form {
    display: flex;
    flex-wrap: wrap;
    margin: 19px 0 0 -1px;
  }

  button {
    flex: 1 0 auto;
    min-width: 50%;
    max-width: 100%;
    min-height: 44px;
    padding: 0 10px;
    border: 0;
    border-top: var(--separator);
    border-left: var(--separator);
    outline: none;
    background: none;
    color: light-dark(#1f63db, #5a9bff);
    font-size: 17px;
    cursor: pointer;

    &:first-child {
      font-weight: 600;
    }

    &:is(:active, :focus-visible) {
      background: #8882;
    }

    &[data-destructive='true'] {
      color: light-dark(#bb2418, #ff6a61);
    }
  }
}

/* The text is generated content, so that text queries find only the app's own. */
.system-banner {
  position: fixed;
  top: 8px;
  left: 64px;
  width: calc(100% - 128px);
  padding: 10px 14px 10px 56px;
  border-radius: 20px;
  background-image: url('../../../assets/icon/icon.svg');
  background-position: 12px center;
  background-repeat: no-repeat;
  background-size: 34px;
  box-shadow: 0 6px 24px #0003;
  font-size: 14px;
  line-height: 19px;
  text-align: left;
  cursor: pointer;

  &::before,
  &::after {
    display: block;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  &::before {
    content: attr(data-title);
    font-weight: 600;
  }

  &::after {
    content: attr(data-body);
  }
}
