/** Returns the reply's JSON, or undefined for an empty reply. Throws on an error status. */
export async function requestJson<Reply = unknown>(
  method: string,
  url: string,
  body?: unknown,
  headers: Record<string, string> = {},
): Promise<Reply> {
  const response = await fetch(url, {
    method,
    // Without "close", a request can meet a pooled connection that the server is just ending.
    headers: { 'Content-Type': 'application/json', Connection: 'close', ...headers },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${url} returned ${response.status}: ${text}`);
  return text === '' ? (undefined as Reply) : JSON.parse(text);
}
