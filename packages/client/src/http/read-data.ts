/** Returns the body of a `client.http` call. Failed calls reject, so `data` is always present. */
export async function readData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await call;
  if (data === undefined) throw new Error("Expected a response body, but it was empty.");
  return data;
}
