// Passes the token from the URL fragment to the app's link.
const token = new URLSearchParams(location.hash.slice(1)).get('token');

if (token) {
  const appLink = document.getElementById('app-link');
  appLink.href = `${appLink.getAttribute('href')}?${new URLSearchParams({ token })}`;
  appLink.hidden = false;
  document.getElementById('instructions').hidden = false;
} else {
  document.getElementById('missing-token').hidden = false;
}
