const POLL_INTERVAL_MS = 1000;
const SAMPLE_MESSAGES = [
  { text: '/start' },
  { text: 'What are your opening hours?' },
  { text: 'I’d like to book a haircut' },
  { text: '¿Dónde puedo aparcar el coche?' },
  { text: 'Can I talk to a human?' },
  { text: 'STOP' },
  { kind: 'sticker' },
  { kind: 'location' },
];

const elements = Object.fromEntries(
  [...document.querySelectorAll('[id]')].map((element) => [element.id, element]),
);
const renderedItems = new Map();

function createElement(tagName, properties, children = []) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

/** Skips unchanged items, so that polling keeps focus, selection and scroll position. */
function renderList(parent, items, renderItem) {
  const itemsJson = JSON.stringify(items);
  if (renderedItems.get(parent) === itemsJson) return false;
  renderedItems.set(parent, itemsJson);
  parent.replaceChildren(...items.map(renderItem));
  return true;
}

function renderOptions(select, options, selectedValue = select.value) {
  renderList(select, options, (option) => createElement('option', option));
  if (options.some(({ value }) => value === selectedValue)) select.value = selectedValue;
}

async function callApi(path, body) {
  const response = await fetch(
    `api/${path}`,
    body && {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    },
  );
  const result = await response.json();
  if (!response.ok) throw new Error(result.message);
  return result;
}

async function refreshPickers(selectedCustomerId) {
  const channels = await callApi('channels');
  renderOptions(
    elements.channel,
    channels.map(({ id, businessName, kind }) => ({
      value: id,
      text: `${businessName} · ${kind}`,
    })),
  );
  const customers = channels.find(({ id }) => id === elements.channel.value)?.customers ?? [];
  const customerOptions = customers.map(({ id, name }) => ({ value: id, text: name })).reverse();
  renderOptions(
    elements.customer,
    [{ value: '', text: 'New customer' }, ...customerOptions],
    selectedCustomerId,
  );
  elements['name-field'].hidden = elements.customer.value !== '';
}

function renderMessage({ sender, text, file, isDeleted }) {
  const content = [file && `📎 ${file.name}`, text].filter(Boolean).join('\n') || '(no text)';
  return createElement('li', {
    className: sender,
    dir: 'auto',
    textContent: isDeleted ? '(deleted)' : content,
  });
}

async function refreshConversation() {
  if (!elements.channel.value) {
    elements.status.textContent = 'Connect a channel in the app first.';
    return;
  }
  const query = new URLSearchParams({
    channelId: elements.channel.value,
    customerId: elements.customer.value,
  });
  const { messages, aiState } = await callApi(`conversation?${query}`);
  elements.status.textContent = aiState;
  if (renderList(elements.messages, messages, renderMessage)) {
    elements.messages.scrollTop = elements.messages.scrollHeight;
  }
}

function renderControl({ id, label, options, value, lines }) {
  const buttons = options.map((option) =>
    createElement('button', {
      textContent: option.label,
      ariaPressed: value === undefined ? null : String(option.value === value),
      onclick: () =>
        runAction(() =>
          callApi(`controls/${id}`, {
            value: option.value,
            channelId: elements.channel.value || undefined,
          }),
        ),
    }),
  );
  return createElement('section', { ariaLabel: label }, [
    createElement('h2', { textContent: label }),
    createElement('div', { className: 'chips', hidden: buttons.length === 0 }, buttons),
    ...lines.map((line) => createElement('p', { textContent: line })),
  ]);
}

async function refreshPage() {
  try {
    await refreshPickers();
    await refreshConversation();
    const query = elements.channel.value && `?channelId=${elements.channel.value}`;
    renderList(elements.controls, await callApi(`controls${query}`), renderControl);
  } catch (error) {
    elements.status.textContent = `The dev server is not answering: ${error.message}`;
  }
}

async function runAction(action) {
  elements.error.textContent = '';
  try {
    await action();
  } catch (error) {
    elements.error.textContent = error.message;
  }
  await refreshPage();
}

async function sendMessage(message) {
  const customerInput = elements.customer.value
    ? { id: elements.customer.value }
    : { name: elements.name.value };
  const { customer } = await callApi('messages', {
    ...message,
    channelId: elements.channel.value,
    customer: customerInput,
  });
  await refreshPickers(customer.id);
}

async function sendComposedMessage() {
  const [file] = elements.file.files;
  const text = elements.text.value.trim();
  if (!file && !text) return;
  const content = file && new Uint8Array(await file.arrayBuffer()).toBase64();
  elements.composer.reset();
  await sendMessage({ text, file: file && { name: file.name, mimeType: file.type, content } });
}

renderList(elements.samples, SAMPLE_MESSAGES, (message) =>
  createElement('button', {
    textContent: message.text ?? `(${message.kind})`,
    onclick: () => runAction(() => sendMessage(message)),
  }),
);
elements.composer.onsubmit = (event) => {
  event.preventDefault();
  runAction(sendComposedMessage);
};
elements.channel.onchange = refreshPage;
elements.customer.onchange = refreshPage;
setInterval(refreshPage, POLL_INTERVAL_MS);
await refreshPage();
