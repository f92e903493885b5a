// Signs in with a mailed code and deletes the account, through the same API
// routes that the app uses.

const ERROR_MESSAGES = {
  invalid_request: 'Check what you typed and try again.',
  invalid_code: 'That code is wrong or has expired.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
};
const DEFAULT_ERROR_MESSAGE = 'The server could not be reached. Try again.';

const emailForm = document.getElementById('email-form');
const codeForm = document.getElementById('code-form');
const emailInput = document.getElementById('email');
const codeInput = document.getElementById('code');

// A code works once, so a retry of a failed deletion reuses its session.
let session;

async function callApi(method, path, body) {
  const response = await fetch(path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(session && { Authorization: `Bearer ${session.token}` }),
    },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw await response.json();
  }
  return response;
}

function handleSubmit(form, action) {
  const button = form.querySelector('button');
  const errorText = form.querySelector('.error');
  form.addEventListener('submit', async event => {
    event.preventDefault();
    button.disabled = true;
    errorText.textContent = '';
    try {
      await action();
    } catch (error) {
      errorText.textContent =
        ERROR_MESSAGES[error.code] ?? DEFAULT_ERROR_MESSAGE;
    } finally {
      button.disabled = false;
    }
  });
}

function showForm(form) {
  emailForm.hidden = form !== emailForm;
  codeForm.hidden = form !== codeForm;
  form.querySelector('input').focus();
}

handleSubmit(emailForm, async () => {
  session = undefined;
  await callApi('POST', '/auth/code', {
    email: emailInput.value,
    language: navigator.language,
  });
  document.getElementById('recipient').textContent = emailInput.value;
  codeInput.value = '';
  showForm(codeForm);
});

handleSubmit(codeForm, async () => {
  if (!session) {
    const response = await callApi('POST', '/auth/login', {
      provider: 'email',
      email: emailInput.value,
      token: codeInput.value,
    });
    session = await response.json();
  }
  await callApi('DELETE', '/me');
  const result = document.getElementById('result');
  document.getElementById('steps').hidden = true;
  result.hidden = false;
  result.focus();
});

document
  .getElementById('restart')
  .addEventListener('click', () => showForm(emailForm));
