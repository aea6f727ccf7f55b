import { cloneTemplate, FILE_TOO_LARGE_MESSAGE } from './dom.js';
import { sendRequest } from './request.js';

const REQUEST_TIMEOUT_MS = 120_000;

const batchInput = document.getElementById('picture-files');
const gallery = document.getElementById('gallery');
const report = document.getElementById('picture-report');

// Tasks run one at a time, so that a second choice of files cannot interleave with the first.
let lastTask = Promise.resolve();
let pendingTaskCount = 0;

function enqueueTask(runTask) {
  pendingTaskCount += 1;
  lastTask = lastTask.then(runTask).finally(() => (pendingTaskCount -= 1));
}

function createNotice(tone, text) {
  const notice = cloneTemplate(`${tone}-notice`);
  notice.querySelector('p').textContent = text;
  return notice;
}

function findOwnerKey(element) {
  return element.closest('[data-owner-key]')?.dataset.ownerKey ?? '';
}

async function uploadFile(file, ownerKey) {
  if (file.size > Number(batchInput.dataset.maxSize)) throw new Error(FILE_TOO_LARGE_MESSAGE);
  const body = new FormData();
  body.append('ownerKey', ownerKey);
  body.append('file', file);
  return sendRequest('/programme/pictures/files', { body, timeoutMs: REQUEST_TIMEOUT_MS });
}

/** Publishes the pictures as one version and returns the notice of the outcome. */
async function publishPictures(urlsByOwnerKey, successText) {
  try {
    const { galleryHtml } = await sendRequest('/programme/pictures/publish', {
      body: urlsByOwnerKey,
      timeoutMs: REQUEST_TIMEOUT_MS,
    });
    replaceGallery(galleryHtml);
    return createNotice('success', successText);
  } catch (error) {
    // Without a response, the server may still have published.
    const text =
      error.status === 0
        ? 'The server did not answer. Reload the page to see whether the change was published.'
        : `Nothing was published. ${error.message}`;
    return createNotice('error', text);
  }
}

function replaceGallery(html) {
  const focusedOwnerKey = findOwnerKey(document.activeElement);
  gallery.innerHTML = html;
  gallery
    .querySelector(`[data-owner-key="${CSS.escape(focusedOwnerKey)}"] input`)
    ?.focus({ preventScroll: true });
}

/** Uploads `files` for `chosenOwnerKey`, or matches each by its name if that is empty. */
async function uploadFiles(files, chosenOwnerKey) {
  const urlsByOwnerKey = {};
  const notices = [];
  for (const [index, file] of files.entries()) {
    report.replaceChildren(createNotice('neutral', `Uploading ${index + 1} of ${files.length}…`));
    try {
      const { ownerKey, url } = await uploadFile(file, chosenOwnerKey);
      if (ownerKey in urlsByOwnerKey) throw new Error('Another file with this name was used.');
      urlsByOwnerKey[ownerKey] = url;
    } catch (error) {
      notices.push(createNotice('error', `${file.name}: ${error.message}`));
    }
  }
  const pictureCount = Object.keys(urlsByOwnerKey).length;
  if (pictureCount > 0) {
    const successText = `Published ${pictureCount} ${pictureCount === 1 ? 'picture' : 'pictures'}.`;
    notices.unshift(await publishPictures(urlsByOwnerKey, successText));
  }
  report.replaceChildren(...notices);
}

async function removePicture(ownerKey) {
  const successText = 'The picture has been removed. History can bring it back.';
  report.replaceChildren(await publishPictures({ [ownerKey]: '' }, successText));
}

document.addEventListener('change', ({ target: input }) => {
  const files = [...input.files];
  const ownerKey = findOwnerKey(input);
  // Without a reset, choosing the same files again fires no event.
  input.value = '';
  enqueueTask(() => uploadFiles(files, ownerKey));
});

gallery.addEventListener('click', ({ target }) => {
  if (target.matches('button')) enqueueTask(() => removePicture(findOwnerKey(target)));
});

window.addEventListener('beforeunload', (event) => {
  if (pendingTaskCount > 0) event.preventDefault();
});
