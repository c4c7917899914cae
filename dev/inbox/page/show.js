const LINK = /(https?:\/\/\S+)/;

function element(tag, ...children) {
  const made = document.createElement(tag);
  made.append(...children);
  return made;
}

const withLinks = (text) =>
  text
    .split(LINK)
    .map((part) =>
      LINK.test(part) ? Object.assign(element('a', part), { href: part, target: '_blank' }) : part,
    );

const card = ({ to, title, text, at }) =>
  element(
    'article',
    element('h3', title),
    element('small', `To ${to} at ${new Date(at).toLocaleTimeString('en-GB')}`),
    element('p', ...withLinks(text.trim())),
  );

const column = ({ heading, items }) =>
  element(
    'section',
    element('h2', heading),
    ...(items.length > 0 ? items.map(card).reverse() : ['Nothing yet.']),
  );

let shown;

// Drawing only on a change leaves a half-selected code selected.
async function show() {
  const latest = await (await fetch('/feeds')).text();
  if (latest !== shown) document.querySelector('main').replaceChildren(...JSON.parse(latest).map(column));
  shown = latest;
}

show();
setInterval(show, 1000);
