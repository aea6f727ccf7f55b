// The HTML in the responses comes from the server's templates, which escape every value.
import { enableSearch } from './deskSearch.js';
import { cloneTemplate } from './dom.js';
import { reportMissedResult } from './missedResults.js';
import { sendRequest } from './request.js';
import { keepFocus, trackTextSuffix } from './scanField.js';
import { deleteScan, listScans, storeScan } from './scanQueue.js';
import { playSound } from './sound.js';

const REQUEST_TIMEOUT_MS = 8000;
const SYNC_INTERVAL_MS = 5000;
const SIGNED_OUT_STATUS = 401;
// Sending the same scan again cannot succeed after one of these.
const PERMANENT_FAILURE_STATUSES = [400, 413, 422];

const form = document.getElementById('scan-form');
const input = document.getElementById('scan-input');
const matches = document.getElementById('matches');
const result = document.getElementById('result');

// Scans are timed by the server's clock, because this computer's may be wrong.
let clockOffsetMs = Number(form.dataset.serverTime) - Date.now();
const getTextSuffix = trackTextSuffix(input);
const { clearSearch } = enableSearch(input, matches);

// The scans whose first request is in progress. They are stored, but have not failed.
const firstAttemptScanIds = new Set();
// Only this scan's outcome may be shown, so a late response never replaces a newer result.
let latestScanId;
let activityRequestCount = 0;

function showPanel(name, tone) {
  result.replaceChildren(cloneTemplate(`${name}-panel`));
  if (tone) playSound(tone);
}

function listFailedScans() {
  return listScans().filter((scan) => !firstAttemptScanIds.has(scan.scanId));
}

function showFailedScanCount() {
  const { length } = listFailedScans();
  const subject = length === 1 ? '1 scan has' : `${length} scans have`;
  const text = `${subject} not been sent yet. Keep this page open: it tries again by itself.`;
  const notice = document.getElementById('unsent');
  const paragraph = notice.querySelector('p');
  notice.hidden = length === 0;
  // Setting equal text would make a screen reader announce it again.
  if (paragraph.textContent !== text) paragraph.textContent = text;
}

async function sendDeskRequest(path, body) {
  const signedOutNotice = document.getElementById('signed-out');
  try {
    const response = await sendRequest(path, { body, timeoutMs: REQUEST_TIMEOUT_MS });
    signedOutNotice.hidden = true;
    return response;
  } catch (error) {
    if (error.status === SIGNED_OUT_STATUS) signedOutNotice.hidden = false;
    throw error;
  }
}

function showResponse(scan, { tone, resultHtml, matchesHtml, refusalSummary }) {
  if (scan.scanId !== latestScanId) {
    if (refusalSummary) reportMissedResult(refusalSummary);
    if (matchesHtml) reportMissedResult(`“${scan.text}” is not a badge code. Search again.`);
  } else if (resultHtml) {
    result.innerHTML = resultHtml;
    playSound(tone);
  } else {
    if (input.value === '') matches.innerHTML = matchesHtml;
    showPanel('search', tone);
  }
}

/** Sends a stored scan. Resolves to the response, or to null if the request failed. */
async function sendScan(scan) {
  try {
    const response = await sendDeskRequest('/check-in/scans', scan);
    deleteScan(scan);
    showResponse(scan, response);
    return response;
  } catch (error) {
    const isPermanent = PERMANENT_FAILURE_STATUSES.includes(error.status);
    if (isPermanent) deleteScan(scan);
    if (scan.scanId === latestScanId) {
      if (isPermanent) showPanel('unreadable', 'error');
      else if (firstAttemptScanIds.has(scan.scanId)) showPanel('unsent', 'warning');
    }
    return null;
  }
}

async function submitScan(fields) {
  const scannedAt = new Date(Date.now() + clockOffsetMs).toISOString();
  const scan = { ...fields, scanId: crypto.randomUUID(), scannedAt };
  // Stored before it is sent, so it also survives a reload during the request.
  const isPersisted = storeScan(scan);
  if (!isPersisted) document.getElementById('storage-failure').hidden = false;
  latestScanId = scan.scanId;
  clearSearch();
  input.focus();
  showPanel('checking');

  firstAttemptScanIds.add(scan.scanId);
  const response = await sendScan(scan);
  firstAttemptScanIds.delete(scan.scanId);
  showFailedScanCount();
  if (response) await refreshActivity();
}

async function refreshActivity() {
  const requestNumber = ++activityRequestCount;
  const response = await sendDeskRequest('/check-in/activity').catch(() => null);
  if (!response || requestNumber !== activityRequestCount) return;
  clockOffsetMs = response.serverTimeMs - Date.now();
  document.getElementById('desk-heading').innerHTML = response.headingHtml;
  document.getElementById('recent-scans').innerHTML = response.recentScansHtml;
}

async function runSyncLoop() {
  for (const scan of listFailedScans()) {
    await sendScan(scan);
    showFailedScanCount();
  }
  showFailedScanCount();
  await refreshActivity();
  setTimeout(runSyncLoop, SYNC_INTERVAL_MS);
}

form.addEventListener('submit', (event) => {
  event.preventDefault();
  if (input.value.trim() !== '') submitScan({ text: input.value, textSuffix: getTextSuffix() });
});

matches.addEventListener('click', ({ target }) => {
  const { registrationId } = target.dataset;
  if (registrationId) submitScan({ registrationId });
});

keepFocus(input);
showFailedScanCount();
runSyncLoop();
