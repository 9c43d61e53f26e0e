// Hashes the chosen file in the browser and submits only its SHA-256.

const picker = document.getElementById('file-picker');
const fileInput = picker.querySelector('input');
const fileError = document.getElementById('file-error');
const form = document.getElementById('fingerprint-form');

const computeSha256 = async (file) => {
  const digest = await crypto.subtle.digest('SHA-256', await file.arrayBuffer());
  return [...new Uint8Array(digest)].map((byte) => byte.toString(16).padStart(2, '0')).join('');
};

const checkFile = async () => {
  fileInput.disabled = true;
  fileError.hidden = true;
  try {
    form.elements.sha256.value = await computeSha256(fileInput.files[0]);
    form.submit();
  } catch {
    fileError.hidden = false;
  } finally {
    fileInput.disabled = false;
    fileInput.value = '';
  }
};

// crypto.subtle is undefined outside a secure context.
picker.hidden = !crypto.subtle;
fileInput.addEventListener('change', checkFile);
