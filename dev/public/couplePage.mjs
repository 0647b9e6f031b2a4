import { seedTestCouple } from './testCouple.mjs';

const apiUrl = new URLSearchParams(location.search).get('apiUrl') ?? 'http://localhost:8080';
const statusElement = document.getElementById('status');

// The dev entry prefixes its storage keys with the frame's name: see dev/fakes/storage.js.
function addPhone({ id, email, token }) {
  localStorage.setItem(`${id}:sessionToken`, token);
  const figure = document.createElement('figure');
  figure.append(
    Object.assign(document.createElement('iframe'), { name: id, title: email, src: '/' }),
    Object.assign(document.createElement('figcaption'), { textContent: email }),
  );
  document.body.append(figure);
}

try {
  (await seedTestCouple(apiUrl)).forEach(addPhone);
  statusElement.remove();
} catch (error) {
  statusElement.textContent = error.message;
}
