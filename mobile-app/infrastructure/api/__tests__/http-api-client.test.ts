import { createHttpApiClient } from "@/infrastructure/api/http-api-client";

const REQUEST = { method: "GET", path: "/trips" } as const;

const sendWithResponse = (response) =>
  createHttpApiClient("https://api.example", async () => response).send(REQUEST);

it("sends the token and the ETag", async () => {
  const fetch = jest.fn(async () => Response.json([]));

  await createHttpApiClient("https://api.example/", fetch).send({ ...REQUEST, token: "secret", etag: '"1"' });

  expect(fetch).toHaveBeenCalledWith(
    "https://api.example/trips",
    expect.objectContaining({ headers: { authorization: "Bearer secret", "if-none-match": '"1"' } }),
  );
});

it("passes on the server's refusal", async () => {
  const response = Response.json({ code: "duplicate_serial", message: "Already added" }, { status: 409 });

  await expect(sendWithResponse(response)).rejects.toMatchObject({
    failure: { kind: "refused", status: 409, message: "Already added" },
  });
});

it.each([200, 401])("does not take a Wi-Fi login page with status %d for the API", async (status) => {
  await expect(sendWithResponse(new Response("<html>", { status }))).rejects.toMatchObject({
    failure: { kind: "invalidResponse" },
  });
});
