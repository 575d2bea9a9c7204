const ERROR_CODES_BY_NAME = {
  AbortError: "passkey_cancelled",
  NotAllowedError: "passkey_cancelled",
  InvalidStateError: "passkey_exists",
  ConstraintError: "passkey_unsupported",
  NotSupportedError: "passkey_unsupported",
};

const startButton = document.getElementById("start");
const returnLink = document.getElementById("return");

// WebAuthn's own JSON methods need iOS 18.4, while passkeys work from iOS 16.
const decodeBase64Url = (text) =>
  Uint8Array.from(atob(text.replaceAll("-", "+").replaceAll("_", "/")), (character) =>
    character.charCodeAt(0),
  );

const encodeBase64Url = (buffer) =>
  btoa(String.fromCharCode(...new Uint8Array(buffer)))
    .replaceAll("+", "-")
    .replaceAll("/", "_")
    .replaceAll("=", "");

const decodeId = (entity) => ({ ...entity, id: decodeBase64Url(entity.id) });

const encodeCredential = ({ id, type, response }, fieldNames) => ({
  id,
  rawId: id,
  type,
  response: Object.fromEntries(fieldNames.map((name) => [name, encodeBase64Url(response[name])])),
});

const createAttestation = async (options) => {
  const credential = await navigator.credentials.create({
    publicKey: {
      ...options,
      user: decodeId(options.user),
      excludeCredentials: options.excludeCredentials?.map(decodeId),
    },
  });
  const attestation = encodeCredential(credential, ["clientDataJSON", "attestationObject"]);
  attestation.response.transports = credential.response.getTransports?.();
  return attestation;
};

const createAssertion = async (options) =>
  encodeCredential(await navigator.credentials.get({ publicKey: options }), [
    "clientDataJSON",
    "authenticatorData",
    "signature",
    "userHandle",
  ]);

const buildErrorUrl = (errorCode) => {
  const url = new URL(returnLink.href);
  url.searchParams.set("error", errorCode);
  return url.href;
};

/** Resolves to the app's redirect URL, with a code or with the server's error. */
const runCeremony = async () => {
  const options = JSON.parse(startButton.dataset.options);
  options.challenge = decodeBase64Url(options.challenge);
  const credential = await (options.user ? createAttestation(options) : createAssertion(options));
  const response = await fetch("/api/v1/auth/passkey-codes", {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({ ceremonyId: startButton.dataset.ceremonyId, credential }),
  });
  const body = await response.json();
  return response.ok ? body.redirectUrl : buildErrorUrl(body.error.code);
};

// A browser can refuse to open an app without a recent tap, so the link carries the result too.
const returnToApp = (url) => {
  startButton.hidden = true;
  returnLink.href = url;
  returnLink.classList.remove("secondary");
  window.location.replace(url);
};

startButton.addEventListener("click", async () => {
  startButton.disabled = true;
  try {
    returnToApp(await runCeremony());
  } catch (error) {
    returnToApp(buildErrorUrl(ERROR_CODES_BY_NAME[error.name] ?? "passkey_unavailable"));
  }
});

if (!window.PublicKeyCredential) returnToApp(buildErrorUrl("passkey_unsupported"));
