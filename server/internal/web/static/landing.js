const copyButton = document.getElementById("copy");

copyButton?.addEventListener("click", async () => {
  await navigator.clipboard.writeText(document.getElementById("copy-source").textContent);
  copyButton.textContent = copyButton.dataset.copiedLabel;
});
