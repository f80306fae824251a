/** A PUSH_SENDER module that posts to the fake push server at PUSH_SERVER_URL. */
export async function send(token, title, body, data) {
  const response = await fetch(process.env.PUSH_SERVER_URL, {
    method: 'POST',
    body: JSON.stringify({ token, title, body, ...data }),
  });
  if (!response.ok) throw new Error(`Push server returned HTTP ${response.status}`);
}
