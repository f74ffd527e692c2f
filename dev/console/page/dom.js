const TOAST_DURATION_MS = 4000;

let toastTimer;

export function getElement(id) {
  return document.getElementById(id);
}

/** A string child becomes a text node, so it is never parsed as HTML. Falsy children are skipped. */
export function createElement(tagName, { dataset, ...properties } = {}, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  Object.assign(element.dataset, dataset);
  element.append(...children.filter(Boolean));
  return element;
}

export function createIcon(name) {
  return createElement('span', { className: 'icon', style: `mask-image: url(icons/${name}.svg)` });
}

export function createCaption(title, hint) {
  return createElement(
    'div',
    { className: 'grow' },
    createElement('p', { className: 'title' }, title),
    createElement('p', { className: 'hint' }, hint),
  );
}

export function createEmptyItem(iconName, text) {
  return createElement('li', { className: 'empty' }, createIcon(iconName), text);
}

export function showToast(text, tone = 'success') {
  const toast = getElement('toast');
  toast.textContent = text;
  toast.dataset.tone = tone;
  clearTimeout(toastTimer);
  toastTimer = setTimeout(() => toast.replaceChildren(), TOAST_DURATION_MS);
}

/** An event handler that replaces the default action with `action`, and shows its error. */
export function createHandler(action) {
  return async (event) => {
    event?.preventDefault();
    try {
      await action(event);
    } catch (error) {
      showToast(error.message, 'danger');
    }
  };
}

export function createCopyButton(text, properties) {
  const onclick = createHandler(async () => {
    if (!navigator.clipboard) throw new Error('Copying needs the console open on localhost.');
    await navigator.clipboard.writeText(text);
    showToast(`Copied ${text}`);
  });
  const buttonProperties = { ...properties, ariaLabel: `Copy ${text}`, onclick };
  return createElement('button', buttonProperties, text, createIcon('copy-outline'));
}
