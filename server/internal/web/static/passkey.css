main::before {
  content: "";
  align-self: center;
  width: 72px;
  height: 72px;
  border-radius: 24px;
  background: url("passkey.svg") center / 36px no-repeat #17cbe826;
}
#start {
  margin-top: 12px;
}
#start:disabled {
  opacity: 0.4;
}
