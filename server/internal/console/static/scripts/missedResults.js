const notice = document.getElementById('missed-results');
const list = notice.querySelector('ul');

/** Lists an entry that admitted nobody and whose result was never shown, until it is dismissed. */
export function reportMissedResult(text) {
  const item = document.createElement('li');
  item.textContent = text;
  list.append(item);
  notice.hidden = false;
}

notice.querySelector('button').addEventListener('click', () => {
  list.replaceChildren();
  notice.hidden = true;
});
