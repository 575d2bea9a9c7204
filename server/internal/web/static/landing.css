.badge {
  order: -1;
  align-self: center;
  width: 72px;
  height: 72px;
  padding: 18px;
  border-radius: 24px;
  background: #ff8fb826;
}
main > .button,
.card {
  margin-top: 12px;
}
.card {
  display: flex;
  flex-direction: column;
  gap: 10px;
  text-align: start;
}
h2 {
  font-size: 17px;
}

.stores {
  display: flex;
  gap: 10px;
}
.stores .button {
  flex: 1;
  font-size: 15px;
}

.copyable {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding-inline-start: 16px;
  border: 1px solid #1b5e6e;
  border-radius: 16px;
  background: #0c2028;
}
.copyable bdi {
  overflow: hidden;
  color: #a9bed5;
  font-size: 13px;
  text-overflow: ellipsis;
  white-space: nowrap;
  user-select: all;
}
.copyable .code {
  color: #17cbe8;
  font-size: 20px;
  font-weight: 700;
  letter-spacing: 2px;
}
.copyable button {
  flex: none;
  min-height: 54px;
  padding-inline: 16px;
  border: 0;
  background: none;
  color: #17cbe8;
  font: inherit;
  font-weight: 700;
}
.copyable button:active {
  opacity: 0.7;
}
