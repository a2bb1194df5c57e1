const POLL_INTERVAL_MS = 1000;

function addListeners(selector, eventName, listener) {
  for (const element of document.querySelectorAll(selector)) {
    element.addEventListener(eventName, (event) => listener(element, event));
  }
}

/** Keeps a table's row boxes, its header box and its "all pages" box consistent. */
function syncSelection(form, { target }) {
  if (target.type !== 'checkbox') return;
  const rowBoxes = [...form.querySelectorAll('[name="user_id"]')];
  if (!rowBoxes.includes(target)) {
    for (const box of rowBoxes) box.checked = target.checked;
  }
  const tickedCount = rowBoxes.filter((box) => box.checked).length;
  const isPageTicked = tickedCount === rowBoxes.length;
  const allPagesBox = form.elements.all_pages;
  form.querySelector('[data-page-box]').checked = isPageTicked;
  if (allPagesBox && !isPageTicked) allPagesBox.checked = false;
  const selectedCount = allPagesBox?.checked ? allPagesBox.value : tickedCount;
  form.querySelector('[data-selected-count]').textContent = `${selectedCount} selected`;
}

/** Refreshes a batch's progress, and reloads the page once the batch has stopped running. */
async function pollProgress(panel) {
  const response = await fetch(location.href).catch(() => null);
  if (response?.ok) {
    const page = new DOMParser().parseFromString(await response.text(), 'text/html');
    const nextPanel = page.querySelector('[data-progress]');
    if (!nextPanel) return location.reload();
    if (!nextPanel.isEqualNode(panel)) panel.replaceChildren(...nextPanel.childNodes);
  }
  setTimeout(pollProgress, POLL_INTERVAL_MS, panel);
}

/** Drops a second click, whose response would replace the first one's. */
function blockRepeatedSubmit(form, event) {
  if (form.ariaBusy) event.preventDefault();
  form.ariaBusy = 'true';
}

function confirmLeaving(event) {
  event.preventDefault();
}

addListeners('[data-opens-dialog]', 'click', (button) => button.nextElementSibling.showModal());
addListeners('[data-closes-dialog]', 'click', (button) => button.closest('dialog').close());
addListeners('[data-selection]', 'change', syncSelection);
addListeners('form[method="post"]:not([data-download])', 'submit', blockRepeatedSubmit);
addListeners('[data-draft]', 'input', () => addEventListener('beforeunload', confirmLeaving));
addListeners('[data-draft]', 'submit', () => removeEventListener('beforeunload', confirmLeaving));
addListeners('[data-prints]', 'click', () => print());

// The Back button can restore a page with its submitted form still marked.
addEventListener('pageshow', () => {
  for (const form of document.forms) form.ariaBusy = null;
});

if (document.querySelector('[data-prints]')) {
  addEventListener('beforeunload', confirmLeaving);
  addEventListener('afterprint', () => removeEventListener('beforeunload', confirmLeaving));
}

const progressPanel = document.querySelector('[data-progress]');
if (progressPanel) setTimeout(pollProgress, POLL_INTERVAL_MS, progressPanel);
