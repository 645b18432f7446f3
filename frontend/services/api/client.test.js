import { createApiClient } from './client';

function requestWithAdapter(adapter, baseURL = 'fake:') {
  return createApiClient({ baseURL, adapter }).getEmailStatus('token', 'email-id');
}

test("treats a captive portal's page as no response", async () => {
  const request = requestWithAdapter(async () => ({
    status: 200,
    data: '<html>Join Wi-Fi</html>',
  }));

  await expect(request).rejects.toMatchObject({ code: 'no_response' });
});

test("keeps the status of a proxy's error page", async () => {
  const request = requestWithAdapter(() =>
    Promise.reject({ response: { status: 502, data: '<html>Bad Gateway</html>' } }),
  );

  await expect(request).rejects.toMatchObject({ status: 502 });
});

test('reports a build that has no server address', async () => {
  const request = requestWithAdapter(() => Promise.reject(new Error('Invalid URL')), '');

  await expect(request).rejects.toMatchObject({ code: 'not_configured' });
});
